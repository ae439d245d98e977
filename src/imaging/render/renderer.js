import { requireResult } from '../runtime.js';
import { withScope } from '../scope.js';
import { getImageSize, getLongEdge, limitLongEdge } from '../sizes.js';
import { BlendMode, ClipOp, FilterMode, MipmapMode, TileMode } from '../skiaEnums.js';
import { createSurfacePool } from './surfacePool.js';

// Each tile is submitted separately, so that no GPU command exceeds the driver's timeout.
const MAX_TILE_PIXELS = 2_000_000;

// Tools give their sizes in units: pixels of a photo with this long edge.
const REFERENCE_EDGE = 768;
// Lines and dots of a small photo would otherwise be thinner than a pixel.
const MIN_UNIT_PIXELS = 0.6;

function drawInTiles(Skia, surface, draw) {
  const canvas = surface.getCanvas();
  const tileHeight = Math.ceil(MAX_TILE_PIXELS / surface.width());
  canvas.clear(Skia.Color('transparent'));
  for (let top = 0; top < surface.height(); top += tileHeight) {
    const saveCount = canvas.save();
    try {
      canvas.clipRect(Skia.XYWHRect(0, top, surface.width(), tileHeight), ClipOp.Intersect, false);
      draw(canvas);
    } finally {
      canvas.restoreToCount(saveCount);
    }
    surface.flush();
  }
}

/**
 * The context that tools draw with. A layer is `{ shader }` in source pixel coordinates, whatever
 * its resolution; one that is backed by pixels also has `image` and `edge`, the image's long edge.
 */
function createContext({ runtime, surfacePool, sourceSize }, workingEdge, own) {
  const { Skia } = runtime;
  const longEdge = getLongEdge(sourceSize);

  const context = {
    Skia,
    own,
    sourceSize,
    longEdge,
    workingEdge,
    unit: Math.max(longEdge / REFERENCE_EDGE, MIN_UNIT_PIXELS),
    ...runtime.getAssets(),

    toPixels: ({ x, y }) => [x * sourceSize.width, y * sourceSize.height],

    /** Returns a layer that stretches `image` over the source. */
    toLayer(image, filterMode = FilterMode.Linear) {
      const size = getImageSize(image);
      const matrix = own(Skia.Matrix());
      matrix.scale(sourceSize.width / size.width, sourceSize.height / size.height);
      const { Clamp } = TileMode;
      const shader = image.makeShaderOptions(Clamp, Clamp, filterMode, MipmapMode.None, matrix);
      return { shader: own(shader), image, edge: getLongEdge(size) };
    },

    /** Returns a layer that runs `sksl`. `inputs` has its uniforms and child layers by name. */
    createLayer(sksl, inputs) {
      const { effect, uniformNames, childNames } = runtime.getProgram(sksl);
      const shader = effect.makeShaderWithChildren(
        uniformNames.flatMap((name) => inputs[name]),
        childNames.map((name) => inputs[name].shader),
      );
      return { shader: own(shader) };
    },

    /** Fills the clip of a canvas whose coordinates are source pixels. */
    drawLayer(canvas, layer, blendMode = BlendMode.Src) {
      const paint = own(Skia.Paint());
      paint.setAntiAlias(false);
      paint.setShader(layer.shader);
      paint.setBlendMode(blendMode);
      canvas.drawPaint(paint);
    },

    /** Returns what `draw(canvas)` drew as an image, which the caller disposes. */
    drawImage(size, draw) {
      const surface = surfacePool.getSurface(size);
      drawInTiles(Skia, surface, draw);
      return requireResult(surface.makeImageSnapshot(), 'take a snapshot');
    },

    /** Like `drawImage`, for an image of the whole source and a canvas in source pixels. */
    drawSourceImage(edge, draw) {
      const size = limitLongEdge(sourceSize, edge);
      return context.drawImage(size, (canvas) => {
        canvas.scale(size.width / sourceSize.width, size.height / sourceSize.height);
        draw(canvas);
      });
    },

    /** Evaluates `layer` into an image, which the caller disposes. */
    renderImage: (layer, edge = workingEdge) =>
      context.drawSourceImage(edge, (canvas) => context.drawLayer(canvas, layer)),

    /** Runs one pass: evaluates `layer` and returns a layer of the resulting pixels. */
    renderLayer: (layer, edge) => context.toLayer(own(context.renderImage(layer, edge))),
  };
  return context;
}

/** Owns the surfaces for one photo. */
export function createRenderer(runtime, sourceSize) {
  const surfacePool = createSurfacePool(runtime);
  return {
    /** Calls `callback(context)`, and then disposes the layers that it created. */
    withContext: (workingEdge, callback) =>
      withScope((own) =>
        callback(createContext({ runtime, surfacePool, sourceSize }, workingEdge, own)),
      ),
    dispose: surfacePool.dispose,
  };
}
