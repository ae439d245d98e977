import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { darkColors } from '../../../styles/palette.js';

const AnimatedPath = Animated.createAnimatedComponent(Path);

function getCirclePath({ x, y, radius }) {
  'worklet';
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y} ${arc} ${2 * radius} 0 ${arc} ${-2 * radius} 0`;
}

function Outline({ circles, ...strokeProps }) {
  const animatedProps = useAnimatedProps(() => ({
    d: `M0 0 ${circles.get().map(getCirclePath).join(' ')}`,
  }));
  return <AnimatedPath animatedProps={animatedProps} fill="none" {...strokeProps} />;
}

/** `circles` is a shared value holding `{ x, y, radius }` entries in stage points. */
export const CircleOutlines = memo(function CircleOutlines({ circles }) {
  return (
    <View style={styles.layer}>
      <Svg width="100%" height="100%">
        <Outline circles={circles} stroke={darkColors.scrim} strokeWidth={3.5} />
        <Outline circles={circles} stroke={darkColors.text} strokeWidth={2} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
});
