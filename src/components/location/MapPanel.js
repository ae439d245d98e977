import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';

export function MapPanel({ style, children }) {
  const { colors } = useTheme();
  const panelColors = { backgroundColor: colors.surface, boxShadow: `0 -1px 0 ${colors.border}` };
  return <View style={[styles.panel, panelColors, style]}>{children}</View>;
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
