import { formatCount } from '../../../utilities/formatCount.js';
import { useEditor, useViewport } from '../editorContext.js';
import { DIRECTIONS, movePoint } from '../screenReader/directions.js';
import { useCursor } from '../screenReader/useCursor.js';

// A fraction of the photo's width or height.
const PUSH_DISTANCE = 0.05;

/** Returns the screen reader's target for the active distortion, built on its Stage `handlers`. */
export function useDistortionTarget(handlers) {
  const { activeOperation, rail } = useEditor();
  const viewport = useViewport();
  const cursor = useCursor(activeOperation?.id);
  if (!activeOperation) return null;
  const { tool, params } = activeOperation;

  function pushAtCursor(vector) {
    const endPoint = movePoint(cursor.touch.screen, vector, PUSH_DISTANCE, viewport.imageRect);
    handlers.onDragStart(cursor.touch);
    handlers.onDragEnd(viewport.toTouch(endPoint));
  }

  if (tool === 'faceWarp') {
    return cursor.createTarget({
      status: formatCount(params.pushes.length, 'push', 'pushes'),
      actions: Object.entries(DIRECTIONS).map(([direction, vector]) => ({
        name: `push-${direction}`,
        label: `Push ${direction}`,
        onPerform: () => pushAtCursor(vector),
      })),
    });
  }
  if (tool === 'bigEyes') {
    const markEye = () => handlers.onTap(cursor.touch);
    return cursor.createTarget({
      status: `${formatCount(params.centers.length, 'eye')} marked`,
      actions: [{ name: 'activate', label: 'Mark an eye here', onPerform: markEye }],
    });
  }
  return {
    description: `${rail.toolLabels[tool]} center`,
    point: viewport.toScreenPoint(params.center),
    onMove: handlers.onTap,
  };
}
