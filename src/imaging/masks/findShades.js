import { getLabDistance, getMatchDistance, toLab } from './colorDistance.js';
import { floodFill } from './floodFill.js';
import { toPixelIndices } from './sampleColor.js';

export const SHADE_ANALYSIS_EDGE = 192;

const MAX_SHADE_COUNT = 7;
const MAX_BIN_COUNT = 300;
const BIN_SIZE = 4;
// A shade must add this fraction of the region, so that outlier pixels do not get one.
const MIN_COVERAGE_GAIN = 0.001;
// A bin counts as matched within this fraction of the distance, so that all of its pixels match.
const MATCH_MARGIN = 0.85;
// Every pixel outside the object that a shade matches counts against it. One in this many is read.
const BACKGROUND_STRIDE = 61;

// Below this chroma a color has no reliable hue, and lightness separates objects instead.
const NEUTRAL_CHROMA = 10;
const MAX_NEUTRAL_LIGHTNESS_DIFFERENCE = 25;
const MIN_HUE_COSINE = Math.cos((22 * Math.PI) / 180);
const MIN_CHROMA_RATIO = 0.25;

function createShadeTest([tappedLightness, tappedA, tappedB]) {
  const tappedChroma = Math.hypot(tappedA, tappedB);
  if (tappedChroma < NEUTRAL_CHROMA) {
    return (lab) =>
      Math.hypot(lab[1] - tappedA, lab[2] - tappedB) < NEUTRAL_CHROMA &&
      Math.abs(lab[0] - tappedLightness) < MAX_NEUTRAL_LIGHTNESS_DIFFERENCE;
  }
  return (lab) => {
    const chroma = Math.hypot(lab[1], lab[2]);
    const hueCosine = (lab[1] * tappedA + lab[2] * tappedB) / (chroma * tappedChroma);
    return chroma >= MIN_CHROMA_RATIO * tappedChroma && hueCosine >= MIN_HUE_COSINE;
  };
}

function getRgb({ data }, index) {
  return [data[4 * index], data[4 * index + 1], data[4 * index + 2]];
}

function sampleBackground(pixels, isShade) {
  const count = Math.floor((pixels.width * pixels.height) / BACKGROUND_STRIDE);
  return Array.from({ length: count }, (_, index) =>
    toLab(getRgb(pixels, index * BACKGROUND_STRIDE)),
  )
    .filter((lab) => !isShade(lab))
    .map((lab) => ({ lab, pixelCount: BACKGROUND_STRIDE }));
}

/** Returns a histogram, most frequent first, of the shades that connect to `point`. */
function collectBins(pixels, point, isShade) {
  const binsByKey = new Map();
  const { column, row } = toPixelIndices(point, pixels);
  floodFill(pixels, row * pixels.width + column, (index) => {
    const rgb = getRgb(pixels, index);
    const lab = toLab(rgb);
    if (!isShade(lab)) {
      return false;
    }
    const key = lab.reduce((hash, value) => hash * 256 + Math.round(value / BIN_SIZE), 0);
    if (!binsByKey.has(key)) {
      binsByKey.set(key, { rgb, lab, pixelCount: 0 });
    }
    binsByKey.get(key).pixelCount++;
    return true;
  });
  return [...binsByKey.values()]
    .sort((first, second) => second.pixelCount - first.pixelCount)
    .slice(0, MAX_BIN_COUNT);
}

function filterNearBins(bins, lab, distance) {
  return bins.filter((bin) => getLabDistance(bin.lab, lab) <= distance);
}

function countPixels(bins) {
  return bins.reduce((total, bin) => total + bin.pixelCount, 0);
}

/**
 * Returns up to 7 colors that, with the tapped `rgb` and at `tolerance`, match as much as possible
 * of the object at `point`: the connected pixels of similar hue. This is greedy set cover.
 */
export function findShades(pixels, { point, rgb, tolerance }) {
  const tappedLab = toLab(rgb);
  const isShade = createShadeTest(tappedLab);
  const bins = collectBins(pixels, point, isShade);
  const background = sampleBackground(pixels, isShade);
  const distance = getMatchDistance(tolerance);
  const candidates = bins.map((bin) => ({
    rgb: bin.rgb,
    matchedBins: filterNearBins(bins, bin.lab, MATCH_MARGIN * distance),
    spillCount: countPixels(filterNearBins(background, bin.lab, distance)),
  }));
  const coveredBins = new Set(filterNearBins(bins, tappedLab, MATCH_MARGIN * distance));

  const shades = [];
  while (shades.length < MAX_SHADE_COUNT) {
    const gains = candidates.map(
      ({ matchedBins, spillCount }) =>
        countPixels(matchedBins.filter((bin) => !coveredBins.has(bin))) - spillCount,
    );
    const bestGain = Math.max(0, ...gains);
    if (bestGain <= MIN_COVERAGE_GAIN * countPixels(bins)) {
      break;
    }
    const best = candidates[gains.indexOf(bestGain)];
    best.matchedBins.forEach((bin) => coveredBins.add(bin));
    shades.push(best.rgb);
  }
  return shades;
}
