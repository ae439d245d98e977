import { StyleSheet } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { OptionStrip } from '../controls/OptionStrip.js';

/** Centers its chips, and scrolls when large text makes them wider than the screen. */
export function ChipRow({ children }) {
  return (
    <OptionStrip alwaysBounceHorizontal={false} contentContainerStyle={styles.chips}>
      {children}
    </OptionStrip>
  );
}

const styles = StyleSheet.create({
  chips: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: spacing.xs },
});
