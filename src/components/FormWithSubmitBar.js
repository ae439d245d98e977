import { StyleSheet } from 'react-native';
import { spacing } from '../styles/tokens.js';
import { AppText } from './AppText.js';
import { FormScrollView } from './FormScrollView.js';
import { SubmitBar } from './sharing/SubmitBar.js';

// Keeps the focused field and its error message above the bar, which is above the keyboard.
const KEYBOARD_OFFSET = 124;

/** Scrolling fields above a fixed button. `errorMessage` describes a failed submission. */
export function FormWithSubmitBar({ children, errorMessage, ...buttonProps }) {
  return (
    <>
      <FormScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.fields}
      >
        {children}
      </FormScrollView>
      {Boolean(errorMessage) && (
        <AppText role="alert" aria-live="polite" variant="label" color="error" style={styles.error}>
          {errorMessage}
        </AppText>
      )}
      <SubmitBar {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingBottom: spacing.lg },
  error: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, textAlign: 'center' },
});
