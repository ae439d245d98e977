import { OBJECT_UNIT_COUNT } from '../geometry/objectPlacement.js';
import { clamp } from '../sizes.js';
import { TextAlign, TextDirection } from '../skiaEnums.js';

const FONT_SIZE = OBJECT_UNIT_COUNT;
const FONT_WEIGHT = 700;
const LINE_HEIGHT_RATIO = 1.2;
const MIN_WRAP_WIDTH = 8 * FONT_SIZE;
const MAX_WRAP_WIDTH = 12 * FONT_SIZE;
const PREFERRED_ASPECT_RATIO = 3.5;
const WIDTH_PRECISION = FONT_SIZE / 4;
// The first letter sets the direction; these ranges hold the right-to-left scripts.
const RIGHT_TO_LEFT_TEXT = /^\P{L}*[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/u;

/** Wraps at the narrowest width that adds no line, so that the lines have similar lengths. */
function wrapEvenly(paragraph) {
  paragraph.layout(MAX_WRAP_WIDTH);
  const textWidth = paragraph.getLineMetrics().reduce((sum, line) => sum + line.width, 0);
  const preferredWidth = Math.sqrt(
    textWidth * FONT_SIZE * LINE_HEIGHT_RATIO * PREFERRED_ASPECT_RATIO,
  );
  const longestWordWidth = Math.ceil(paragraph.getMinIntrinsicWidth()) + 1;
  let lowerWidth = longestWordWidth;
  let upperWidth = clamp(
    Math.max(preferredWidth, longestWordWidth),
    MIN_WRAP_WIDTH,
    MAX_WRAP_WIDTH,
  );
  paragraph.layout(upperWidth);
  const height = paragraph.getHeight();
  while (upperWidth - lowerWidth > WIDTH_PRECISION) {
    const width = (lowerWidth + upperWidth) / 2;
    paragraph.layout(width);
    if (paragraph.getHeight() > height) lowerWidth = width;
    else upperWidth = width;
  }
  paragraph.layout(upperWidth);
}

/**
 * Lays `text` out in object units, centered on the origin. `strokePaint` replaces the fill `color`.
 * Returns `{ width, height, draw(canvas) }`.
 */
export function layOutText({ Skia, fonts, own }, { text, color, strokePaint }) {
  const textDirection = RIGHT_TO_LEFT_TEXT.test(text) ? TextDirection.RTL : TextDirection.LTR;
  const paragraphStyle = { textAlign: TextAlign.Center, textDirection, replaceTabCharacters: true };
  const textStyle = {
    color: Skia.Color(color),
    fontFamilies: fonts.families,
    fontSize: FONT_SIZE,
    fontStyle: { weight: FONT_WEIGHT },
    heightMultiplier: LINE_HEIGHT_RATIO,
    halfLeading: true,
  };
  const builder = Skia.ParagraphBuilder.Make(paragraphStyle, fonts.provider);
  const paragraph = own(builder.pushStyle(textStyle, strokePaint).addText(text).build());
  // The native ParagraphBuilder has no dispose method.
  builder.dispose?.();
  wrapEvenly(paragraph);
  return {
    width: Math.max(FONT_SIZE, paragraph.getLongestLine()),
    height: Math.max(FONT_SIZE, paragraph.getHeight()),
    draw: (canvas) =>
      paragraph.paint(canvas, -paragraph.getMaxWidth() / 2, -paragraph.getHeight() / 2),
  };
}
