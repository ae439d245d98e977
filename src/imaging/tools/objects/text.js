import * as v from 'valibot';

import { countGraphemes } from '../../../../functions/shared/text.js';
import { BUBBLE_STYLES, getBubbleBody, getBubbleShapes } from '../../bubbles/bubbleStyles.js';
import { layOutText } from '../../bubbles/textLayout.js';
import { isReflection } from '../../geometry/affineMatrix.js';
import { getPlacementMatrix } from '../../geometry/objectPlacement.js';
import { createStrokePaint, drawShapes } from '../../shapes/drawShapes.js';
import { BLACK, getContrastingColor } from '../../shapes/shapeColors.js';
import { choice, color, range } from '../paramSchemas.js';
import { createPlacementParams } from './placementParams.js';

export const MAX_BUBBLE_TEXT_LENGTH = 140;
export const MAX_TAIL_LENGTH = 3000;
const DEFAULT_TAIL = { angle: 2.1, length: 210 };
const GLYPH_OUTLINE_WIDTH = 16;

function drawGlyphOutlines(canvas, params, context) {
  const strokePaint = createStrokePaint(context, {
    stroke: getContrastingColor(params.color),
    strokeWidth: GLYPH_OUTLINE_WIDTH,
    strokeLinejoin: 'round',
  });
  layOutText(context, { ...params, strokePaint }).draw(canvas);
}

/** `size` is the font size. `tail` is described in bubbles/bubblePaths.js. */
export const text = {
  kind: 'object',
  params: {
    ...createPlacementParams(0.045),
    text: v.optional(
      v.pipe(
        v.string(),
        v.check(
          (value) => countGraphemes(value) <= MAX_BUBBLE_TEXT_LENGTH,
          `text has more than ${MAX_BUBBLE_TEXT_LENGTH} graphemes`,
        ),
      ),
      'Hello!',
    ),
    style: choice('speech', Object.keys(BUBBLE_STYLES)),
    color: color(BLACK),
    tail: v.optional(
      v.object({ angle: range(-Math.PI, Math.PI), length: range(0, MAX_TAIL_LENGTH) }),
      DEFAULT_TAIL,
    ),
  },

  /** Returns the size in object units without the tail, and the `body` that the tail starts at. */
  measure(params, context) {
    const body = getBubbleBody(params.style, layOutText(context, params));
    const { overhang = 0 } = BUBBLE_STYLES[params.style];
    return { width: body.width + 2 * overhang, height: body.height + 2 * overhang, body };
  },

  draw(canvas, params, context) {
    const layout = layOutText(context, params);
    const shapes = getBubbleShapes(params, getBubbleBody(params.style, layout));
    canvas.concat(getPlacementMatrix(params, context.geometry.sourceSize));
    drawShapes(canvas, shapes, context);
    // A flipped photo mirrors the bubble, so that its tail keeps its target, but not the text.
    if (isReflection(context.geometry.matrix)) canvas.scale(-1, 1);
    if (shapes.length === 0) drawGlyphOutlines(canvas, params, context);
    layout.draw(canvas);
  },
};
