import { defineRadialWarpTool } from '../shared/warpTool.js';

export const fisheye = defineRadialWarpTool({
  defaultStrength: 70,
  defaultRadius: 0.55,
  sksl: `
float2 mapPosition(float2 position) {
  float2 offset = position - center;
  // Barrel distortion: larger inside the radius, and ever more compressed outside it.
  float relativeSquare = min(dot(offset, offset) / (radius * radius), 2.0);
  return center + offset * (1.0 + 0.62 * amount * (relativeSquare - 1.0));
}`,
});
