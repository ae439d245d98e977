import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';

export function MapPanel({ style, children }) {
  const { colors } = useTheme();
  return <View style={[styles.panel, { backgroundColor: colors.surface }, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  panel: {
    gap: spacing.sm,
    marginTop: -radii.photo,
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
  },
});
