import { STICKER_LABELS } from '../../../imaging/stickers/stickerCatalog.js';
import { DIRECTIONS } from '../screenReader/directions.js';
import { dragObject, getStageAngle, pinchObject, pointTail } from './objectTransforms.js';

const ROTATION_STEPS = { clockwise: Math.PI / 12, counterclockwise: -Math.PI / 12 };

function describeObject({ operation: { tool, params }, matrix }) {
  const name =
    tool === 'text' ? `Text “${params.text}”` : `${STICKER_LABELS[params.stickerId]} sticker`;
  const degrees = Math.round((getStageAngle(matrix) * 180) / Math.PI);
  return degrees === 0 ? name : `${name}, rotated ${degrees}°`;
}

/** Returns the screen reader's target for a text or sticker. `onChange` gets a patch of its params. */
export function getObjectTarget(layout, viewport, onChange) {
  const rotationActions = Object.entries(ROTATION_STEPS).map(([direction, rotation]) => ({
    name: `rotate-${direction}`,
    label: `Rotate ${direction}`,
    onPerform: () => onChange(pinchObject(layout, { scale: 1, rotation }, viewport)),
  }));
  const tailActions = Object.entries(DIRECTIONS).map(([direction, vector]) => ({
    name: `tail-${direction}`,
    label: `Point the tail ${direction}`,
    onPerform: () => onChange(pointTail(layout, vector)),
  }));

  return {
    description: describeObject(layout),
    point: layout.center,
    onMove: (touch) =>
      onChange(dragObject(layout, { from: layout.center, to: touch.screen }, viewport)),
    actions: layout.handles.tail ? [...rotationActions, ...tailActions] : rotationActions,
  };
}
