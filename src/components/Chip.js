import { StyleSheet } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { radii, spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

export function Chip({ label, icon: Icon, isSelected, ...touchableProps }) {
  const { colors } = useTheme();
  const color = isSelected ? 'onAccent' : 'text';
  return (
    <Touchable
      label={label}
      aria-selected={isSelected}
      hitSlop={spacing.xs}
      style={[styles.chip, { backgroundColor: isSelected ? colors.accent : colors.fill }]}
      {...touchableProps}
    >
      {Icon && <Icon size={16} color={colors[color]} />}
      <AppText variant="captionBold" color={color} numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 40,
    maxWidth: '100%',
    minHeight: 36,
    paddingHorizontal: spacing.md,
    borderRadius: radii.pill,
  },
  label: { flexShrink: 1 },
});
