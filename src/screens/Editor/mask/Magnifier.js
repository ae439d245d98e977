import { StyleSheet, View } from 'react-native';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Svg, { Path } from 'react-native-svg';
import { darkColors } from '../../../styles/palette.js';
import { radii } from '../../../styles/tokens.js';
import { CircleOutlines } from '../canvas/CircleOutlines.js';
import { PictureView } from '../canvas/PictureView.js';
import { usePicture } from '../canvas/usePicture.js';
import { useEditor, useViewport } from '../editorContext.js';
import { formatRgb } from './formatRgb.js';

const RING_SIZE = 108;
const LENS_SIZE = 80;
const MAGNIFICATION = 3;
const FINGER_CLEARANCE = 40;
const FINGER_MARKER_RADIUS = 10;
const CROSSHAIR_PATH = 'M8 2v12M2 8h12';

/** Above the finger, or beside it near the top of the stage. */
function getPosition({ x, y }, stageWidth) {
  const top = y - FINGER_CLEARANCE - RING_SIZE;
  if (top >= 0) return { left: clamp(x - RING_SIZE / 2, 0, stageWidth - RING_SIZE), top };
  return {
    left: x > stageWidth / 2 ? x - FINGER_CLEARANCE - RING_SIZE : x + FINGER_CLEARANCE,
    top: 0,
  };
}

/** Returns the `magnifier` prop of Magnifier. Moving it causes no React render. */
export function useMagnifier(operationId) {
  const { draft, renderer } = useEditor();
  const { stageSize, sourceLongEdge } = useViewport();
  const { picture, requestPicture } = usePicture();
  const lens = useSharedValue({ left: 0, top: 0, color: darkColors.fill });
  const markers = useSharedValue([]);

  function showPoint(touch, rgb) {
    const span = LENS_SIZE / MAGNIFICATION / sourceLongEdge;
    const options = { point: touch.source, operationId, size: LENS_SIZE, span };
    requestPicture(() => renderer.recordMagnifier(draft, options));
    lens.set({ ...getPosition(touch.screen, stageSize.width), color: formatRgb(rgb) });
    markers.set([{ ...touch.screen, radius: FINGER_MARKER_RADIUS }]);
  }

  return { picture, lens, markers, showPoint, hidePoint: () => markers.set([]) };
}

export function Magnifier({ magnifier: { picture, lens, markers } }) {
  const ringStyle = useAnimatedStyle(() => {
    const { left, top, color } = lens.get();
    return {
      opacity: markers.get().length > 0 ? 1 : 0,
      backgroundColor: color,
      transform: [{ translateX: left }, { translateY: top }],
    };
  });

  return (
    <>
      <CircleOutlines circles={markers} />
      <Animated.View style={[styles.ring, ringStyle]}>
        <View style={styles.lens}>
          <PictureView picture={picture} />
          <View style={styles.lensOutline}>
            <Svg width={16} height={16} strokeLinecap="round">
              <Path d={CROSSHAIR_PATH} stroke={darkColors.scrim} strokeWidth={3.5} />
              <Path d={CROSSHAIR_PATH} stroke={darkColors.text} strokeWidth={1.5} />
            </Svg>
          </View>
        </View>
      </Animated.View>
    </>
  );
}

const circle = { alignItems: 'center', justifyContent: 'center', borderRadius: radii.pill };

const styles = StyleSheet.create({
  ring: {
    ...circle,
    position: 'absolute',
    width: RING_SIZE,
    height: RING_SIZE,
    borderWidth: 3,
    borderColor: darkColors.text,
    pointerEvents: 'none',
  },
  lens: { ...circle, width: LENS_SIZE, height: LENS_SIZE, overflow: 'hidden' },
  lensOutline: {
    ...circle,
    width: LENS_SIZE,
    height: LENS_SIZE,
    borderWidth: 1.5,
    borderColor: darkColors.scrim,
  },
});
