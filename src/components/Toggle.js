import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { useTheme } from '../styles/theme.js';
import { radii, shadows, spacing } from '../styles/tokens.js';
import { Touchable } from './Touchable.js';

const THUMB_OFFSET = 20;

export function Toggle({ label, value, onChange }) {
  const { colors } = useTheme();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_OFFSET : 0, { duration: 150 }) }],
  }));
  return (
    <Touchable
      role="switch"
      label={label}
      aria-checked={value}
      hitSlop={spacing.sm}
      onPress={() => onChange(!value)}
      style={[styles.track, { backgroundColor: value ? colors.primary : colors.track }]}
    >
      <Animated.View style={[styles.thumb, { backgroundColor: colors.onPrimary }, thumbStyle]} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 48, height: 28, padding: 3, borderRadius: radii.pill },
  thumb: { width: 22, height: 22, borderRadius: radii.pill, ...shadows.control },
});
