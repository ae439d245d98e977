import { defineAdjustment } from '../shared/colorTool.js';

export const highlights = defineAdjustment(`
float3 mapColor(float3 color, float2 point) {
  float luma = getLuma(color);
  return color * (1.0 + amount * 0.24 * smoothstep(0.25, 1.0, luma));
}`);
