import { FillType, PaintStyle, StrokeCap, StrokeJoin, TileMode } from '../skiaEnums.js';

function createGradientShader({ Skia, own }, { stops, matrix, start, end, radius }) {
  const colors = stops.map(({ color, opacity }) =>
    Float32Array.of(...Skia.Color(color).slice(0, 3), opacity),
  );
  const offsets = stops.map(({ offset }) => offset);
  const ramp = [colors, offsets, TileMode.Clamp, own(Skia.Matrix(matrix))];
  return radius === undefined
    ? Skia.Shader.MakeLinearGradient(start, end, ...ramp)
    : Skia.Shader.MakeTwoPointConicalGradient(start, 0, end, radius, ...ramp);
}

function createPaint(context, colorOrGradient, opacity = 1) {
  const { Skia, own } = context;
  const paint = own(Skia.Paint());
  if (typeof colorOrGradient === 'string') paint.setColor(Skia.Color(colorOrGradient));
  else paint.setShader(own(createGradientShader(context, colorOrGradient)));
  paint.setAlphaf(opacity);
  return paint;
}

export function createStrokePaint(context, shape) {
  const paint = createPaint(context, shape.stroke, shape.opacity);
  paint.setStyle(PaintStyle.Stroke);
  paint.setStrokeWidth(shape.strokeWidth);
  if (shape.strokeLinecap === 'round') paint.setStrokeCap(StrokeCap.Round);
  if (shape.strokeLinejoin === 'round') paint.setStrokeJoin(StrokeJoin.Round);
  if (shape.strokeDasharray) {
    paint.setPathEffect(context.own(context.Skia.PathEffect.MakeDash(shape.strokeDasharray, 0)));
  }
  return paint;
}

/**
 * Draws the vector artwork of a sticker, bubble or frame. A shape has the props of an SVG path, so
 * that the pickers draw the same data: `d`, and optionally `fill`, `fillRule`, `opacity`, `stroke`,
 * `strokeWidth`, `strokeLinecap`, `strokeLinejoin` and `strokeDasharray`. A sticker's shape may also
 * have a `matrix`, and a gradient in place of a color.
 */
export function drawShapes(canvas, shapes, context) {
  const { Skia, own } = context;
  for (const shape of shapes) {
    let path = own(Skia.Path.MakeFromSVGString(shape.d));
    if (shape.fillRule === 'evenodd') {
      path = own(own(Skia.PathBuilder.MakeFromPath(path)).setFillType(FillType.EvenOdd).build());
    }
    canvas.save();
    if (shape.matrix) canvas.concat(shape.matrix);
    if (shape.fill) canvas.drawPath(path, createPaint(context, shape.fill, shape.opacity));
    if (shape.stroke) canvas.drawPath(path, createStrokePaint(context, shape));
    canvas.restore();
  }
}
