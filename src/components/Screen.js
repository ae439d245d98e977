import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../styles/theme.js';

/** `hasBottomInset` keeps the content above the home bar. Tab screens do not need it. */
export function Screen({ hasBottomInset = false, style, ...viewProps }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const paddingBottom = hasBottomInset ? insets.bottom : 0;
  return (
    <View
      style={[styles.screen, { backgroundColor: colors.background, paddingBottom }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1 },
});
