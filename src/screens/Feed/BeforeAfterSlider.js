import { Image } from 'expo-image';
import ChevronsLeftRight from 'lucide-react-native/icons/chevrons-left-right';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { useTheme } from '../../styles/theme.js';
import { radii, shadows } from '../../styles/tokens.js';

const HANDLE_SIZE = 40;
const INITIAL_FRACTION = 0.58;
const ACCESSIBILITY_STEPS = { increment: 0.1, decrement: -0.1 };
const ACCESSIBILITY_ACTIONS = Object.keys(ACCESSIBILITY_STEPS).map((name) => ({ name }));

function clampFraction(value) {
  'worklet';
  return Math.min(Math.max(value, 0.06), 0.94);
}

/** Shows `after` to the left of a draggable divider, and `before` to its right. */
export function BeforeAfterSlider({ before, after, label, width, style }) {
  const { colors } = useTheme();
  const [restingFraction, setRestingFraction] = useState(INITIAL_FRACTION);
  // The divider starts at the left edge, so that its first move shows the effect being applied.
  const fraction = useSharedValue(clampFraction(0));

  useEffect(() => {
    fraction.set(withTiming(restingFraction, { duration: 700 }));
  }, [fraction, restingFraction]);

  const dragGesture = Gesture.Pan()
    .activeOffsetX([-4, 4])
    .onUpdate((event) => fraction.set(clampFraction(event.x / width)))
    .onEnd(() => scheduleOnRN(setRestingFraction, fraction.get()));

  const afterStyle = useAnimatedStyle(() => ({ width: fraction.get() * width }));
  const dividerStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: fraction.get() * width - HANDLE_SIZE / 2 }],
  }));

  function stepDivider({ nativeEvent }) {
    setRestingFraction(
      clampFraction(restingFraction + ACCESSIBILITY_STEPS[nativeEvent.actionName]),
    );
  }

  return (
    <GestureDetector gesture={dragGesture}>
      <View
        accessible
        // On iOS, role="slider" does not set the trait that makes VoiceOver's swipes adjust it.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={Math.round(restingFraction * 100)}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={stepDivider}
        style={[styles.frame, { width }, style]}
      >
        <View style={styles.layers}>
          <Image source={before} style={[styles.image, { width }]} />
          <Animated.View style={[styles.after, afterStyle]}>
            <Image source={after} style={[styles.image, { width }]} />
          </Animated.View>
          <Animated.View style={[styles.divider, dividerStyle]}>
            <View style={[styles.line, { backgroundColor: colors.onPrimary }]} />
            <View style={[styles.handle, { backgroundColor: colors.onPrimary }]}>
              <ChevronsLeftRight size={22} color={colors.onAccent} />
            </View>
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.photo },
  layers: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  image: { height: '100%' },
  after: { position: 'absolute', top: 0, bottom: 0, overflow: 'hidden' },
  divider: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
  line: { position: 'absolute', top: 0, bottom: 0, width: 3 },
  handle: {
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    ...shadows.floating,
  },
});
