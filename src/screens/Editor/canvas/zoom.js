import { clamp } from 'react-native-reanimated';

/** A zoom scales the fitted photo about its center, then moves it by `x` and `y` stage points. */
export const FIT_ZOOM = { scale: 1, x: 0, y: 0 };

const MAX_SCALE = 12;
const MIN_GESTURE_SCALE = 0.6;
// Lets the edge of a zoomed photo move clear of the screen edge, where a finger can paint it.
const EDGE_MARGIN = 48;

/** Multiplies the scale by `factor`, keeping the photo fixed under the stage point `focalPoint`. */
export function scaleZoom(zoom, factor, focalPoint, fitRect) {
  'worklet';
  const scale = clamp(zoom.scale * factor, MIN_GESTURE_SCALE, MAX_SCALE);
  const focalX = focalPoint.x - (fitRect.x + fitRect.width / 2);
  const focalY = focalPoint.y - (fitRect.y + fitRect.height / 2);
  return {
    scale,
    x: focalX + ((zoom.x - focalX) * scale) / zoom.scale,
    y: focalY + ((zoom.y - focalY) * scale) / zoom.scale,
  };
}

/** Returns the nearest zoom that keeps the photo on the stage. */
export function clampZoom(zoom, fitRect, stageSize) {
  'worklet';
  if (zoom.scale <= 1) return { scale: 1, x: 0, y: 0 };
  const maxX = Math.max(0, (fitRect.width * zoom.scale - stageSize.width) / 2 + EDGE_MARGIN);
  const maxY = Math.max(0, (fitRect.height * zoom.scale - stageSize.height) / 2 + EDGE_MARGIN);
  return {
    scale: zoom.scale,
    x: clamp(zoom.x, -maxX, maxX),
    y: clamp(zoom.y, -maxY, maxY),
  };
}
