import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { PIN_SIZE } from '../../styles/mapStyles.js';
import { getLongitudeSpan, getZoomForDistance } from '../../utilities/mapGeometry.js';

const CIRCLE_WIDTH_FRACTION = 0.92;
const MIN_CIRCLE_POINTS = 120;
// The app bar, the photo panel and the tab bar, which are outside the map.
const BARS_HEIGHT_POINTS = 236;
// These cover the map's top edge, measured with the largest text.
const SEARCH_FIELD_POINTS = 68;
const RADIUS_SEGMENTS_POINTS = 48;
// The attribution and the panel's rounded top cover the map's bottom edge.
const BOTTOM_PADDING_POINTS = 40;

/** Returns the camera that shows the search circle, and any pin in it, clear of the controls. */
export function useSearchCamera(origin, radiusKm) {
  const { width, height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const segmentsHeight = useIsShortScreen() ? 0 : RADIUS_SEGMENTS_POINTS;

  const mapHeight = height - insets.top - insets.bottom - BARS_HEIGHT_POINTS;
  const topPadding = SEARCH_FIELD_POINTS + segmentsHeight + PIN_SIZE.height;
  const availableHeight = Math.max(
    MIN_CIRCLE_POINTS,
    mapHeight - topPadding - BOTTOM_PADDING_POINTS,
  );
  const diameterPoints = Math.min(width * CIRCLE_WIDTH_FRACTION, availableHeight);
  const offsetPoints = (topPadding - BOTTOM_PADDING_POINTS) / 2;

  return useMemo(() => {
    const { lat, lng } = origin;
    const zoom = getZoomForDistance(radiusKm * 2, lat, diameterPoints);
    const latOffset = getLongitudeSpan(zoom, offsetPoints) * Math.cos((lat * Math.PI) / 180);
    return { center: { lat: lat + latOffset, lng }, zoom };
  }, [origin, radiusKm, diameterPoints, offsetPoints]);
}
