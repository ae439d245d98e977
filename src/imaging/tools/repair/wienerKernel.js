import { solve } from 'ml-matrix';

export const KERNEL_RADIUS = 7;

// Taps with x² + y² up to this value: a disc of 161.
const MAX_SQUARED_DISTANCE = 50;
const REGULARIZATION = 0.01;
const FREQUENCY_COUNT = 24;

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

// Minimizes the expected error: the sum over frequencies of S·(KH − 1)² + λ·K², for the kernel's
// response K, the blur's response H and an image spectrum S of 1/f².
function solveGroupWeights(blurSigma) {
  const normalMatrix = TAP_GROUPS.map(() => TAP_GROUPS.map(() => 0));
  const rightSide = TAP_GROUPS.map(() => [0]);
  for (let uIndex = 0; uIndex < FREQUENCY_COUNT; uIndex++) {
    for (let vIndex = 0; vIndex < FREQUENCY_COUNT; vIndex++) {
      const u = (Math.PI * (uIndex + 0.5)) / FREQUENCY_COUNT;
      const v = (Math.PI * (vIndex + 0.5)) / FREQUENCY_COUNT;
      const spectrum = 1 / (u * u + v * v);
      const blurResponse = Math.exp(-0.5 * blurSigma ** 2 * (u * u + v * v));
      const observedPower = spectrum * blurResponse ** 2 + REGULARIZATION;
      const responses = TAP_GROUPS.map((group) => getGroupResponse(group, u, v));
      for (let row = 0; row < responses.length; row++) {
        rightSide[row][0] += responses[row] * (spectrum * blurResponse - observedPower);
        for (let column = 0; column < responses.length; column++) {
          normalMatrix[row][column] += observedPower * responses[row] * responses[column];
        }
      }
    }
  }
  return solve(normalMatrix, rightSide).getColumn(0);
}

/**
 * Returns the Wiener deconvolution kernel for a Gaussian blur of `blurSigma` pixels, as one
 * quadrant: the weight of the tap at (x, y) is `quadrant[|y|][|x|]`.
 */
export function computeWienerKernel(blurSigma) {
  const size = KERNEL_RADIUS + 1;
  const quadrant = Array.from({ length: size }, () => new Array(size).fill(0));
  quadrant[0][0] = 1;
  solveGroupWeights(blurSigma).forEach((weight, index) => {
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
