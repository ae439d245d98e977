import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '../styles/theme.js';

/** The box of a checkbox. `style` gives its size and shape; `uncheckedColor` is a palette key. */
export function CheckboxIndicator({ isChecked, uncheckedColor = 'textSecondary', style }) {
  const { colors } = useTheme();
  const boxColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors[uncheckedColor] };

  return (
    <View style={[styles.box, boxColors, style]}>
      {isChecked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderWidth: 1.5 },
});
