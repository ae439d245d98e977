import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii } from '../../styles/tokens.js';

/** Shows the whole photo, as large as the available space allows, with rounded corners. */
export function ExportPreview({ uri, aspectRatio, isPending }) {
  const [area, setArea] = useState({ width: 0, height: 0 });
  const width = Math.min(area.width, area.height * aspectRatio);
  return (
    <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
      <Image
        source={uri}
        accessible
        accessibilityLabel="Your edited photo"
        cachePolicy="none"
        transition={200}
        style={[styles.photo, { width, aspectRatio }, isPending && styles.pending]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, minHeight: 120, alignItems: 'center', justifyContent: 'center' },
  photo: { position: 'absolute', borderRadius: radii.photo },
  pending: { opacity: 0.4 },
});
