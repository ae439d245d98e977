import { withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { clampZoom, scaleZoom } from './zoom.js';

const DOUBLE_TAP_SCALE = 3;

export const INITIAL_TOUCH_STATE = {
  startPoint: { x: 0, y: 0 },
  isMultiTouch: false,
  isDragging: false,
  isZooming: false,
  pinch: null,
};

// These worklets take the `context` that useStageGesture creates. They zoom and pan on the UI thread,
// and call `emitEvent(handlerName, payload)` on the JS thread for the touches that the tool handles.

function updateState({ touchState }, changes) {
  'worklet';
  touchState.set({ ...touchState.get(), ...changes });
}

function changeZoom(context, zoom) {
  'worklet';
  updateState(context, { isZooming: true });
  context.liveZoom.set(zoom);
}

function settleZoom(context, zoom) {
  'worklet';
  const settledZoom = clampZoom(zoom, context.fitRect, context.stageSize);
  updateState(context, { isZooming: false });
  scheduleOnRN(context.setSettledZoom, { ...settledZoom });
  context.liveZoom.set(withTiming(settledZoom));
}

function endDrag(context, handlerName, point) {
  'worklet';
  if (!context.touchState.get().isDragging) return;
  updateState(context, { isDragging: false });
  scheduleOnRN(context.emitEvent, handlerName, { point });
}

export function addTouch(context, { numberOfTouches, changedTouches }) {
  'worklet';
  const startPoint = { x: changedTouches[0].x, y: changedTouches[0].y };
  const isMultiTouch = numberOfTouches > 1;
  updateState(context, { startPoint, isMultiTouch });
  if (isMultiTouch) endDrag(context, 'onDragCancel', startPoint);
  scheduleOnRN(context.emitEvent, isMultiTouch ? 'onRelease' : 'onPress', { point: startPoint });
}

export function beginPan(context, { x, y }) {
  'worklet';
  const { isMultiTouch, startPoint } = context.touchState.get();
  if (!context.hasDragHandler || isMultiTouch) return;
  updateState(context, { isDragging: true });
  scheduleOnRN(context.emitEvent, 'onDragStart', { point: startPoint });
  scheduleOnRN(context.emitEvent, 'onDragMove', { point: { x, y } });
}

export function changePan(context, { x, y, changeX, changeY }) {
  'worklet';
  const { isDragging, isMultiTouch } = context.touchState.get();
  if (isDragging) {
    scheduleOnRN(context.emitEvent, 'onDragMove', { point: { x, y } });
    return;
  }
  const zoom = context.liveZoom.get();
  const canPan = isMultiTouch ? !context.hasPinchHandler : zoom.scale > 1;
  if (canPan) changeZoom(context, { scale: zoom.scale, x: zoom.x + changeX, y: zoom.y + changeY });
}

export function emitPinchChange(context, { scaleChange = 1, rotationChange = 0 }) {
  'worklet';
  const previousPinch = context.touchState.get().pinch;
  if (!previousPinch) scheduleOnRN(context.emitEvent, 'onPinchStart', {});
  const { scale, rotation } = previousPinch ?? { scale: 1, rotation: 0 };
  const pinch = { scale: scale * scaleChange, rotation: rotation + rotationChange };
  updateState(context, { pinch });
  scheduleOnRN(context.emitEvent, 'onPinchMove', { pinch });
}

export function changeScale(context, { scaleChange, focalX, focalY }) {
  'worklet';
  if (context.hasPinchHandler) {
    emitPinchChange(context, { scaleChange });
    return;
  }
  const focalPoint = { x: focalX, y: focalY };
  changeZoom(context, scaleZoom(context.liveZoom.get(), scaleChange, focalPoint, context.fitRect));
}

export function endTransform(context) {
  'worklet';
  const { pinch, isZooming } = context.touchState.get();
  if (isZooming) settleZoom(context, context.liveZoom.get());
  if (!pinch) return;
  updateState(context, { pinch: null });
  scheduleOnRN(context.emitEvent, 'onPinchEnd', { pinch });
}

export function endTouches(context, { x, y }, isSuccessful) {
  'worklet';
  endDrag(context, isSuccessful ? 'onDragEnd' : 'onDragCancel', { x, y });
  endTransform(context);
  scheduleOnRN(context.emitEvent, 'onRelease', {});
}

/** Without a tap handler, the tap is a double tap, which zooms in or back out. */
export function performTap(context, { x, y }) {
  'worklet';
  if (context.touchState.get().isMultiTouch) return;
  if (context.hasTapHandler) {
    scheduleOnRN(context.emitEvent, 'onTap', { point: { x, y } });
    return;
  }
  const zoom = context.liveZoom.get();
  const factor = zoom.scale > 1 ? 0 : DOUBLE_TAP_SCALE;
  settleZoom(context, scaleZoom(zoom, factor, { x, y }, context.fitRect));
}
