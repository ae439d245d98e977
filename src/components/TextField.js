import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { useTheme } from '../styles/theme.js';
import { MAX_FONT_SCALE, radii, spacing, typography } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { Button } from './Button.js';
import { ErrorText } from './ErrorText.js';

/**
 * `label` is the accessibility label, and shows above the field with `isLabelVisible`. `action` is
 * a `{ label, onPress }` link below the field, and `hint` shows there unless there is an error.
 */
export function TextField({
  label,
  isLabelVisible = false,
  placeholder = isLabelVisible ? undefined : label,
  icon: Icon,
  trailing,
  footer,
  hint,
  errorMessage,
  action,
  style,
  fieldStyle,
  inputStyle,
  onFocus,
  onBlur,
  ...inputProps
}) {
  const { colors, isDark } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  const focusColor = isFocused ? colors.textSecondary : 'transparent';
  const borderColor = errorMessage ? colors.error : focusColor;

  return (
    <View style={[styles.container, style]}>
      {isLabelVisible && <AppText variant="bodyBold">{label}</AppText>}
      <View style={[styles.field, { backgroundColor: colors.fill, borderColor }, fieldStyle]}>
        <View style={styles.row}>
          {Icon && <Icon size={20} color={colors.textSecondary} style={styles.icon} />}
          <TextInput
            aria-label={label}
            accessibilityHint={errorMessage || hint}
            placeholder={placeholder}
            placeholderTextColor={colors.textSecondary}
            cursorColor={colors.primary}
            keyboardAppearance={isDark ? 'dark' : 'light'}
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            textAlignVertical={inputProps.multiline ? 'top' : 'center'}
            style={[styles.input, { color: colors.text }, inputStyle]}
            onFocus={(event) => {
              setIsFocused(true);
              onFocus?.(event);
            }}
            onBlur={(event) => {
              setIsFocused(false);
              onBlur?.(event);
            }}
            {...inputProps}
          />
          {trailing}
        </View>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
      {Boolean(errorMessage || hint || action) && (
        <View style={styles.messageRow}>
          <ErrorText message={errorMessage} style={styles.message} />
          {Boolean(hint) && !errorMessage && (
            <AppText variant="caption" color="textSecondary" style={styles.message}>
              {hint}
            </AppText>
          )}
          {action && <Button variant="link" size="small" style={styles.action} {...action} />}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { gap: 6 },
  field: { borderRadius: radii.input, borderWidth: 1.5 },
  row: { flexDirection: 'row', alignItems: 'center' },
  icon: { marginLeft: spacing.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    padding: spacing.md,
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
  },
  messageRow: { flexDirection: 'row', alignItems: 'flex-start', justifyContent: 'flex-end' },
  message: { flex: 1 },
  action: { marginVertical: -spacing.sm, marginLeft: spacing.sm },
  footer: { alignItems: 'flex-end', paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
