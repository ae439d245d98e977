import { useState } from 'react';

const HANDLES = [
  { label: 'whole box', x: 0, y: 0 },
  { label: 'top left corner', x: -1, y: -1 },
  { label: 'bottom right corner', x: 1, y: 1 },
];

/**
 * Returns the screen reader's target for the crop box `rect`, which is one of its handles.
 * `onDrag({ handle, startPoint }, point)` commits a drag of that handle.
 */
export function useCropTarget({ rect, outputSize, onDrag }) {
  const [handle, setHandle] = useState(HANDLES[1]);
  const point = {
    x: rect.x + (rect.width * (handle.x + 1)) / 2,
    y: rect.y + (rect.height * (handle.y + 1)) / 2,
  };

  return {
    description: `Crop to ${outputSize.width} by ${outputSize.height} pixels, ${handle.label}`,
    point,
    onMove: (touch) => onDrag({ handle, startPoint: point }, touch.screen),
    actions: HANDLES.filter((other) => other !== handle).map((other) => ({
      name: other.label,
      label: `Switch to the ${other.label}`,
      onPerform: () => setHandle(other),
    })),
  };
}
