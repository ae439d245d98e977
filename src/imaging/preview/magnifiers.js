import { getGeometry, getOutputScale, toOutputPoint } from '../outputGeometry.js';
import { applyStep } from '../render/applyStep.js';
import { drawInSourceSpace } from '../render/drawOutput.js';
import { recordPicture } from '../render/recordPicture.js';
import { filterSteps, resolveSteps } from '../render/steps.js';
import { getLongEdge } from '../sizes.js';
import { ClipOp } from '../skiaEnums.js';
import { getEarlierPixelSteps } from './framePlan.js';

/** Records `layer` around `point`, rotated and flipped as the edit's crop shows it. */
function recordMagnifiedLayer(
  context,
  layer,
  { edit, point, width, height, sourcePixelsPerPoint },
) {
  const geometry = getGeometry(edit, context.sourceSize);
  const center = toOutputPoint(geometry, point);
  const scale = 1 / (sourcePixelsPerPoint * getOutputScale(geometry));
  return recordPicture(context, { width, height }, (canvas) => {
    canvas.clipRect(context.Skia.XYWHRect(0, 0, width, height), ClipOp.Intersect, false);
    canvas.translate(width / 2, height / 2);
    canvas.scale(scale, scale);
    canvas.translate(-center.x * geometry.width, -center.y * geometry.height);
    drawInSourceSpace(canvas, geometry, () => context.drawLayer(canvas, layer));
  });
}

/** The preview's enlarged views. Each returns an SkPicture, which the caller disposes. */
export function createMagnifiers(session) {
  const { renderer, images, sourceSize } = session;
  const sourceEdge = getLongEdge(sourceSize);

  return {
    /** A square of `size` points with the colors that picking reads, `span` of the long edge wide. */
    recordMagnifier: (edit, { point, operationId, size, span }) =>
      renderer.withContext(session.workingEdge, (context) => {
        const earlierSteps = getEarlierPixelSteps(resolveSteps(edit), operationId);
        const guide = context.toLayer(images.getGuideImage(earlierSteps, context.workingEdge));
        const sourcePixelsPerPoint = (span * sourceEdge) / size;
        const view = { edit, point, width: size, height: size, sourcePixelsPerPoint };
        return recordMagnifiedLayer(context, guide, view);
      }),

    /** The photo at source resolution after operation `operationId`, which runs only on the view. */
    recordDetail: (edit, { operationId, sourcePixelsPerPoint = 0.5, ...view }) =>
      renderer.withContext(sourceEdge, (context) => {
        const steps = resolveSteps(edit);
        const earlierSteps = getEarlierPixelSteps(steps, operationId);
        const step = filterSteps(steps, 'pixel').find(({ id }) => id === operationId);
        let photo = images.createPhotoLayer(context, earlierSteps, earlierSteps.length);
        if (step) {
          const selection = step.mask && images.createLiveSelection(context, earlierSteps, step);
          photo = applyStep(context, photo, step, { selection });
        }
        return recordMagnifiedLayer(context, photo, { ...view, edit, sourcePixelsPerPoint });
      }),
  };
}
