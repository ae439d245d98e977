import { ActivityIndicator, StyleSheet } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { radii, spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Touchable } from './Touchable.js';

const VARIANT_COLORS = {
  primary: { background: 'primary', foreground: 'onPrimary' },
  secondary: { background: 'fill', foreground: 'text' },
  accent: { background: 'accent', foreground: 'onAccent' },
  danger: { background: 'error', foreground: 'background' },
  plain: { foreground: 'text' },
  link: { foreground: 'primaryText' },
};

/** `color` is a palette key that replaces the variant's text color. */
export function Button({
  label,
  accessibilityLabel = label,
  icon: Icon,
  variant = 'primary',
  size = 'large',
  color = VARIANT_COLORS[variant].foreground,
  isLoading = false,
  isDisabled = false,
  style,
  ...touchableProps
}) {
  const { colors } = useTheme();
  const { background } = VARIANT_COLORS[variant];
  const isLarge = size === 'large';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      isDisabled={isDisabled || isLoading}
      hitSlop={isLarge ? 0 : spacing.xs}
      style={[
        styles.button,
        styles[size],
        background ? { backgroundColor: colors[background] } : styles.unfilled,
        isLoading && styles.loading,
        style,
      ]}
      {...touchableProps}
    >
      {isLoading && <ActivityIndicator color={colors[color]} />}
      {Icon && !isLoading && <Icon size={isLarge ? 20 : 18} color={colors[color]} />}
      {Boolean(label) && (
        <AppText
          variant="bodyBold"
          color={color}
          numberOfLines={isLarge ? 2 : 1}
          style={isLarge ? styles.largeLabel : styles.smallLabel}
        >
          {label}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  large: { minHeight: 52, paddingHorizontal: 20, gap: spacing.sm },
  small: { minHeight: 36, paddingHorizontal: 14, gap: 6 },
  unfilled: { paddingHorizontal: spacing.xs },
  loading: { opacity: 0.8 },
  largeLabel: { flexShrink: 1, paddingVertical: spacing.xs, fontSize: 16, textAlign: 'center' },
  smallLabel: { flexShrink: 1, fontSize: 14 },
});
