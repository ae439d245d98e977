import { defineAdjustment } from '../shared/colorTool.js';

export const shadows = defineAdjustment(`
float3 mapColor(float3 color, float2 point) {
  // A gain keeps black black and colors saturated, where an offset would look hazy.
  float darkness = max(0.0, 1.0 - getLuma(color) / 0.75);
  return color * exp2(amount * 1.3 * darkness * darkness);
}`);
