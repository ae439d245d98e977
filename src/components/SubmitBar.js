import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../styles/theme.js';
import { spacing } from '../styles/tokens.js';
import { Button } from './Button.js';
import { ErrorText } from './ErrorText.js';

/** A form's main button and `errorMessage`, at the bottom of the screen or above the keyboard. */
export function SubmitBar({ errorMessage, ...buttonProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const barStyle = {
    paddingBottom: insets.bottom + spacing.sm,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  };

  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={[styles.bar, barStyle]}>
      <ErrorText message={errorMessage} variant="label" style={styles.error} />
      <Button {...buttonProps} />
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, borderTopWidth: 1 },
  error: { paddingTop: spacing.xs, paddingBottom: spacing.md, textAlign: 'center' },
});
