import { isSelectionInverted } from '../masks/selectionLayer.js';
import { drawGroup, drawInSourceSpace, drawOutput } from '../render/drawOutput.js';
import { filterSteps } from '../render/steps.js';
import { BlendMode } from '../skiaEnums.js';
import { getEarlierPixelSteps, omitLaterDistortions, planLiveSteps } from './framePlan.js';

const OVERLAY_ALPHA = 0.64;
// In stripes per long edge of the source.
const OVERLAY_STRIPE_COUNT = 44;

// Red with thin light stripes, which keep the overlay visible on a red subject.
const OVERLAY_SKSL = `
uniform float stripePeriod;

half4 main(float2 position) {
  float stripeDistance = abs(fract((position.x + position.y) / stripePeriod) - 0.5);
  float stripe = 1.0 - smoothstep(0.04, 0.16, stripeDistance);
  return half4(mix(float3(1.0, 0.1, 0.2), float3(1.0, 0.72, 0.75), stripe), 1);
}`;

/** Draws the selection as alpha, with the stroke in progress added to it or erased from it. */
function drawCoverage(canvas, context, { images, earlierSteps, step, stroke }) {
  context.drawLayer(canvas, images.createLiveSelection(context, earlierSteps, step));
  if (!stroke) {
    return;
  }
  const isAdding = stroke.isEraser === isSelectionInverted(step);
  if (isAdding) {
    stroke.draw(canvas);
  } else {
    drawGroup(canvas, context, { blendMode: BlendMode.DstOut }, () => stroke.draw(canvas));
  }
}

// A stroke is not in the brush bitmap yet, so the blend is composited instead of being a shader.
function drawPaintedStep(canvas, context, { images, earlierSteps, step, stroke }) {
  const createLayer = (steps) => images.createPhotoLayer(context, steps, earlierSteps.length);
  context.drawLayer(canvas, createLayer(earlierSteps));
  drawGroup(canvas, context, {}, () => {
    drawCoverage(canvas, context, { images, earlierSteps, step, stroke });
    const effect = createLayer([...earlierSteps, { ...step, mask: null }]);
    context.drawLayer(canvas, effect, BlendMode.SrcIn);
  });
}

function drawMaskOverlay(canvas, context, coverage) {
  drawGroup(canvas, context, { alpha: OVERLAY_ALPHA }, () => {
    drawCoverage(canvas, context, coverage);
    const stripePeriod = context.longEdge / OVERLAY_STRIPE_COUNT;
    context.drawLayer(canvas, context.createLayer(OVERLAY_SKSL, { stripePeriod }), BlendMode.SrcIn);
  });
}

/** Draws one frame of the preview on a canvas whose coordinates are output pixels. */
export function drawPreview(canvas, context, frame) {
  const { images, geometry, liveOperationId, selection } = frame;
  const isEdited = (step) => step.id === selection?.operationId;
  const steps = omitLaterDistortions(frame.steps, selection?.operationId).map((step) =>
    isEdited(step) ? { ...step, mask: selection.mask } : step,
  );
  const pixelSteps = filterSteps(steps, 'pixel');
  const earlierSteps = getEarlierPixelSteps(steps, selection?.operationId);
  const stroke = selection?.stroke;

  function drawPhoto() {
    const paintedStep = stroke && pixelSteps.find(isEdited);
    if (paintedStep) {
      drawPaintedStep(canvas, context, { images, earlierSteps, step: paintedStep, stroke });
      return;
    }
    const { cachedSteps, liveSteps } = planLiveSteps(steps, liveOperationId);
    const drawnSteps = [
      ...cachedSteps,
      ...liveSteps.map((step) => ({ ...step, isSelectionCached: !isEdited(step) })),
    ];
    context.drawLayer(canvas, images.createPhotoLayer(context, drawnSteps, cachedSteps.length));
  }

  function drawSelection(step) {
    const coverage = { images, earlierSteps: pixelSteps, step, stroke: isEdited(step) && stroke };
    drawCoverage(canvas, context, coverage);
  }

  drawOutput(canvas, context, { steps, geometry, drawPhoto, drawSelection });
  if (selection?.isOverlayVisible) {
    const step = { mask: selection.mask };
    drawInSourceSpace(canvas, geometry, () =>
      drawMaskOverlay(canvas, context, { images, earlierSteps, step, stroke }),
    );
  }
}
