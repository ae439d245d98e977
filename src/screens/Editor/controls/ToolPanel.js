import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { darkColors } from '../../../styles/palette.js';
import { radii, spacing } from '../../../styles/tokens.js';

const FADE_IN = FadeIn.duration(180);

export function ToolPanel({ style, children }) {
  return (
    <View style={[styles.panel, style]}>
      <Animated.View entering={FADE_IN} style={styles.rows}>
        {children}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: {
    paddingTop: spacing.sm,
    borderTopLeftRadius: radii.photo,
    borderTopRightRadius: radii.photo,
    backgroundColor: darkColors.surface,
  },
  rows: { gap: spacing.xs },
});
