import { useEffect, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';
import { MAX_PUSH_COUNT } from '../../../imaging/limits.js';
import { withParams } from '../../../store/editSession.js';
import { useEditor, useViewport } from '../editorContext.js';
import {
  clampRadius,
  getDraggedParams,
  getHandleCircles,
  getTappedParams,
} from './distortionParams.js';

/** Returns the Stage handlers of the active distortion. `pushSize` is a radius in stage points. */
export function useDistortionGestures(pushSize) {
  const editor = useEditor();
  const { activeOperation, commitOperation } = editor;
  const viewport = useViewport();
  const circles = useSharedValue([]);
  const dragStart = useRef(null);
  const params = activeOperation?.params ?? {};
  const isFaceWarp = activeOperation?.tool === 'faceWarp';

  const resetCircles = () => circles.set(getHandleCircles(params, viewport));
  useEffect(resetCircles);

  function showHandles(operation) {
    circles.set(getHandleCircles(operation.params, viewport));
  }

  function showPushSize(radius) {
    circles.set([{ ...viewport.visibleCenter, radius }]);
  }

  function getDraggedOperation(end) {
    const operation =
      params.pushes?.length === MAX_PUSH_COUNT
        ? editor.createOperation('faceWarp', { strength: params.strength })
        : activeOperation;
    const pushRadius = Math.min(1, pushSize / viewport.sourceLongEdge);
    const drag = { start: dragStart.current, end, viewport, pushRadius };
    return withParams(operation, getDraggedParams(operation, drag));
  }

  function getPinchedOperation({ scale }) {
    return withParams(activeOperation, { radius: clampRadius(params.radius * scale) });
  }

  function beginDrag(touch) {
    dragStart.current = touch;
  }

  function previewDrag(touch) {
    const operation = getDraggedOperation(touch);
    editor.previewOperation(operation);
    if (isFaceWarp) circles.set([{ ...touch.screen, radius: pushSize }]);
    else showHandles(operation);
  }

  function cancelDrag() {
    editor.cancelPreview();
    resetCircles();
  }

  function previewPinch(pinch) {
    const operation = getPinchedOperation(pinch);
    editor.previewOperation(operation);
    showHandles(operation);
  }

  function commitTap(touch) {
    commitOperation(withParams(activeOperation, getTappedParams(activeOperation, touch)));
  }

  const handlers = activeOperation && {
    onTap: isFaceWarp ? undefined : commitTap,
    onDragStart: beginDrag,
    onDragMove: previewDrag,
    onDragEnd: (touch) => commitOperation(getDraggedOperation(touch)),
    onDragCancel: cancelDrag,
    onPinchMove: params.radius ? previewPinch : undefined,
    onPinchEnd: (pinch) => commitOperation(getPinchedOperation(pinch)),
  };
  return { handlers, circles, showHandles, showPushSize, resetCircles };
}
