import { readPixels } from '../images.js';
import { findMainColors, MAIN_COLOR_ANALYSIS_EDGE } from '../masks/findMainColors.js';
import { findShades, SHADE_ANALYSIS_EDGE } from '../masks/findShades.js';
import { sampleColor } from '../masks/sampleColor.js';
import { findSelectionBounds } from '../masks/selectionBounds.js';
import { resolveSteps } from '../render/steps.js';
import { getLongEdge } from '../sizes.js';
import { findRedEye } from '../tools/repair/findRedEye.js';
import { beginBrushStroke } from './brushStroke.js';
import { getEarlierPixelSteps } from './framePlan.js';

const BOUNDS_ANALYSIS_EDGE = 256;

/**
 * The preview's functions that read or paint at a point. Each reads the colors that the mask of
 * operation `operationId` reads; without such an operation, the colors after all distortions.
 */
export function createMaskTools(session) {
  const { renderer, images, sourceSize } = session;

  function getGuideImage(edit, operationId, edge = session.workingEdge) {
    return images.getGuideImage(getEarlierPixelSteps(resolveSteps(edit), operationId), edge);
  }

  function readLayerPixels(edge, createLayer) {
    return renderer.withContext(session.workingEdge, (context) =>
      readPixels(context.renderLayer(createLayer(context), edge).image),
    );
  }

  function readImagePixels(image, edge) {
    return readLayerPixels(edge, (context) => context.toLayer(image));
  }

  function readSourcePixels(edge) {
    return readImagePixels(images.getGuideImage([], session.workingEdge), edge);
  }

  return {
    sampleColor: (edit, { point, operationId }) =>
      sampleColor(getGuideImage(edit, operationId), point),

    /** Returns the color at `point`, followed by the other shades of the object there. */
    pickShades(edit, { point, operationId, tolerance }) {
      const guideImage = getGuideImage(edit, operationId);
      const rgb = sampleColor(guideImage, point);
      const pixels = readImagePixels(guideImage, SHADE_ANALYSIS_EDGE);
      return [rgb, ...findShades(pixels, { point, rgb, tolerance })];
    },

    // A distortion only moves colors, so these two read the source.
    findMainColors: () => findMainColors(readSourcePixels(MAIN_COLOR_ANALYSIS_EDGE)),

    /** Like pickShades, for an entry of findMainColors. */
    pickMainColorShades: ({ rgb, point }, tolerance) => [
      rgb,
      ...findShades(readSourcePixels(SHADE_ANALYSIS_EDGE), { point, rgb, tolerance }),
    ],

    // A pupil can be a few pixels wide, so this reads the source's full resolution.
    findRedEye: (edit, { point, operationId }) =>
      findRedEye(getGuideImage(edit, operationId, getLongEdge(sourceSize)), point),

    /** `selection` is `{ mask, isMaskInverted }`. */
    getSelectionBounds(edit, selection) {
      const pixelSteps = getEarlierPixelSteps(resolveSteps(edit));
      return findSelectionBounds(
        readLayerPixels(BOUNDS_ANALYSIS_EDGE, (context) =>
          images.createLiveSelection(context, pixelSteps, selection),
        ),
      );
    },

    /** `options`: `mask`, `radius`, `softness` (0 to 1), `isEraser` and `shouldSnapToEdges`. */
    beginStroke: (edit, { operationId, ...options }) =>
      beginBrushStroke(session, {
        ...options,
        getGuideImage: () => getGuideImage(edit, operationId),
      }),

    /** Returns the PNG bytes of the bitmap that a stroke committed as `uri`. */
    encodeBrushBitmap: images.encodeBrushBitmap,
  };
}
