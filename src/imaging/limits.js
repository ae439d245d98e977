import { MAX_UPLOAD_EDGE_PIXELS } from '../../functions/shared/limits.js';

export const MAX_PHOTO_EDGE = MAX_UPLOAD_EDGE_PIXELS;
export const MIN_PHOTO_EDGE = 64;
export const MAX_PHOTO_BYTES = 50_000_000;

export const MAX_OPERATION_COUNT = 200;
export const MAX_MASK_COLOR_COUNT = 64;
export const MAX_BRUSH_BITMAP_EDGE = 2048;

// Per operation. Each bounds the length of a uniform array in a shader.
export const MAX_PUSH_COUNT = 32;
export const MAX_EYE_COUNT = 16;
