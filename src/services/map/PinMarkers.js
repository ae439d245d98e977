import { useState } from 'react';
import { Image, Platform } from 'react-native';
import { Marker } from 'react-native-maps';
import { shallowEqual } from 'react-redux';
import { PIN_SIZE } from '../../styles/mapStyles.js';
import { toCoordinate } from './regions.js';

function PinMarker({ marker, onPress }) {
  const markerProps = { coordinate: toCoordinate(marker), onPress: () => onPress(marker) };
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
 * Renders `markers` in the order of their first appearance. On Android, react-native-maps 1.27
 * overwrites its record of the child at an insertion index, and can then never remove that child.
 */
export function PinMarkers({ markers, onPress }) {
  const [previousIds, setPreviousIds] = useState([]);
  const markersById = new Map(markers.map((marker) => [marker.id, marker]));
  const remainingIds = previousIds.filter((id) => markersById.has(id));
  const ids = [...new Set([...remainingIds, ...markersById.keys()])];
  if (!shallowEqual(ids, previousIds)) setPreviousIds(ids);

  return ids.map((id) => <PinMarker key={id} marker={markersById.get(id)} onPress={onPress} />);
}
