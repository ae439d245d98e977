import { useState } from 'react';
import { formatCount } from '../../../utilities/formatCount.js';
import { getDistance } from '../canvas/points.js';
import { useCursor } from '../screenReader/useCursor.js';

/** Returns the screen reader's target for each mode. The modes share one cursor. */
export function useMaskTargets({ operationId, brush, picking }) {
  const { touch, createTarget } = useCursor(operationId);
  const [lastTouch, setLastTouch] = useState(null);
  const isAtLastTouch = lastTouch && getDistance(lastTouch.source, touch.source) === 0;
  const [verb, participle] = brush.settings.isEraser ? ['Erase', 'erased'] : ['Paint', 'painted'];
  const pickColor = () => picking.handlers.onTap(touch);

  function paintToCursor(startTouch) {
    const { onDragStart, onDragMove, onDragEnd } = brush.handlers;
    onDragStart(startTouch);
    onDragMove(touch);
    onDragEnd();
    setLastTouch(touch);
  }

  return {
    color: createTarget({
      status: `${formatCount(picking.swatches.length, 'color')} picked`,
      actions: [{ name: 'activate', label: 'Pick this color', onPerform: pickColor }],
    }),
    brush: createTarget({
      status: isAtLastTouch ? participle : null,
      actions: [
        { name: 'activate', label: `${verb} here`, onPerform: () => paintToCursor(touch) },
        {
          name: 'paint-line',
          label: `${verb} a line from the last spot`,
          onPerform: () => paintToCursor(lastTouch ?? touch),
        },
      ],
    }),
  };
}
