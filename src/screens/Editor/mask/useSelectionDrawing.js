import { useCallback, useLayoutEffect } from 'react';
import { EFFECT_TOOL_NAMES } from '../../../imaging/tools/registry.js';
import { withParams } from '../../../store/editSession.js';
import { useEditor } from '../editorContext.js';

/**
 * Draws `mask` on the canvas while mounted, and returns `drawSelection({ mask, stroke, isLive })` for
 * the ticks of a gesture. Under the overlay the effect is off, so that its input colors can be seen
 * and picked; with the overlay hidden the effect follows the selection.
 */
export function useSelectionDrawing({ mask, operation, isOverlayVisible }) {
  const { canvas } = useEditor();

  const drawSelection = useCallback(
    ({ isLive, ...selection }) => {
      const operationId = operation?.id ?? null;
      const isEffectHidden = isOverlayVisible && EFFECT_TOOL_NAMES.includes(operation?.tool);
      canvas.setOverride({
        operation: isEffectHidden ? withParams(operation, { strength: 0 }) : undefined,
        liveOperationId: isLive ? operationId : null,
        selection: { ...selection, operationId, isOverlayVisible },
      });
    },
    [canvas, operation, isOverlayVisible],
  );

  useLayoutEffect(() => drawSelection({ mask }), [drawSelection, mask]);
  useLayoutEffect(() => () => canvas.setOverride({}), [canvas]);
  return drawSelection;
}
