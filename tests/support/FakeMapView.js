import { Pressable, View } from 'react-native';

/** Renders each marker as a button. Fire `viewportChange` on the test id "map" to pan or zoom. */
export function FakeMapView({ markers = [], onMarkerPress, onViewportChange }) {
  return (
    <View testID="map" onViewportChange={onViewportChange}>
      {markers.map((marker) => (
        <Pressable
          key={marker.id}
          role="button"
          aria-label={marker.label}
          testID="map pin"
          onPress={() => onMarkerPress(marker)}
        />
      ))}
    </View>
  );
}
