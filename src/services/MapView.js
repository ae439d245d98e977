import { useEffect, useRef, useState } from 'react';
import { Image, Platform, StyleSheet, useWindowDimensions } from 'react-native';
import NativeMapView, { Circle, Marker, UrlTile } from 'react-native-maps';
import { MAX_TILE_ZOOM } from '../../functions/shared/limits.js';
import { PIN_SIZE, SEARCH_CIRCLE_STYLE } from '../styles/mapStyles.js';
import { getLongitudeSpan, getZoomForLongitudeSpan } from '../utilities/mapGeometry.js';

// The map fits whichever span needs more room, so a small one lets the longitude span set the zoom.
const MIN_LATITUDE_SPAN = 0.0001;

function toCoordinate({ lat, lng }) {
  return { latitude: lat, longitude: lng };
}

function toRegion({ center, zoom }, width) {
  return {
    ...toCoordinate(center),
    latitudeDelta: MIN_LATITUDE_SPAN,
    longitudeDelta: getLongitudeSpan(zoom, width),
  };
}

function PinMarker({ marker, onPress }) {
  const markerProps = {
    coordinate: toCoordinate(marker),
    accessibilityLabel: marker.label,
    onPress: () => onPress(marker),
  };
  // Android clips a marker's child views. iOS loads `image` through the legacy bridge.
  if (Platform.OS === 'android') {
    return <Marker {...markerProps} image={{ uri: marker.imageUri }} tracksViewChanges={false} />;
  }
  return (
    <Marker {...markerProps} centerOffset={{ x: 0, y: -PIN_SIZE.height / 2 }}>
      <Image source={{ uri: marker.imageUri }} style={PIN_SIZE} />
    </Marker>
  );
}

/**
 * A full-width map. It moves whenever `camera` (`{ center, zoom }`) is a new object, and reports the
 * same shape to `onViewportChange`. A marker is `{ id, lat, lng, label, imageUri }`.
 */
export function MapView({
  tileUrlTemplate,
  camera,
  circle,
  userPosition,
  markers = [],
  onMarkerPress,
  onViewportChange,
}) {
  const { width } = useWindowDimensions();
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(toRegion(camera, width));
  }, [isReady, camera, width]);

  function reportViewport({ latitude, longitude, longitudeDelta }) {
    // Android reports a negative span while the antimeridian is in view.
    const longitudeSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
    onViewportChange({
      center: { lat: latitude, lng: longitude },
      zoom: getZoomForLongitudeSpan(longitudeSpan, width),
    });
  }

  return (
    <NativeMapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      mapType={Platform.OS === 'android' ? 'none' : 'standard'}
      initialRegion={toRegion(camera, width)}
      showsUserLocation={Boolean(userPosition)}
      showsMyLocationButton={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      rotateEnabled={false}
      pitchEnabled={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={reportViewport}
    >
      <UrlTile
        key={tileUrlTemplate}
        urlTemplate={tileUrlTemplate}
        tileSize={512}
        maximumNativeZ={MAX_TILE_ZOOM}
        shouldReplaceMapContent
        zIndex={-1}
      />
      {circle && (
        // iOS stacks overlays in the order they were added, so the circle follows each new tile layer.
        <Circle
          key={`circle ${tileUrlTemplate}`}
          center={toCoordinate(circle.center)}
          radius={circle.radiusKm * 1000}
          {...SEARCH_CIRCLE_STYLE}
        />
      )}
      {markers.map((marker) => (
        <PinMarker key={marker.id} marker={marker} onPress={onMarkerPress} />
      ))}
    </NativeMapView>
  );
}
