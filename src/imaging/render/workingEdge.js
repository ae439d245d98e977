import { getLongEdge } from '../sizes.js';

// A few fixed resolutions, so that a small change of layout or zoom keeps the cached images.
const WORKING_EDGES = [1024, 1600, 2560, Infinity];

/** Returns the long edge to render at, when the source's long edge spans `displayedPixels`. */
export function getWorkingEdge(sourceSize, displayedPixels) {
  return Math.min(
    WORKING_EDGES.find((edge) => edge >= displayedPixels),
    getLongEdge(sourceSize),
  );
}
