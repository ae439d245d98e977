import { decodeImage } from './images.js';
import { MAX_PHOTO_EDGE } from './limits.js';
import { createSelectionLayer } from './masks/selectionLayer.js';
import { getGeometry, toOutputLength } from './outputGeometry.js';
import { applyStep } from './render/applyStep.js';
import { drawOutput, fitOutput } from './render/drawOutput.js';
import { downsampleLayer } from './render/filters.js';
import { createRenderer } from './render/renderer.js';
import { filterSteps, groupIntoPasses, resolveSteps, toGuideSteps } from './render/steps.js';
import { getWorkingEdge } from './render/workingEdge.js';
import { getImageSize, getLongEdge, limitLongEdge } from './sizes.js';
import { FilterMode } from './skiaEnums.js';

async function readBrushBitmaps(steps, readBrushBitmap) {
  const uris = [...new Set(steps.map(({ mask }) => mask?.brushBitmapUri).filter(Boolean))];
  return new Map(await Promise.all(uris.map(async (uri) => [uri, await readBrushBitmap(uri)])));
}

/** Holds the photo and the guide between passes, and disposes each image that neither uses. */
function createWorkingImages(sourceImage) {
  const images = { photo: sourceImage, guide: sourceImage };
  function replaceImages(replacements) {
    const previousImages = new Set(Object.values(images));
    Object.assign(images, replacements);
    [sourceImage, images.photo, images.guide].forEach((image) => previousImages.delete(image));
    previousImages.forEach((image) => image.dispose());
  }
  return { images, replaceImages };
}

function isMaskedOverlay({ tool, mask }) {
  return Boolean(tool.draw && mask);
}

function createStepSelection(context, { images, brushBitmaps }, step) {
  const bytes = brushBitmaps.get(step.mask.brushBitmapUri);
  return createSelectionLayer(context, step, {
    guide: context.toLayer(images.guide, FilterMode.Nearest),
    brushImage: bytes && context.own(decodeImage(context.Skia, bytes)),
  });
}

function createPassLayer(context, job, image, pass) {
  return pass.reduce(
    (photo, step) => {
      const selection = step.mask && createStepSelection(context, job, step);
      return applyStep(context, photo, step, { selection });
    },
    context.toLayer(image, pass[0]?.tool.filterMode),
  );
}

function renderOutputImage(context, job, lastPass) {
  const { steps, geometry, size } = job;
  const layer = createPassLayer(context, job, job.images.photo, lastPass);
  const visibleEdge = Math.round(toOutputLength(geometry, 1) * size.width);
  const photo =
    visibleEdge < context.workingEdge ? downsampleLayer(context, layer, visibleEdge) : layer;
  const selections = new Map(
    steps.filter(isMaskedOverlay).map((step) => [step, createStepSelection(context, job, step)]),
  );
  return context.drawImage(size, (canvas) => {
    fitOutput(canvas, context, geometry, size);
    drawOutput(canvas, context, {
      steps,
      geometry,
      drawPhoto: () => context.drawLayer(canvas, photo),
      drawSelection: (step) => context.drawLayer(canvas, selections.get(step)),
    });
  });
}

/**
 * Applies `edit` to `sourceImage` and resolves to an image that the caller disposes. It awaits
 * `onPass(fraction)` before each pass. Memory use does not depend on the number of operations.
 */
export async function renderEdit(runtime, sourceImage, options) {
  const { edit, readBrushBitmap, maxEdge = MAX_PHOTO_EDGE, onPass } = options;
  const sourceSize = getImageSize(sourceImage);
  const steps = resolveSteps(edit);
  const geometry = getGeometry(edit, sourceSize);
  const size = limitLongEdge(geometry, maxEdge);
  const sourceEdge = getLongEdge(sourceSize);
  const workingEdge = getWorkingEdge(sourceSize, (sourceEdge * size.width) / geometry.width);
  const brushBitmaps = await readBrushBitmaps(steps, readBrushBitmap);
  if (steps.some(({ tool }) => tool.draw)) {
    await runtime.loadAssets();
  }

  const renderer = createRenderer(runtime, sourceSize);
  const { images, replaceImages } = createWorkingImages(sourceImage);
  const job = { steps, geometry, size, images, brushBitmaps };
  const renderImage = (createLayer) =>
    renderer.withContext(workingEdge, (context) => context.renderImage(createLayer(context)));
  const renderPass = (image, pass) =>
    pass.length > 0 ? renderImage((context) => createPassLayer(context, job, image, pass)) : image;

  try {
    if (workingEdge < sourceEdge) {
      const image = renderImage((context) =>
        downsampleLayer(context, context.toLayer(sourceImage), workingEdge),
      );
      replaceImages({ photo: image, guide: image });
    }
    const passes = groupIntoPasses(filterSteps(steps, 'pixel'));
    // The last pass is drawn straight into the output, unless a crop or a mask reads its result.
    const isResultRead = steps.some((step) => step.tool.kind === 'crop' || isMaskedOverlay(step));
    const lastPass = isResultRead ? [] : (passes.pop() ?? []);
    for (const [index, pass] of passes.entries()) {
      await onPass?.(index / (passes.length + 1));
      replaceImages({ photo: renderPass(images.photo, pass) });
      replaceImages({ guide: renderPass(images.guide, toGuideSteps(pass)) });
    }
    await onPass?.(passes.length / (passes.length + 1));
    return renderer.withContext(workingEdge, (context) =>
      renderOutputImage(context, job, lastPass),
    );
  } finally {
    replaceImages({ photo: sourceImage, guide: sourceImage });
    renderer.dispose();
  }
}
