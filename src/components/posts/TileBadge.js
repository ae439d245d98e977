import { StyleSheet, View } from 'react-native';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';

/** A label over a grid tile. `color` is a palette key. */
export function TileBadge({ icon: Icon, label, color = 'text' }) {
  const { colors } = useTheme();
  return (
    <View style={[styles.badge, { backgroundColor: colors.surface }]}>
      <View>
        <Icon size={14} color={colors[color]} />
      </View>
      <AppText variant="tab" color={color} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    maxWidth: '100%',
    paddingHorizontal: spacing.sm,
    paddingVertical: 5,
    borderRadius: radii.input,
  },
  label: { flexShrink: 1 },
});
