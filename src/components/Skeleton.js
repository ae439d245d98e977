import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../styles/theme.js';
import { radii } from '../styles/tokens.js';

/** A pulsing placeholder block; `style` gives it its size. */
export function Skeleton({ style }) {
  const { colors } = useTheme();
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View
      aria-hidden
      testID="skeleton"
      style={[{ backgroundColor: colors.border, borderRadius: radii.input }, style, pulseStyle]}
    />
  );
}
