import { namedFlavor } from '@protomaps/basemaps';
import { CenteredTextSymbolizer, labelRules, paintRules } from 'protomaps-leaflet';

// The library's default style does not label city districts.
function createDistrictLabelRule(flavor) {
  return {
    dataLayer: 'places',
    minzoom: 12,
    filter: (zoom, feature) => ['macrohood', 'neighbourhood'].includes(feature.props.kind),
    symbolizer: new CenteredTextSymbolizer({
      labelProps: ['name:en', 'name'],
      font: '400 9px sans-serif',
      textTransform: 'uppercase',
      lineHeight: 1.5,
      fill: flavor.subplace_label,
      stroke: flavor.subplace_label_halo,
      width: 1,
    }),
  };
}

function createTileStyle(flavor) {
  return {
    waterColor: flavor.water,
    paintRules: paintRules(flavor),
    labelRules: [...labelRules(flavor, 'en'), createDistrictLabelRule(flavor)],
  };
}

export const TILE_STYLES = {
  light: createTileStyle({ ...namedFlavor('light'), subplace_label: '#6F6875' }),
  dark: createTileStyle({
    ...namedFlavor('dark'),
    city_label: '#E8E6EA',
    subplace_label: '#B4ACBA',
    roads_label_major: '#B4ACBA',
    roads_label_minor: '#B4ACBA',
  }),
};
