import { Image } from 'expo-image';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { FRAME_STYLES, FRAME_UNIT_COUNT } from '../../../imaging/frames/frameStyles.js';

const FRAME_RECT = { x: 0, y: 0, width: FRAME_UNIT_COUNT, height: FRAME_UNIT_COUNT };
// The bottom left corner, magnified so that the ornament is legible in a tile.
const VIEW_BOX = '0 52 48 48';

export const FrameThumbnail = memo(function FrameThumbnail({ frameStyle, color, photoUri }) {
  const { createShapes, defaultColor } = FRAME_STYLES[frameStyle];
  return (
    <>
      <Image source={photoUri} cachePolicy="memory" blurRadius={6} style={styles.photo} />
      <View style={StyleSheet.absoluteFill}>
        <Svg width="100%" height="100%" viewBox={VIEW_BOX} preserveAspectRatio="xMinYMax slice">
          {createShapes(FRAME_RECT, color ?? defaultColor).map((shape, index) => (
            <Path key={index} fill="none" {...shape} />
          ))}
        </Svg>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  photo: { position: 'absolute', inset: 0, opacity: 0.7 },
});
