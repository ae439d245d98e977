import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { radii, spacing } from '../styles/tokens.js';

export function Card({ style, ...viewProps }) {
  const { colors } = useTheme();
  return (
    <View
      style={[styles.card, { backgroundColor: colors.surface, borderColor: colors.border }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md, borderRadius: radii.card, borderWidth: 1 },
});
