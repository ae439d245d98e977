/** Zoom levels are Web Mercator's: at zoom z the equator is TILE_POINTS × 2^z points long. */
export const TILE_POINTS = 256;
