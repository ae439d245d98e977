import { defineRadialWarpTool } from '../shared/warpTool.js';

export const pinch = defineRadialWarpTool({
  defaultStrength: 60,
  defaultRadius: 0.3,
  sksl: `
float2 mapPosition(float2 position) {
  float2 offset = position - center;
  return position + offset * 1.1 * amount * getFalloff(offset, radius);
}`,
});
