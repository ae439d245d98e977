import { copyToRaster, decodeImage, encodeImage } from '../images.js';
import { getGeometry, toOutputLength } from '../outputGeometry.js';
import { fitOutput } from '../render/drawOutput.js';
import { recordPicture } from '../render/recordPicture.js';
import { createRenderer } from '../render/renderer.js';
import { resolveSteps } from '../render/steps.js';
import { getWorkingEdge } from '../render/workingEdge.js';
import { getImageSize, limitLongEdge } from '../sizes.js';
import { drawPreview } from './drawPreview.js';
import { createEffectThumbnails } from './effectThumbnails.js';
import { createMagnifiers } from './magnifiers.js';
import { createMaskTools } from './maskTools.js';
import { createOverlayPictures } from './overlayPictures.js';
import { createPreviewImages } from './previewImages.js';

function recordFrame(session, edit, view) {
  const { renderer, images, overlays, sourceSize } = session;
  const { width, pixelRatio = 1, liveOperationId, selection } = view;
  const geometry = getGeometry(edit, sourceSize);
  const steps = view.isOriginal ? [] : resolveSteps(edit).map(overlays.toCachedStep);
  session.workingEdge = getWorkingEdge(
    sourceSize,
    toOutputLength(geometry, 1) * width * pixelRatio,
  );

  images.beginFrame();
  return renderer.withContext(session.workingEdge, (context) =>
    recordPicture(context, view, (canvas) => {
      fitOutput(canvas, context, geometry, view);
      drawPreview(canvas, context, { images, steps, geometry, liveOperationId, selection });
    }),
  );
}

function encodeJpeg({ renderer, images, sourceSize }, edit, maxEdge) {
  const geometry = getGeometry(edit, sourceSize);
  const size = limitLongEdge(geometry, maxEdge);
  const workingEdge = getWorkingEdge(sourceSize, toOutputLength(geometry, 1) * size.width);
  return renderer.withContext(workingEdge, (context) => {
    const texture = context.drawImage(size, (canvas) => {
      fitOutput(canvas, context, geometry, size);
      drawPreview(canvas, context, { images, steps: resolveSteps(edit), geometry });
    });
    return encodeImage(context.own(copyToRaster(context.own(texture))), 'jpeg');
  });
}

/**
 * Opens an imported photo for editing. Only `load` is asynchronous; the other functions treat a
 * brush bitmap that is not loaded as empty. docs/image-engine.md describes them.
 */
export async function openPreview(runtime, { photoBytes, readBrushBitmap }) {
  await runtime.loadAssets();
  const { Skia } = runtime;
  const sourceImage = decodeImage(Skia, photoBytes);
  const sourceSize = getImageSize(sourceImage);
  const renderer = createRenderer(runtime, sourceSize);
  const images = createPreviewImages({ Skia, renderer, sourceImage });
  // `workingEdge` follows the latest frame, so that picking reads the pixels that are on screen.
  const workingEdge = getWorkingEdge(sourceSize, 0);
  const overlays = createOverlayPictures();
  const session = { renderer, images, overlays, sourceSize, workingEdge };
  const thumbnails = createEffectThumbnails(runtime, session);

  function getMissingUris(edit, extraMasks = []) {
    const masks = [...resolveSteps(edit).map(({ mask }) => mask), ...extraMasks];
    const uris = new Set(masks.map((mask) => mask?.brushBitmapUri));
    return [...uris].filter((uri) => uri && !images.hasBrushBitmap(uri));
  }

  return {
    sourceSize,
    isLoaded: (edit, extraMasks) => getMissingUris(edit, extraMasks).length === 0,
    async load(edit, extraMasks) {
      for (const uri of getMissingUris(edit, extraMasks)) {
        images.addBrushBitmap(uri, await readBrushBitmap(uri));
      }
    },
    record: (edit, view) => recordFrame(session, edit, view),
    encodeJpeg: (edit, maxEdge) => encodeJpeg(session, edit, maxEdge),
    renderEffectThumbnail: thumbnails.renderThumbnail,
    ...createMagnifiers(session),
    ...createMaskTools(session),
    dispose() {
      [thumbnails, overlays, images, renderer, sourceImage].forEach((resource) =>
        resource.dispose(),
      );
    },
  };
}
