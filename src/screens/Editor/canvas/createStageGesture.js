import { Gesture } from 'react-native-gesture-handler';
import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampZoom, scaleZoom } from './zoom.js';

const DRAG_THRESHOLD = 5;
// Where a drag only pans, a finger may slip this far and still tap.
const PAN_THRESHOLD = 10;
const DOUBLE_TAP_SCALE = 3;
const DOUBLE_TAP_DURATION_MS = 300;
// A finger may rest on the photo to read the magnifier before it lifts.
const SINGLE_TAP_DURATION_MS = 60_000;

export const INITIAL_TOUCH_STATE = {
  startPoint: { x: 0, y: 0 },
  isMultiTouch: false,
  isDragging: false,
  isZooming: false,
  pinch: null,
};

/**
 * Builds the stage's gesture. Its callbacks are worklets: they zoom and pan on the UI thread, and
 * call `emitEvent(handlerName, payload)` on the JS thread for the touches that the tool handles.
 * `touchState` and `liveZoom` are shared values.
 */
export function createStageGesture({
  testID,
  touchState,
  liveZoom,
  fitRect,
  stageSize,
  hasTapHandler,
  hasDragHandler,
  hasPinchHandler,
  emitEvent,
  onZoomEnd,
}) {
  const updateState = (changes) => {
    'worklet';
    touchState.set({ ...touchState.get(), ...changes });
  };

  const changeZoom = (zoom) => {
    'worklet';
    updateState({ isZooming: true });
    liveZoom.set(zoom);
  };

  const settleZoom = (zoom) => {
    'worklet';
    const settledZoom = clampZoom(zoom, fitRect, stageSize);
    updateState({ isZooming: false });
    scheduleOnRN(onZoomEnd, { ...settledZoom });
    liveZoom.set(withTiming(settledZoom));
  };

  const endDrag = (handlerName, point) => {
    'worklet';
    if (!touchState.get().isDragging) return;
    updateState({ isDragging: false });
    scheduleOnRN(emitEvent, handlerName, { point });
  };

  const changePinch = (scaleChange, rotationChange) => {
    'worklet';
    const previousPinch = touchState.get().pinch;
    if (!previousPinch) scheduleOnRN(emitEvent, 'onPinchStart', {});
    const { scale, rotation } = previousPinch ?? { scale: 1, rotation: 0 };
    const pinch = { scale: scale * scaleChange, rotation: rotation + rotationChange };
    updateState({ pinch });
    scheduleOnRN(emitEvent, 'onPinchMove', { pinch });
  };

  const endTransform = () => {
    'worklet';
    const { pinch, isZooming } = touchState.get();
    if (isZooming) settleZoom(liveZoom.get());
    if (!pinch) return;
    updateState({ pinch: null });
    scheduleOnRN(emitEvent, 'onPinchEnd', { pinch });
  };

  // maxPointers(1) is insufficient: on iOS a pan that has begun ignores further fingers.
  const pan = Gesture.Pan()
    .withTestId(`${testID} pan`)
    .minDistance(hasDragHandler ? DRAG_THRESHOLD : PAN_THRESHOLD)
    .averageTouches(true)
    .onTouchesDown(({ numberOfTouches, changedTouches }) => {
      const startPoint = { x: changedTouches[0].x, y: changedTouches[0].y };
      const isMultiTouch = numberOfTouches > 1;
      updateState({ startPoint, isMultiTouch });
      if (isMultiTouch) endDrag('onDragCancel', startPoint);
      scheduleOnRN(emitEvent, isMultiTouch ? 'onRelease' : 'onPress', { point: startPoint });
    })
    .onStart(({ x, y }) => {
      const { isMultiTouch, startPoint } = touchState.get();
      if (!hasDragHandler || isMultiTouch) return;
      updateState({ isDragging: true });
      scheduleOnRN(emitEvent, 'onDragStart', { point: startPoint });
      scheduleOnRN(emitEvent, 'onDragMove', { point: { x, y } });
    })
    .onChange(({ x, y, changeX, changeY }) => {
      const { isDragging, isMultiTouch } = touchState.get();
      if (isDragging) {
        scheduleOnRN(emitEvent, 'onDragMove', { point: { x, y } });
        return;
      }
      const zoom = liveZoom.get();
      const canPan = isMultiTouch ? !hasPinchHandler : zoom.scale > 1;
      if (canPan) changeZoom({ scale: zoom.scale, x: zoom.x + changeX, y: zoom.y + changeY });
    })
    .onFinalize(({ x, y }, isSuccessful) => {
      endDrag(isSuccessful ? 'onDragEnd' : 'onDragCancel', { x, y });
      endTransform();
      scheduleOnRN(emitEvent, 'onRelease', {});
    });

  const pinch = Gesture.Pinch()
    .withTestId(`${testID} pinch`)
    .onChange(({ scaleChange, focalX, focalY }) => {
      if (hasPinchHandler) changePinch(scaleChange, 0);
      else changeZoom(scaleZoom(liveZoom.get(), scaleChange, { x: focalX, y: focalY }, fitRect));
    })
    .onEnd(endTransform);

  const rotation = Gesture.Rotation()
    .withTestId(`${testID} rotation`)
    .enabled(hasPinchHandler)
    .onChange(({ rotationChange }) => changePinch(1, rotationChange));

  const tap = Gesture.Tap()
    .withTestId(`${testID} tap`)
    .numberOfTaps(hasTapHandler ? 1 : 2)
    .maxDuration(hasTapHandler ? SINGLE_TAP_DURATION_MS : DOUBLE_TAP_DURATION_MS)
    .onStart(({ x, y }) => {
      if (touchState.get().isMultiTouch) return;
      if (hasTapHandler) {
        scheduleOnRN(emitEvent, 'onTap', { point: { x, y } });
        return;
      }
      const zoom = liveZoom.get();
      const factor = zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE;
      settleZoom(scaleZoom(zoom, factor, { x, y }, fitRect));
    });

  return Gesture.Race(Gesture.Simultaneous(pan, pinch, rotation), tap);
}
