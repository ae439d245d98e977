import { solve } from 'ml-matrix';

const KERNEL_RADIUS = 7;

// Taps with x² + y² up to this value: a disc of 161.
const MAX_SQUARED_DISTANCE = 50;
const FREQUENCY_COUNT = 20;

// The kernel has the symmetry of a square, so one weight serves (±x, ±y) and (±y, ±x).
const TAP_GROUPS = [];
for (let x = 1; x <= KERNEL_RADIUS; x++) {
  for (let y = 0; y <= x && x * x + y * y <= MAX_SQUARED_DISTANCE; y++) {
    TAP_GROUPS.push({ x, y, tapCount: y === 0 || y === x ? 4 : 8 });
  }
}

// Each group's weight is taken from the center tap, which keeps the kernel's sum at 1.
function getGroupResponse({ x, y, tapCount }, u, v) {
  const mean = (Math.cos(u * x) * Math.cos(v * y) + Math.cos(u * y) * Math.cos(v * x)) / 2;
  return tapCount * (mean - 1);
}

// By the same symmetry one octant of frequencies is enough; its diagonal counts half.
function listFrequencies() {
  const frequencies = [];
  for (let uIndex = 0; uIndex < FREQUENCY_COUNT; uIndex++) {
    for (let vIndex = 0; vIndex <= uIndex; vIndex++) {
      const [u, v] = [uIndex, vIndex].map((index) => (Math.PI * (index + 0.5)) / FREQUENCY_COUNT);
      frequencies.push({ u, v, share: uIndex === vIndex ? 0.5 : 1 });
    }
  }
  return frequencies;
}

// Fits the kernel's response to the Wiener filter, for an image spectrum of 1/f². Weighting each
// frequency by its power in the blurred photo minimizes the expected error.
function solveGroupWeights(blurSigma, regularization) {
  const equations = listFrequencies().map(({ u, v, share }) => {
    const spectrum = 1 / (u * u + v * v);
    const blurResponse = Math.exp(-0.5 * blurSigma ** 2 * (u * u + v * v));
    const observedPower = spectrum * blurResponse ** 2 + regularization;
    const wienerResponse = (spectrum * blurResponse) / observedPower;
    const weight = Math.sqrt(share * observedPower);
    return {
      coefficients: TAP_GROUPS.map((group) => weight * getGroupResponse(group, u, v)),
      target: [weight * (wienerResponse - 1)],
    };
  });
  return solve(
    equations.map(({ coefficients }) => coefficients),
    equations.map(({ target }) => target),
  ).getColumn(0);
}

/**
 * Returns the Wiener deconvolution kernel for a Gaussian blur of `blurSigma` pixels, as one
 * quadrant: the weight of the tap at (x, y) is `quadrant[|y|][|x|]`.
 */
export function computeWienerKernel(blurSigma, regularization) {
  const size = KERNEL_RADIUS + 1;
  const quadrant = Array.from({ length: size }, () => new Array(size).fill(0));
  quadrant[0][0] = 1;
  solveGroupWeights(blurSigma, regularization).forEach((weight, index) => {
    const { x, y, tapCount } = TAP_GROUPS[index];
    quadrant[y][x] = weight;
    quadrant[x][y] = weight;
    quadrant[0][0] -= tapCount * weight;
  });
  return quadrant;
}

/** Returns the quadrant of the equivalent kernel for an image that is reduced by `scale`. */
export function scaleKernel(quadrant, scale) {
  const size = Math.ceil(KERNEL_RADIUS * scale) + 1;
  // Linear interpolation; a tap and its mirror image both contribute to offset 0.
  const getShare = (from, to) =>
    Math.max(0, 1 - Math.abs(from * scale - to)) * (to === 0 && from > 0 ? 2 : 1);
  const scaleRowsAndTranspose = (rows) =>
    Array.from({ length: size }, (_, to) =>
      rows.map((row) => row.reduce((sum, weight, from) => sum + weight * getShare(from, to), 0)),
    );
  return scaleRowsAndTranspose(scaleRowsAndTranspose(quadrant));
}
