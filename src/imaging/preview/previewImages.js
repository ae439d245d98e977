import { copyToRaster, decodeImage, encodeImage } from '../images.js';
import { createSelectionLayer } from '../masks/selectionLayer.js';
import { applyStep } from '../render/applyStep.js';
import { downsampleLayer } from '../render/filters.js';
import { groupIntoPasses, toGuideSteps } from '../render/steps.js';
import { getImageSize, getLongEdge } from '../sizes.js';
import { getPreparationKey, getSelectionKey, getStepsKey } from './cacheKeys.js';
import { createImageCache } from './imageCache.js';

/**
 * Renders and caches what a preview frame is made of: the result of the earlier steps, selections,
 * and prepared layers. The images are raster, because the UI thread has its own GPU context.
 */
export function createPreviewImages({ Skia, renderer, sourceImage }) {
  const cache = createImageCache();
  // `{ createImage(), dispose?() }` by URI. Only the brush bitmaps in use exist as images.
  const brushSources = new Map();
  const skippedUris = new Set();
  const sourceEdge = getLongEdge(getImageSize(sourceImage));

  function getRenderedImage(key, edge, createLayer) {
    return cache.getImage(key, () =>
      renderer.withContext(edge, (context) => {
        const layer = createLayer(context);
        return copyToRaster(layer.image ?? context.own(context.renderImage(layer)));
      }),
    );
  }

  /** The photo after `pixelSteps`. */
  function getPhotoImage(pixelSteps, edge) {
    if (pixelSteps.length === 0 && edge === sourceEdge) {
      return sourceImage;
    }
    return getRenderedImage(getStepsKey(pixelSteps, edge), edge, (context) => {
      if (pixelSteps.length === 0) {
        return downsampleLayer(context, context.toLayer(sourceImage), edge);
      }
      const isPreviousCached = cache.hasImage(getStepsKey(pixelSteps.slice(0, -1), edge));
      const stepCount = isPreviousCached ? 1 : groupIntoPasses(pixelSteps).at(-1).length;
      // A tool's own image can be small or need another filter, so the shader is always rendered.
      const { shader } = createPhotoLayer(context, pixelSteps, pixelSteps.length - stepCount);
      return { shader };
    });
  }

  /** The colors that a mask reads after `pixelSteps`. */
  function getGuideImage(pixelSteps, edge) {
    return getPhotoImage(toGuideSteps(pixelSteps), edge);
  }

  function getBrushImage(uri) {
    if (!brushSources.has(uri)) {
      skippedUris.add(uri);
      return null;
    }
    return cache.getImage(`brush:${uri}`, brushSources.get(uri).createImage);
  }

  function setBrushSource(uri, source) {
    brushSources.get(uri)?.dispose?.();
    brushSources.set(uri, source);
    // Cached images that were drawn without this bitmap are wrong.
    if (skippedUris.delete(uri)) {
      cache.clear();
    }
  }

  function addBrushBitmap(uri, bytes) {
    setBrushSource(uri, { createImage: () => decodeImage(Skia, bytes) });
  }

  function encodeBrushBitmap(uri) {
    const bytes = encodeImage(getBrushImage(uri), 'png');
    addBrushBitmap(uri, bytes);
    return bytes;
  }

  /** Evaluates the selection when it is drawn, for a mask that changes from frame to frame. */
  function createLiveSelection(context, earlierSteps, step) {
    const hasColors = step.mask.colors.length > 0;
    return createSelectionLayer(context, step, {
      guide: hasColors && context.toLayer(getGuideImage(earlierSteps, context.workingEdge)),
      brushImage: getBrushImage(step.mask.brushBitmapUri),
    });
  }

  function getCachedSelection(context, earlierSteps, step) {
    const edge = context.workingEdge;
    const key = `selection:${getStepsKey(toGuideSteps(earlierSteps), edge)}${getSelectionKey(step)}`;
    return context.toLayer(
      getRenderedImage(key, edge, (inner) => createLiveSelection(inner, earlierSteps, step)),
    );
  }

  function getCachedPreparation(context, earlierSteps, step) {
    const edge = context.workingEdge;
    const key = `prepared:${getStepsKey(earlierSteps, edge)}${getPreparationKey(step)}`;
    return context.toLayer(
      getRenderedImage(key, edge, (inner) => {
        const photo = inner.toLayer(getPhotoImage(earlierSteps, edge), step.tool.filterMode);
        return step.tool.prepare(inner, photo, step.params);
      }),
    );
  }

  /**
   * One layer for the photo after `pixelSteps`: the steps before `firstLiveIndex` are a cached
   * image, and the rest are shaders on top of it.
   */
  function createPhotoLayer(context, pixelSteps, firstLiveIndex) {
    const cachedImage = getPhotoImage(pixelSteps.slice(0, firstLiveIndex), context.workingEdge);
    let photo = context.toLayer(cachedImage);
    for (let index = firstLiveIndex; index < pixelSteps.length; index++) {
      const step = pixelSteps[index];
      const earlierSteps = pixelSteps.slice(0, index);
      const getSelection = step.isSelectionCached ? getCachedSelection : createLiveSelection;
      photo = applyStep(context, photo, step, {
        selection: step.mask && getSelection(context, earlierSteps, step),
        prepared: step.tool.prepare && getCachedPreparation(context, earlierSteps, step),
      });
    }
    return photo;
  }

  return {
    beginFrame: cache.beginFrame,
    getGuideImage,
    getBrushImage,
    setBrushSource,
    addBrushBitmap,
    encodeBrushBitmap,
    hasBrushBitmap: (uri) => brushSources.has(uri),
    createLiveSelection,
    createPhotoLayer,
    dispose() {
      cache.clear();
      brushSources.forEach((source) => source.dispose?.());
    },
  };
}
