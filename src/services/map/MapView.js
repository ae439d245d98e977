import { useState } from 'react';
import { Platform } from 'react-native';
import { NativeMap } from './NativeMap.js';

/**
 * A full-width map. It moves whenever `camera` (`{ center, zoom }`) is a new object, and reports the
 * same shape to `onViewportChange`. A marker is `{ id, lat, lng, label, imageUri }`. `isActive` is
 * false while the map's screen is covered or the app is in the background.
 */
export function MapView({ isActive, camera, onViewportChange, ...mapProps }) {
  const [movement, setMovement] = useState(null);

  function reportViewport(viewport) {
    setMovement({ camera, viewport });
    onViewportChange(viewport);
  }

  // A detached or paused Android map loses track of its children, and would keep a removed pin.
  if (!isActive && Platform.OS === 'android') return null;
  return (
    <NativeMap
      // A new tile layer would be inserted before the other children; see PinMarkers.
      key={mapProps.tileUrlTemplate}
      camera={camera}
      viewport={movement?.camera === camera ? movement.viewport : camera}
      onViewportChange={reportViewport}
      {...mapProps}
    />
  );
}
