import MapPin from 'lucide-react-native/icons/map-pin';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { usePlaces } from '../../hooks/usePlaces.js';
import { useServices } from '../../hooks/useServices.js';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { getPlaceName } from '../../utilities/gazetteer.js';
import { getDistanceKm } from '../../utilities/mapGeometry.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { StatusText } from '../StatusText.js';
import { MapPanel } from './MapPanel.js';
import { PlaceSearch } from './PlaceSearch.js';
import { TileMap } from './TileMap.js';

const INITIAL_CAMERA = { center: { lat: 30, lng: -30 }, zoom: 2 };
const LOCATION_ZOOM = 13;
// A map settles within a few pixels of a requested center, which is not a move by the user.
const MIN_MOVE_KM_AT_ZOOM_0 = 500;
const PIN_ICON_SIZE = 44;

function hasMoved({ center, zoom }, origin) {
  return getDistanceKm(center, origin) > MIN_MOVE_KM_AT_ZOOM_0 / 2 ** zoom;
}

/** Chooses a `{ lat, lng, placeName }` by search, current position or the point under the pin. */
export function LocationPicker({ initialLocation, onChoose }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const services = useServices();
  const places = usePlaces();
  const [point, setPoint] = useState(initialLocation);
  // Fixed at mount, so that a choice does not add or remove a button while the picker closes.
  const [isRemovable] = useState(Boolean(initialLocation));
  const [camera, setCamera] = useState(
    initialLocation ? { center: initialLocation, zoom: LOCATION_ZOOM } : INITIAL_CAMERA,
  );
  const placeName = point && (point.placeName ?? (places && getPlaceName(places, point)));

  function moveToPoint(nextPoint) {
    setPoint(nextPoint);
    setCamera({ center: nextPoint, zoom: LOCATION_ZOOM });
  }

  function followViewport(viewport) {
    if (hasMoved(viewport, point ?? camera.center)) setPoint(viewport.center);
  }

  const [locateUser, isLocating] = useAsyncAction(async () =>
    moveToPoint(await services.location.getCurrentPosition()),
  );

  return (
    <>
      <TileMap camera={camera} onViewportChange={followViewport}>
        <View style={styles.pinLayer}>
          <MapPin
            size={PIN_ICON_SIZE}
            color={colors.onPrimary}
            fill={colors.primary}
            strokeWidth={1.5}
          />
        </View>
        <PlaceSearch
          isLocating={isLocating}
          onLocate={locateUser}
          onSelect={({ lat, lng, name }) => moveToPoint({ lat, lng, placeName: name })}
        />
      </TileMap>
      <MapPanel style={{ paddingBottom: insets.bottom + spacing.lg }}>
        <View style={styles.summary}>
          <StatusText
            role="heading"
            variant="title"
            numberOfLines={2}
            message={placeName ?? 'Where was this?'}
          />
          <AppText variant="caption" color="textSecondary">
            Search a place, or move the map under the pin.
          </AppText>
        </View>
        <Button
          label="Use this location"
          isDisabled={!placeName}
          onPress={() => onChoose({ lat: point.lat, lng: point.lng, placeName })}
        />
        {isRemovable && (
          <Button label="Remove location" variant="secondary" onPress={() => onChoose(null)} />
        )}
      </MapPanel>
    </>
  );
}

const styles = StyleSheet.create({
  pinLayer: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    justifyContent: 'center',
    // Puts the icon's tip, at 22/24 of its height, on the map's center.
    paddingBottom: (PIN_ICON_SIZE * 20) / 24,
    pointerEvents: 'none',
  },
  summary: { marginBottom: spacing.xs },
});
