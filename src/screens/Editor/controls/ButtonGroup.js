import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/tokens.js';

export function ButtonGroup({ children }) {
  return <View style={styles.group}>{children}</View>;
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
