// Path data for `transformPath`, extending 1 unit from the origin.
import { transformPath } from '../shapes/pathData.js';

export const HEART =
  'M0 0.9C-0.5 0.5 -1 0.1 -1 -0.35C-1 -0.95 -0.2 -1.05 0 -0.45C0.2 -1.05 1 -0.95 1 -0.35C1 0.1 0.5 0.5 0 0.9Z';
export const STAR =
  'M0 -1L0.28 -0.39L0.95 -0.31L0.46 0.15L0.59 0.81L0 0.48L-0.59 0.81L-0.46 0.15L-0.95 -0.31L-0.28 -0.39Z';
export const SPARKLE = 'M0 -1Q0.1 -0.1 0.8 0Q0.1 0.1 0 1Q-0.1 0.1 -0.8 0Q-0.1 -0.1 0 -1Z';
export const LEAF = 'M0 0Q0.5 -0.38 1 0Q0.5 0.38 0 0Z';
export const PETAL = 'M0 0C0.4 -0.6 1 -0.45 1 0C1 0.45 0.4 0.6 0 0Z';

export function createRosettePath(motif, motifCount, radius) {
  return Array.from({ length: motifCount }, (_, index) =>
    transformPath(motif, { angle: (2 * Math.PI * index) / motifCount, scale: radius }),
  ).join('');
}
