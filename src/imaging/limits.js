export {
  MAX_MASK_COLOR_COUNT,
  MAX_OPERATION_COUNT,
  MAX_PHOTO_BYTES,
  MAX_UPLOAD_EDGE_PIXELS as MAX_PHOTO_EDGE,
  MIN_PHOTO_EDGE,
} from '../../functions/shared/limits.js';

export const MAX_BRUSH_BITMAP_EDGE = 2048;

// Per operation. Each bounds the length of a uniform array in a shader.
export const MAX_PUSH_COUNT = 32;
export const MAX_EYE_COUNT = 16;
