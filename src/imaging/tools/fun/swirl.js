import { defineRadialWarpTool } from '../shared/warpTool.js';

export const swirl = defineRadialWarpTool({
  defaultStrength: 50,
  defaultRadius: 0.3,
  sksl: `
float2 mapPosition(float2 position) {
  float2 offset = position - center;
  float angle = radians(270.0) * amount * getFalloff(offset, radius);
  return center + offset * cos(angle) + float2(offset.y, -offset.x) * sin(angle);
}`,
});
