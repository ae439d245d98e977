import { copyToRaster } from '../images.js';
import { MAX_BRUSH_BITMAP_EDGE } from '../limits.js';
import { drawStamp } from '../masks/brushStamp.js';
import { sampleColor } from '../masks/sampleColor.js';
import { recordPicture } from '../render/recordPicture.js';
import { getLongEdge } from '../sizes.js';

// The distance between stamps, as a fraction of the brush's radius.
const STAMP_SPACING = 0.25;
const MAX_PICTURE_COUNT = 32;

/** Returns evenly spaced points after `start` on the way to `end`; `spacing` is in source pixels. */
function getStampPoints(start, end, spacing, sourceSize) {
  const deltaX = end.x - start.x;
  const deltaY = end.y - start.y;
  const stepCount = Math.hypot(deltaX * sourceSize.width, deltaY * sourceSize.height) / spacing;
  return Array.from({ length: Math.floor(stepCount) }, (_, index) => ({
    x: start.x + (deltaX * (index + 1)) / stepCount,
    y: start.y + (deltaY * (index + 1)) / stepCount,
  }));
}

/**
 * Starts a stroke on `mask`. Each move records only its new stamps; the brush bitmap is not touched
 * until `commit`. `getGuideImage()` returns the colors that "Snap to edges" compares.
 */
export function beginBrushStroke(session, { mask, getGuideImage, ...brush }) {
  const { renderer, images, sourceSize } = session;
  const spacing = Math.max(0.5, STAMP_SPACING * brush.radius * getLongEdge(sourceSize));
  const withContext = (callback) => renderer.withContext(MAX_BRUSH_BITMAP_EDGE, callback);
  const pictures = [];
  let lastStampPoint = null;

  function draw(canvas) {
    pictures.forEach((picture) => canvas.drawPicture(picture));
  }

  function disposePictures() {
    pictures.splice(0).forEach((picture) => picture.dispose());
  }

  function recordStamps(context, points) {
    const guideImage = brush.shouldSnapToEdges ? getGuideImage() : null;
    const guide = guideImage && context.toLayer(guideImage);
    return recordPicture(context, sourceSize, (canvas) => {
      // Merging bounds the number of calls that one frame makes, however long the stroke is.
      if (pictures.length >= MAX_PICTURE_COUNT) {
        draw(canvas);
        disposePictures();
      }
      for (const point of points) {
        const snap = guide && { guide, rgb: sampleColor(guideImage, point) };
        drawStamp(canvas, context, { point, brush, snap });
      }
    });
  }

  function renderBitmap(context) {
    const previousImage = images.getBrushImage(mask.brushBitmapUri);
    const texture = context.drawSourceImage(MAX_BRUSH_BITMAP_EDGE, (canvas) => {
      canvas.drawColor(context.Skia.Color('black'));
      if (previousImage) {
        context.drawLayer(canvas, context.toLayer(previousImage));
      }
      draw(canvas);
    });
    return copyToRaster(context.own(texture));
  }

  return {
    isEraser: Boolean(brush.isEraser),
    draw,

    extend(point) {
      const points = lastStampPoint
        ? getStampPoints(lastStampPoint, point, spacing, sourceSize)
        : [point];
      if (points.length > 0) {
        lastStampPoint = points.at(-1);
        pictures.push(withContext((context) => recordStamps(context, points)));
      }
    },

    /** Renders the brush bitmap `uri`. The stamps are retained until that bitmap is encoded. */
    commit(uri) {
      const createImage = () => withContext(renderBitmap);
      images.setBrushSource(uri, { createImage, dispose: disposePictures });
      images.getBrushImage(uri);
    },

    cancel: disposePictures,
  };
}
