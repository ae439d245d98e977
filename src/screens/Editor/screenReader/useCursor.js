import { useState } from 'react';
import { getColorName } from '../../../imaging/masks/getColorName.js';
import { clampToSource, getCenterSourcePoint } from '../canvas/points.js';
import { useEditor, useViewport } from '../editorContext.js';

/**
 * A point on the photo that a screen reader moves without touch input. Returns the `touch` at that
 * point, and `createTarget({ status, actions })` for useScreenReaderActions. The description has the
 * name of the color that the mask of operation `operationId` reads there, then the optional `status`.
 */
export function useCursor(operationId) {
  const { draft, renderer } = useEditor();
  const viewport = useViewport();
  const [position, setPosition] = useState(null);
  const source = position?.point ?? getCenterSourcePoint(viewport);
  const touch = { screen: viewport.toScreenPoint(source), source, isOnPhoto: true };

  function moveCursor(nextTouch) {
    const point = clampToSource(nextTouch.source);
    const rgb = renderer.sampleColor(draft, { point, operationId });
    setPosition({ point, colorName: getColorName(rgb).toLowerCase() });
  }

  function createTarget({ status, actions }) {
    const name = position ? `Cursor on ${position.colorName}` : 'Cursor';
    const description = status ? `${name}, ${status}` : name;
    return { description, point: touch.screen, onMove: moveCursor, actions };
  }

  return { touch, createTarget };
}
