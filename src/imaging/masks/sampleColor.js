import { readPixels } from '../images.js';
import { clamp } from '../sizes.js';

const SAMPLE_RADIUS = 2;

/** Returns the column and row of `point`, in fractions, within an image of `size`. */
export function toPixelIndices(point, { width, height }) {
  return {
    column: clamp(Math.floor(point.x * width), 0, width - 1),
    row: clamp(Math.floor(point.y * height), 0, height - 1),
  };
}

/** Reads the square of pixels within `radius` of `point`, as far as it is inside `image`. */
export function readPixelsAround(image, point, radius) {
  const { column, row } = toPixelIndices(point, { width: image.width(), height: image.height() });
  const x = Math.max(column - radius, 0);
  const y = Math.max(row - radius, 0);
  const width = Math.min(column + radius + 1, image.width()) - x;
  const height = Math.min(row + radius + 1, image.height()) - y;
  return { x, y, ...readPixels(image, { x, y, width, height }) };
}

/** Returns the mean `[r, g, b]` of the 5x5 pixels around `point`. */
export function sampleColor(image, point) {
  const { data, width, height } = readPixelsAround(image, point, SAMPLE_RADIUS);
  return [0, 1, 2].map((channel) => {
    let sum = 0;
    for (let offset = channel; offset < data.length; offset += 4) {
      sum += data[offset];
    }
    return Math.round(sum / (width * height));
  });
}
