import { StyleSheet } from 'react-native';
import { spacing } from '../styles/tokens.js';
import { ErrorText } from './ErrorText.js';
import { FormScrollView } from './FormScrollView.js';
import { SubmitBar } from './SubmitBar.js';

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
      <ErrorText message={errorMessage} variant="label" style={styles.error} />
      <SubmitBar {...buttonProps} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingBottom: spacing.lg },
  error: { paddingHorizontal: spacing.lg, paddingVertical: spacing.md, textAlign: 'center' },
});
