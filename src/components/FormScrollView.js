import { StyleSheet } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { spacing } from '../styles/tokens.js';

// Leaves room for the focused field's error message or counter above the keyboard.
const KEYBOARD_OFFSET = 56;

/** A padded scroll view that keeps the focused input above the keyboard and clears the home bar. */
export function FormScrollView({ contentContainerStyle, ...scrollProps }) {
  const insets = useSafeAreaInsets();
  const paddingBottom = insets.bottom + spacing.lg;
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { paddingBottom }, contentContainerStyle]}
      {...scrollProps}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: spacing.md, padding: spacing.lg },
});
