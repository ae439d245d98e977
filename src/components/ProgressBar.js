import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../styles/theme.js';
import { radii } from '../styles/tokens.js';

/** `progress` is between 0 and 1; `trackColor` is a palette key. */
export function ProgressBar({ progress, label, trackColor = 'border', style }) {
  const { colors } = useTheme();
  const percent = Math.round(progress * 100);
  const widthStyle = useAnimatedStyle(() => ({ width: withTiming(`${percent}%`) }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, { backgroundColor: colors[trackColor] }, style]}
    >
      <Animated.View style={[styles.bar, { backgroundColor: colors.primary }, widthStyle]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 5, overflow: 'hidden', borderRadius: radii.pill },
  bar: { height: '100%', borderRadius: radii.pill },
});
