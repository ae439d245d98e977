import { Keyboard, StyleSheet, View } from 'react-native';
import { useIsScreenActive } from '../../hooks/useIsScreenActive.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { wrapLongitude } from '../../utilities/mapGeometry.js';
import { AppText } from '../AppText.js';
import { Touchable } from '../Touchable.js';

const ATTRIBUTION_URL = 'https://www.openstreetmap.org/copyright';

/** The map on Dapple's tiles, with `children` over it. A MapPanel follows it and covers its edge. */
export function TileMap({ onViewportChange, children, ...mapProps }) {
  const { MapView, config, system } = useServices();
  const { colors, isDark } = useTheme();
  const isActive = useIsScreenActive();
  const tileUrlTemplate = `${config.functionsUrl}/tiles/${isDark ? 'dark' : 'light'}/{z}/{x}/{y}.jpg`;

  function reportViewport({ center, zoom }) {
    onViewportChange({ center: { lat: center.lat, lng: wrapLongitude(center.lng) }, zoom });
  }

  return (
    <View style={[styles.container, { backgroundColor: colors.fill }]}>
      <View style={StyleSheet.absoluteFill} onTouchStart={Keyboard.dismiss}>
        <MapView
          isActive={isActive}
          tileUrlTemplate={tileUrlTemplate}
          onViewportChange={reportViewport}
          {...mapProps}
        />
      </View>
      <Touchable
        role="link"
        label="Map data from OpenStreetMap, Natural Earth and GeoNames"
        hitSlop={spacing.lg}
        onPress={() => system.openUrl(ATTRIBUTION_URL)}
        style={[styles.attribution, { backgroundColor: colors.surface }]}
      >
        <AppText variant="tab" allowFontScaling={false}>
          © OpenStreetMap · Natural Earth · GeoNames
        </AppText>
      </Touchable>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, overflow: 'hidden' },
  attribution: {
    position: 'absolute',
    right: spacing.sm,
    bottom: radii.photo + spacing.xs,
    paddingHorizontal: 6,
    borderRadius: radii.pill,
    opacity: 0.85,
  },
});
