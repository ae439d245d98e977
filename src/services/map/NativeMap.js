import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import LibraryMapView, { Circle, UrlTile } from 'react-native-maps';
import { useReducedMotion } from 'react-native-reanimated';
import { MAX_TILE_ZOOM } from '../../../functions/shared/limits.js';
import { SEARCH_CIRCLE_STYLE } from '../../styles/mapStyles.js';
import { PinMarkers } from './PinMarkers.js';
import { toCoordinate, toRegion, toViewport } from './regions.js';

const MOVE_DURATION_MS = 500;

/** One native map. It moves to `viewport` when it is ready and whenever `camera` changes. */
export function NativeMap({
  tileUrlTemplate,
  camera,
  viewport,
  circle,
  userPosition,
  markers = [],
  onMarkerPress,
  onViewportChange,
}) {
  const { width } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  const [initialRegion] = useState(() => toRegion(viewport, width));

  const moveToViewport = useEffectEvent(() => {
    mapRef.current.animateToRegion(
      toRegion(viewport, width),
      isMotionReduced ? 0 : MOVE_DURATION_MS,
    );
  });

  useEffect(() => {
    if (isReady) moveToViewport();
  }, [isReady, camera]);

  return (
    <LibraryMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      initialRegion={initialRegion}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      // Until it is ready, the map may report its default region.
      onRegionChangeComplete={(region) => isReady && onViewportChange(toViewport(region, width))}
    >
      <UrlTile
        urlTemplate={tileUrlTemplate}
        tileSize={512}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {circle && (
        <Circle
          center={toCoordinate(circle.center)}
          radius={circle.radiusKm * 1000}
          {...SEARCH_CIRCLE_STYLE}
        />
      )}
      <PinMarkers markers={markers} onPress={onMarkerPress} />
    </LibraryMapView>
  );
}
