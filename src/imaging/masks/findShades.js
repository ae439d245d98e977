import { getLabDistance, getMatchDistance, toLab } from './colorDistance.js';
import { floodFill } from './floodFill.js';
import { toPixelIndices } from './sampleColor.js';

export const SHADE_ANALYSIS_EDGE = 192;

const MAX_SHADE_COUNT = 7;
const MAX_BIN_COUNT = 300;
const BIN_SIZE = 4;
// A shade must add this fraction of the region, so that stray pixels do not get one.
const MIN_COVERAGE_GAIN = 0.002;

// Below this chroma a color has no reliable hue, and lightness separates objects instead.
const NEUTRAL_CHROMA = 10;
const MAX_NEUTRAL_LIGHTNESS_DIFFERENCE = 25;
const MIN_HUE_COSINE = Math.cos((20 * Math.PI) / 180);
const MIN_CHROMA_RATIO = 0.4;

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

/** Returns a histogram, most frequent first, of the shades that connect to `point`. */
function collectBins(pixels, point, tappedLab) {
  const isShade = createShadeTest(tappedLab);
  const binsByKey = new Map();
  const { column, row } = toPixelIndices(point, pixels);
  floodFill(pixels, row * pixels.width + column, (index) => {
    const rgb = [pixels.data[4 * index], pixels.data[4 * index + 1], pixels.data[4 * index + 2]];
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

function countPixels(bins) {
  return bins.reduce((total, bin) => total + bin.pixelCount, 0);
}

/**
 * Returns up to 7 colors that, with the tapped `rgb` and at `tolerance`, match as much as possible
 * of the object at `point`: the connected pixels of similar hue. This is greedy set cover.
 */
export function findShades(pixels, { point, rgb, tolerance }) {
  const tappedLab = toLab(rgb);
  const bins = collectBins(pixels, point, tappedLab);
  const getMatchedBins = (lab) =>
    bins.filter((bin) => getLabDistance(bin.lab, lab) <= getMatchDistance(tolerance));
  const candidates = bins.map((bin) => ({ rgb: bin.rgb, matchedBins: getMatchedBins(bin.lab) }));
  const coveredBins = new Set(getMatchedBins(tappedLab));

  const shades = [];
  while (shades.length < MAX_SHADE_COUNT) {
    const gains = candidates.map(({ matchedBins }) =>
      countPixels(matchedBins.filter((bin) => !coveredBins.has(bin))),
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
