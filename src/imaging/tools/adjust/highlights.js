import { defineAdjustment } from '../shared/colorTool.js';

export const highlights = defineAdjustment(`
float3 mapColor(float3 color, float2 point) {
  float luma = getLuma(color);
  // The weight falls again near white, which would otherwise turn gray.
  float weight = smoothstep(0.25, 0.95, luma) * (1.0 - 0.75 * smoothstep(0.7, 1.05, luma));
  return color * (1.0 + 0.27 * amount * weight);
}`);
