import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { darkColors } from '../../../styles/palette.js';
import { radii, spacing } from '../../../styles/tokens.js';

const FADE_IN = FadeIn.duration(180);

export function ToolPanel({ style, children }) {
  const isShortScreen = useIsShortScreen();
  return (
    <View style={[styles.panel, style]}>
      <Animated.View entering={FADE_IN} style={!isShortScreen && styles.spacedRows}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.xs,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    backgroundColor: darkColors.surface,
  },
  spacedRows: { gap: spacing.xs, paddingTop: spacing.xs },
});
