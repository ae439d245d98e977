import Heart from 'lucide-react-native/icons/heart';
import { useEffect, useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSequence,
  withSpring,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../styles/theme.js';
import { PostImage } from './PostImage.js';
import { getPhotoLabel } from './postLabels.js';

const DOUBLE_TAP_INTERVAL_MS = 280;
const MIN_ASPECT_RATIO = 3 / 4;
const MAX_ASPECT_RATIO = 2.4;
const HEART_SPRING = { duration: 350, dampingRatio: 0.5 };

/** A post's photo at full width. One tap calls `onPress`; two call `onLike` and show a heart. */
export function LikeablePhoto({ post, onPress, onLike, style }) {
  const { colors } = useTheme();
  const singleTapTimer = useRef(null);
  const heartScale = useSharedValue(0);
  const heartStyle = useAnimatedStyle(() => ({
    opacity: Math.min(1, heartScale.get()),
    transform: [{ scale: heartScale.get() }, { rotate: `${(heartScale.get() - 1) * 24}deg` }],
  }));

  useEffect(() => () => clearTimeout(singleTapTimer.current), []);

  function countTap() {
    if (singleTapTimer.current === null) {
      singleTapTimer.current = setTimeout(() => {
        singleTapTimer.current = null;
        onPress();
      }, DOUBLE_TAP_INTERVAL_MS);
      return;
    }
    clearTimeout(singleTapTimer.current);
    singleTapTimer.current = null;
    const fadeOut = withDelay(150, withTiming(0, { duration: 160 }));
    heartScale.set(withSequence(withSpring(1, HEART_SPRING), fadeOut));
    onLike();
  }

  const aspectRatio = Math.min(
    Math.max(post.width / post.height, MIN_ASPECT_RATIO),
    MAX_ASPECT_RATIO,
  );
  return (
    <Pressable
      role="button"
      aria-label={getPhotoLabel(post)}
      style={({ pressed }) => [styles.frame, { aspectRatio }, style, pressed && styles.pressed]}
      onPress={countTap}
    >
      <PostImage post={post} rendition="feed" style={StyleSheet.absoluteFill} />
      <Animated.View style={heartStyle}>
        <Heart size={112} color={colors.onPrimary} fill={colors.primary} strokeWidth={1.25} />
      </Animated.View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  pressed: { opacity: 0.92 },
});
