import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { radii, spacing } from '../../../styles/tokens.js';

/** A `track` for LabeledSlider that runs through `colors`. `id` must be unique on the screen. */
export function GradientTrack({ id, colors }) {
  return (
    <View style={styles.track}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={id}>
            {colors.map((color, index) => (
              <Stop key={index} offset={index / (colors.length - 1)} stopColor={color} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${id})`} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    right: spacing.xs,
    left: spacing.xs,
    height: spacing.md,
    overflow: 'hidden',
    borderRadius: radii.pill,
  },
});
