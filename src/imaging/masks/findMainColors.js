import { floodFill } from './floodFill.js';
import { getColorName } from './getColorName.js';

export const MAIN_COLOR_ANALYSIS_EDGE = 64;

const MIN_AREA_FRACTION = 0.005;
const NEUTRAL_NAMES = ['Black', 'Gray', 'White', 'Brown', 'Beige'];

/** Returns a map from each color name to the pixel indices of its largest connected region. */
function findLargestRegions(rgbs, size) {
  const names = rgbs.map(getColorName);
  const unvisitedIndices = new Set(names.keys());
  const regionsByName = new Map();
  names.forEach((name, startIndex) => {
    if (!unvisitedIndices.has(startIndex)) return;
    const region = floodFill(size, startIndex, (index) => names[index] === name);
    region.forEach((index) => unvisitedIndices.delete(index));
    if (region.length > (regionsByName.get(name)?.length ?? 0)) regionsByName.set(name, region);
  });
  return regionsByName;
}

/** Returns the pixel index of `region` whose color is nearest to the region's mean. */
function findRepresentativeIndex(rgbs, region) {
  const meanRgb = [0, 1, 2].map(
    (channel) => region.reduce((sum, index) => sum + rgbs[index][channel], 0) / region.length,
  );
  const distances = region.map((index) =>
    Math.hypot(...rgbs[index].map((value, channel) => value - meanRgb[channel])),
  );
  return region[distances.indexOf(Math.min(...distances))];
}

function toPoint(index, { width, height }) {
  return { x: ((index % width) + 0.5) / width, y: (Math.floor(index / width) + 0.5) / height };
}

/**
 * Returns `{ name, rgb, point }` for each color name that has a region of visible size. Vivid colors
 * precede neutral ones, and larger regions precede smaller ones.
 */
export function findMainColors({ data, ...size }) {
  const rgbs = Array.from({ length: size.width * size.height }, (_, index) => [
    ...data.subarray(4 * index, 4 * index + 3),
  ]);
  return [...findLargestRegions(rgbs, size)]
    .map(([name, region]) => ({ name, region, isNeutral: NEUTRAL_NAMES.includes(name) }))
    .filter(({ region }) => region.length >= MIN_AREA_FRACTION * rgbs.length)
    .sort(
      (first, second) =>
        first.isNeutral - second.isNeutral || second.region.length - first.region.length,
    )
    .map(({ name, region }) => {
      const index = findRepresentativeIndex(rgbs, region);
      return { name, rgb: rgbs[index], point: toPoint(index, size) };
    });
}
