import GeoJSONVT from 'geojson-vt';
import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';
import { feature, mesh } from 'topojson-client';
import vtPbf from 'vt-pbf';
import { parseGazetteer } from '../../src/utilities/gazetteer.js';
import { SAN_FRANCISCO_DISTRICTS } from './sanFranciscoDistricts.js';

const worldAtlas = createRequire(import.meta.url)('world-atlas/countries-10m.json');

const GAZETTEER_URL = new URL('../../assets/gazetteer.tsv', import.meta.url);
const LARGE_CITY_POPULATION = 500_000;

/** world-atlas joins shapes across the antimeridian; a flat map needs continuous longitudes. */
function unwrapLongitudes(line) {
  let previousLng = line[0][0];
  return line.map(([lng, lat]) => {
    previousLng = lng - 360 * Math.round((lng - previousLng) / 360);
    return [previousLng, lat];
  });
}

function unwrapRing(ring) {
  const points = unwrapLongitudes(ring);
  const [[firstLng], [lastLng]] = [points[0], points.at(-1)];
  const isAroundSouthPole = Math.abs(firstLng - lastLng) > 180;
  return isAroundSouthPole ? [...points, [lastLng, -90], [firstLng, -90], points[0]] : points;
}

function createFeature(type, coordinates, properties = {}) {
  return { type: 'Feature', geometry: { type, coordinates }, properties };
}

function getLandFeatures() {
  const [land] = feature(worldAtlas, worldAtlas.objects.land).features;
  return land.geometry.coordinates.map((rings) => createFeature('Polygon', rings.map(unwrapRing)));
}

function getBorderFeatures() {
  const borders = mesh(worldAtlas, worldAtlas.objects.countries, (left, right) => left !== right);
  return borders.coordinates.map((line) =>
    createFeature('LineString', unwrapLongitudes(line), { kind_detail: 2 }),
  );
}

function createPlaceFeature({ name, lat, lng, population }) {
  return createFeature('Point', [lng, lat], {
    name,
    kind: 'locality',
    // A city of 10 million shows from zoom 2, and a town of 15,000 from zoom 9.
    min_zoom: Math.min(9, Math.round(19.5 - 2.5 * Math.log10(population + 1))),
    population_rank: population > LARGE_CITY_POPULATION ? 11 : 7,
  });
}

function createDistrictFeature({ name, lat, lng }) {
  return createFeature('Point', [lng, lat], { name, kind: 'neighbourhood', min_zoom: 11 });
}

/** Natural Earth's land and borders, with the names of cities and districts, in the Protomaps schema. */
export async function createNaturalEarthArchive(maxZoom) {
  const places = parseGazetteer(await readFile(GAZETTEER_URL, 'utf8'));
  const [landIndex, borderIndex, placeIndex] = [
    getLandFeatures(),
    getBorderFeatures(),
    [...places.map(createPlaceFeature), ...SAN_FRANCISCO_DISTRICTS.map(createDistrictFeature)],
  ].map(
    (features) =>
      new GeoJSONVT({ type: 'FeatureCollection', features }, { maxZoom, indexMaxZoom: 0 }),
  );

  return {
    getHeader: async () => ({ maxZoom }),
    async getZxy(z, x, y) {
      const getFeatures = (index) => index.getTile(z, x, y)?.features ?? [];
      const layers = {
        earth: { features: getFeatures(landIndex) },
        boundaries: { features: getFeatures(borderIndex) },
        places: { features: getFeatures(placeIndex).filter(({ tags }) => tags.min_zoom <= z + 1) },
      };
      return { data: vtPbf.fromGeojsonVt(layers) };
    },
  };
}
