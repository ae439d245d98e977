import { StyleSheet, View } from 'react-native';
import Svg, { Polygon } from 'react-native-svg';

/** Fills the top of its parent with `color`, down to an edge between the two heights. */
export function DiagonalBackdrop({ color, leftHeight, rightHeight }) {
  return (
    <View aria-hidden style={styles.backdrop}>
      <Svg
        width="100%"
        height={rightHeight}
        viewBox={`0 0 100 ${rightHeight}`}
        preserveAspectRatio="none"
      >
        <Polygon points={`0,0 100,0 100,${rightHeight} 0,${leftHeight}`} fill={color} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  backdrop: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
