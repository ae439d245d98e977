import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { ButtonGroup } from './ButtonGroup.js';

/** Puts the `trailing` buttons, if any, beside the OptionStrip in `children`. */
export function StripRow({ trailing, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.strip}>{children}</View>
      {trailing && (
        <View style={styles.trailing}>
          <ButtonGroup>{trailing}</ButtonGroup>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  strip: { flex: 1 },
  trailing: { paddingLeft: spacing.sm, paddingRight: spacing.lg },
});
