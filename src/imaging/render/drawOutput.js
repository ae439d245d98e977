import { BlendMode, ClipOp } from '../skiaEnums.js';
import { filterSteps } from './steps.js';

/** Calls `draw()` with the canvas, which is in output pixels, transformed to source pixels. */
export function drawInSourceSpace(canvas, geometry, draw) {
  canvas.save();
  canvas.concat(geometry.matrix);
  draw();
  canvas.restore();
}

/** Composites what `draw()` draws as one group. */
export function drawGroup(canvas, context, { alpha = 1, blendMode = BlendMode.SrcOver }, draw) {
  const paint = context.own(context.Skia.Paint());
  paint.setAlphaf(alpha);
  paint.setBlendMode(blendMode);
  canvas.saveLayer(paint);
  draw();
  canvas.restore();
}

function drawShape(canvas, context, { tool, params }, geometry) {
  const saveCount = canvas.save();
  if (tool.kind === 'object') {
    canvas.concat(geometry.matrix);
  }
  tool.draw(canvas, params, { ...context, geometry });
  canvas.restoreToCount(saveCount);
}

function drawOverlayStep(canvas, context, step, { geometry, drawSelection }) {
  if (step.params.strength === 100 && !step.mask) {
    drawShape(canvas, context, step, geometry);
    return;
  }
  drawGroup(canvas, context, { alpha: step.params.strength / 100 }, () => {
    drawShape(canvas, context, step, geometry);
    if (step.mask) {
      drawGroup(canvas, context, { blendMode: BlendMode.DstIn }, () =>
        drawInSourceSpace(canvas, geometry, () => drawSelection(step)),
      );
    }
  });
}

/** Limits the canvas to `size`, and makes its coordinates output pixels. */
export function fitOutput(canvas, { Skia }, geometry, size) {
  canvas.clipRect(Skia.XYWHRect(0, 0, size.width, size.height), ClipOp.Intersect, false);
  canvas.scale(size.width / geometry.width, size.height / geometry.height);
}

/**
 * Draws the cropped photo, then frames, then text and stickers, on a canvas in output pixels.
 * `drawPhoto()` and `drawSelection(step)` draw in source pixels.
 */
export function drawOutput(canvas, context, { steps, geometry, drawPhoto, drawSelection }) {
  drawInSourceSpace(canvas, geometry, drawPhoto);
  for (const step of [...filterSteps(steps, 'frame'), ...filterSteps(steps, 'object')]) {
    drawOverlayStep(canvas, context, step, { geometry, drawSelection });
  }
}
