import { useMemo } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import { useDerivedValue, useSharedValue } from 'react-native-reanimated';
import useLatestCallback from 'use-latest-callback';
import { useViewport } from '../editorContext.js';
import { runWithErrorToast } from '../runWithErrorToast.js';
import {
  addTouch,
  beginPan,
  changePan,
  changeScale,
  emitPinchChange,
  endTouches,
  endTransform,
  INITIAL_TOUCH_STATE,
  performTap,
} from './touchActions.js';

const DRAG_THRESHOLD = 5;
// Where a drag only pans, a touch that moves less than this is still a tap.
const PAN_THRESHOLD = 10;
const DOUBLE_TAP_DURATION_MS = 300;
// A touch that is held to read the magnifier is still a tap.
const SINGLE_TAP_DURATION_MS = 60_000;

function createGesture(testID, context) {
  // maxPointers(1) is insufficient: on iOS a pan that has begun ignores further fingers.
  const pan = Gesture.Pan()
    .withTestId(`${testID} pan`)
    .minDistance(context.hasDragHandler ? DRAG_THRESHOLD : PAN_THRESHOLD)
    .averageTouches(true)
    .onTouchesDown((event) => addTouch(context, event))
    .onStart((event) => beginPan(context, event))
    .onChange((event) => changePan(context, event))
    .onFinalize((event, isSuccessful) => endTouches(context, event, isSuccessful));

  const pinch = Gesture.Pinch()
    .withTestId(`${testID} pinch`)
    .onChange((event) => changeScale(context, event))
    .onEnd(() => endTransform(context));

  const rotation = Gesture.Rotation()
    .withTestId(`${testID} rotation`)
    .enabled(context.hasPinchHandler)
    .onChange((event) => emitPinchChange(context, event));

  const tap = Gesture.Tap()
    .withTestId(`${testID} tap`)
    .numberOfTaps(context.hasTapHandler ? 1 : 2)
    .maxDuration(context.hasTapHandler ? SINGLE_TAP_DURATION_MS : DOUBLE_TAP_DURATION_MS)
    .onStart((event) => performTap(context, event));

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
}

/**
 * Returns the stage's `gesture`, and the shared value `isZooming`. The optional `handlers` run on the
 * JS thread, and a touch that has none zooms or pans the photo:
 * - `onPress`, `onTap`, `onDragStart`, `onDragMove` and `onDragEnd` get `{ screen, source, isOnPhoto }`.
 * - `onDragCancel` replaces `onDragEnd` when a second touch begins. `onRelease` follows `onPress`.
 * - `onPinchStart`; `onPinchMove` and `onPinchEnd` get the cumulative `{ scale, rotation }`.
 */
export function useStageGesture(testID, handlers) {
  const viewport = useViewport();
  const touchState = useSharedValue(INITIAL_TOUCH_STATE);
  const isZooming = useDerivedValue(() => touchState.get().isZooming);
  const hasTapHandler = Boolean(handlers.onTap);
  const hasDragHandler = Boolean(handlers.onDragMove);
  const hasPinchHandler = Boolean(handlers.onPinchMove);

  const emitEvent = useLatestCallback((handlerName, { point, pinch }) => {
    runWithErrorToast(() => handlers[handlerName]?.(point ? viewport.toTouch(point) : pinch));
  });

  const gesture = useMemo(() => {
    const { fitRect, stageSize, liveZoom, setSettledZoom } = viewport;
    return createGesture(testID, {
      fitRect,
      stageSize,
      liveZoom,
      setSettledZoom,
      touchState,
      emitEvent,
      hasTapHandler,
      hasDragHandler,
      hasPinchHandler,
    });
  }, [testID, viewport, touchState, emitEvent, hasTapHandler, hasDragHandler, hasPinchHandler]);

  return { gesture, isZooming };
}
