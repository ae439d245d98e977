import { copyToRaster, encodeDataUri } from '../images.js';
import { applyStep } from '../render/applyStep.js';
import { downsampleLayer } from '../render/filters.js';
import { createRenderer } from '../render/renderer.js';
import { resolveSteps } from '../render/steps.js';

const EDGE = 192;
const SIZE = { width: EDGE, height: EDGE };

function renderCenterSquare({ renderer, images, sourceSize, workingEdge }) {
  const scale = EDGE / Math.min(sourceSize.width, sourceSize.height);
  return renderer.withContext(workingEdge, (context) => {
    const photo = images.createPhotoLayer(context, [], 0);
    const reduced = downsampleLayer(context, photo, context.longEdge * scale);
    const texture = context.drawImage(SIZE, (canvas) => {
      canvas.translate(EDGE / 2, EDGE / 2);
      canvas.scale(scale, scale);
      canvas.translate(-sourceSize.width / 2, -sourceSize.height / 2);
      context.drawLayer(canvas, reduced);
    });
    return copyToRaster(context.own(texture));
  });
}

/** Applies effects to a small square from the center of the photo, as if it were a photo itself. */
export function createEffectThumbnails(runtime, session) {
  const renderer = createRenderer(runtime, SIZE);
  let squareImage = null;

  return {
    /** Returns a JPEG data URI for `{ tool, params }`. */
    renderThumbnail(operation) {
      squareImage ??= renderCenterSquare(session);
      const [step] = resolveSteps({ operations: [operation], masks: [] });
      return renderer.withContext(EDGE, (context) => {
        const { image } = context.renderLayer(
          applyStep(context, context.toLayer(squareImage), step),
        );
        return encodeDataUri(context.own(copyToRaster(image)));
      });
    },
    dispose() {
      squareImage?.dispose();
      renderer.dispose();
    },
  };
}
