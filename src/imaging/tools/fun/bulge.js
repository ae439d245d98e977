import { defineRadialWarpTool } from '../shared/warpTool.js';

export const bulge = defineRadialWarpTool({
  defaultStrength: 65,
  defaultRadius: 0.3,
  sksl: `
float2 mapPosition(float2 position) {
  float2 offset = position - center;
  return position - offset * 0.7 * amount * getFalloff(offset, radius);
}`,
});
