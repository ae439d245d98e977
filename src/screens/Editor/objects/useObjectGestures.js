import { useRef } from 'react';

import { withParams } from '../../../store/editSession.js';
import { useEditor, useViewport } from '../editorContext.js';
import { containsPoint, isOnHandle } from './objectLayout.js';
import { dragCornerHandle, dragObject, dragTailHandle, pinchObject } from './objectTransforms.js';

/**
 * Returns the Stage handlers that move, resize and rotate any text or sticker. Each tick is a
 * preview, and the end of a gesture is one undo step.
 */
export function useObjectGestures({ activeLayout, findLayoutAt, onAdjustingChange }) {
  const { previewOperation, cancelPreview, commitOperation } = useEditor();
  const viewport = useViewport();
  const gestureRef = useRef(null);

  function findDragTarget(point) {
    if (isOnHandle(activeLayout?.handles.tail, point)) return [activeLayout, dragTailHandle];
    if (isOnHandle(activeLayout?.handles.bottomRight, point))
      return [activeLayout, dragCornerHandle];
    if (activeLayout && containsPoint(activeLayout, point)) return [activeLayout, dragObject];
    return [findLayoutAt(point), dragObject];
  }

  function startGesture(layout, getPatch) {
    gestureRef.current = { operation: layout.operation, getPatch, changedOperation: null };
    onAdjustingChange(true);
  }

  function updateGesture(input) {
    const gesture = gestureRef.current;
    if (!gesture) return;
    gesture.changedOperation = withParams(gesture.operation, gesture.getPatch(input));
    previewOperation(gesture.changedOperation);
  }

  function clearGesture() {
    gestureRef.current = null;
    onAdjustingChange(false);
  }

  function commitGesture() {
    const operation = gestureRef.current?.changedOperation;
    clearGesture();
    if (operation) commitOperation(operation);
  }

  const dragHandlers = {
    onDragStart({ screen: from }) {
      const [layout, drag] = findDragTarget(from);
      if (layout) startGesture(layout, ({ screen: to }) => drag(layout, { from, to }, viewport));
    },
    onDragMove: updateGesture,
    onDragEnd: commitGesture,
    onDragCancel() {
      clearGesture();
      cancelPreview();
    },
  };
  // Without a selected object, two fingers zoom the photo.
  if (!activeLayout) return dragHandlers;

  return {
    ...dragHandlers,
    onPinchStart: () =>
      startGesture(activeLayout, (pinch) => pinchObject(activeLayout, pinch, viewport)),
    onPinchMove: updateGesture,
    onPinchEnd: commitGesture,
  };
}
