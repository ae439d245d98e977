import { floodFill } from '../../masks/floodFill.js';
import { readPixelsAround } from '../../masks/sampleColor.js';
import { getImageSize, getLongEdge } from '../../sizes.js';

// Fractions of the long edge: how far a tap may miss, and how far the pupil is followed.
const SNAP_RADIUS = 0.025;
const WINDOW_RADIUS = 0.07;

const MIN_REDNESS = 0.12;
const GROWTH_THRESHOLD = 0.3;
// The correction fades out over the outer fifth of its radius.
const RADIUS_MARGIN = 1.3;

// The square separates a lit pupil (0.25 and more) from skin (under 0.1).
function getRedness({ data }, index) {
  const red = data[4 * index];
  const excess = Math.max(0, red - Math.max(data[4 * index + 1], data[4 * index + 2]));
  return (excess / (red + 40)) ** 2;
}

function findReddestIndex(pixels, tap, snapRadius) {
  let best = { index: -1, score: 0 };
  const lastRow = Math.min(pixels.height - 1, tap.y + snapRadius);
  const lastColumn = Math.min(pixels.width - 1, tap.x + snapRadius);
  for (let row = Math.max(0, tap.y - snapRadius); row <= lastRow; row++) {
    for (let column = Math.max(0, tap.x - snapRadius); column <= lastColumn; column++) {
      const index = row * pixels.width + column;
      const redness = getRedness(pixels, index);
      // Nearer pixels score higher, so that a tap on one eye does not snap to the other.
      const score = redness * (1 - Math.hypot(column - tap.x, row - tap.y) / (1.5 * snapRadius));
      if (redness >= MIN_REDNESS && score > best.score) {
        best = { index, score };
      }
    }
  }
  return best.index;
}

function getExtent(values) {
  const minimum = values.reduce((first, second) => Math.min(first, second));
  const maximum = values.reduce((first, second) => Math.max(first, second)) + 1;
  return { center: (minimum + maximum) / 2, radius: (maximum - minimum) / 2 };
}

/** Returns the red pupil near `point` as an entry of the redEye tool's `eyes`, or null. */
export function findRedEye(image, point) {
  const size = getImageSize(image);
  const longEdge = getLongEdge(size);
  const pixels = readPixelsAround(image, point, Math.ceil(WINDOW_RADIUS * longEdge));
  const tap = {
    x: Math.floor(point.x * size.width) - pixels.x,
    y: Math.floor(point.y * size.height) - pixels.y,
  };
  const startIndex = findReddestIndex(pixels, tap, Math.ceil(SNAP_RADIUS * longEdge));
  if (startIndex < 0) {
    return null;
  }
  const minRedness = GROWTH_THRESHOLD * getRedness(pixels, startIndex);
  const region = floodFill(pixels, startIndex, (index) => getRedness(pixels, index) >= minRedness);
  const columns = getExtent(region.map((index) => index % pixels.width));
  const rows = getExtent(region.map((index) => Math.floor(index / pixels.width)));
  return {
    x: (pixels.x + columns.center) / size.width,
    y: (pixels.y + rows.center) / size.height,
    radius: (RADIUS_MARGIN * Math.max(columns.radius, rows.radius) + 1) / longEdge,
  };
}
