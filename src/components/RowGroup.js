import { StyleSheet, View } from 'react-native';
import { Card } from './Card.js';

/** A card of Row elements. Each Row draws a top divider, and the group clips the first one. */
export function RowGroup({ style, children }) {
  return (
    <Card style={[styles.card, style]}>
      <View style={styles.clip}>
        <View style={styles.rows}>{children}</View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0, paddingHorizontal: 14 },
  clip: { overflow: 'hidden' },
  rows: { marginTop: -1 },
});
