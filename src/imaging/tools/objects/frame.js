import * as v from 'valibot';

import { FRAME_STYLES, FRAME_UNIT_COUNT } from '../../frames/frameStyles.js';
import { drawShapes } from '../../shapes/drawShapes.js';
import { choice, color, strength } from '../paramSchemas.js';

export const frame = {
  kind: 'frame',
  params: {
    strength: strength(100),
    style: choice('rounded', Object.keys(FRAME_STYLES)),
    // Null selects the style's default color.
    color: v.nullish(v.unwrap(color()), null),
  },

  draw(canvas, params, context) {
    const { width, height } = context.geometry;
    const { createShapes, defaultColor } = FRAME_STYLES[params.style];
    const scale = Math.min(width, height) / FRAME_UNIT_COUNT;
    const rect = { x: 0, y: 0, width: width / scale, height: height / scale };
    canvas.scale(scale, scale);
    drawShapes(canvas, createShapes(rect, params.color ?? defaultColor), context);
  },
};
