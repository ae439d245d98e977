import { StyleSheet } from 'react-native';
import { spacing } from '../styles/tokens.js';
import { FormScrollView } from './FormScrollView.js';
import { SubmitBar } from './SubmitBar.js';

// Keeps the focused field and its error message above the bar, which is above the keyboard.
const KEYBOARD_OFFSET = 124;

/** Scrolling fields above a SubmitBar. */
export function FormWithSubmitBar({ children, ...barProps }) {
  return (
    <>
      <FormScrollView
        bottomOffset={KEYBOARD_OFFSET}
        keyboardDismissMode="interactive"
        contentContainerStyle={styles.fields}
      >
        {children}
      </FormScrollView>
      <SubmitBar {...barProps} />
    </>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.lg, paddingBottom: spacing.lg },
});
