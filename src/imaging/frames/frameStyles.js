import {
  createDecoFrame,
  createGalleryFrame,
  createNeonFrame,
  createOrnateFrame,
} from './moldedFrames.js';
import {
  createFilmFrame,
  createInstantFrame,
  createLaceFrame,
  createRoundedFrame,
  createStampFrame,
  createTornFrame,
} from './paperFrames.js';
import { createBlossomFrame, createHeartsFrame, createStarsFrame } from './patternFrames.js';

/** The length of the photo's short edge in the `rect` that `createShapes(rect, color)` takes. */
export const FRAME_UNIT_COUNT = 100;

export const FRAME_STYLES = {
  rounded: { createShapes: createRoundedFrame, defaultColor: '#94FEEC' },
  instant: { createShapes: createInstantFrame, defaultColor: '#FFFFFF' },
  ornate: { createShapes: createOrnateFrame, defaultColor: '#C9982E' },
  blossom: { createShapes: createBlossomFrame, defaultColor: '#FF7AAD' },
  film: { createShapes: createFilmFrame, defaultColor: '#17141A' },
  hearts: { createShapes: createHeartsFrame, defaultColor: '#E41366' },
  lace: { createShapes: createLaceFrame, defaultColor: '#FFFFFF' },
  gallery: { createShapes: createGalleryFrame, defaultColor: '#6B4226' },
  stars: { createShapes: createStarsFrame, defaultColor: '#FFD84D' },
  stamp: { createShapes: createStampFrame, defaultColor: '#FFFFFF' },
  neon: { createShapes: createNeonFrame, defaultColor: '#E41366' },
  deco: { createShapes: createDecoFrame, defaultColor: '#E8C872' },
  torn: { createShapes: createTornFrame, defaultColor: '#D9B98C' },
};
