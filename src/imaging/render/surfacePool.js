// Surfaces larger than this are not pooled together: only the most recent one is retained.
const MAX_POOLED_PIXELS = 6_000_000;
const MAX_SURFACE_COUNT = 8;

/** Reuses surfaces by size. A surface is valid until the next call of `getSurface`. */
export function createSurfacePool(runtime) {
  // Least recently used first.
  let surfaces = [];

  function countPixels() {
    return surfaces.reduce((total, surface) => total + surface.width() * surface.height(), 0);
  }

  function createSurface(width, height) {
    while (
      surfaces.length >= MAX_SURFACE_COUNT ||
      (surfaces.length > 0 && countPixels() + width * height > MAX_POOLED_PIXELS)
    ) {
      surfaces.shift().dispose();
    }
    return runtime.createSurface(width, height);
  }

  return {
    getSurface({ width, height }) {
      const surface =
        surfaces.find((pooled) => pooled.width() === width && pooled.height() === height) ??
        createSurface(width, height);
      surfaces = [...surfaces.filter((pooled) => pooled !== surface), surface];
      return surface;
    },
    dispose() {
      surfaces.splice(0).forEach((surface) => surface.dispose());
    },
  };
}
