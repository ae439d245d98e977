import { defineAdjustment } from '../shared/colorTool.js';

export const brightness = defineAdjustment(`
float3 mapColor(float3 color, float2 point) {
  // Brightening rolls off towards white instead of clipping the highlights.
  float gain = exp2(amount * (amount > 0.0 ? 1.7 : 1.3));
  return color * gain / (1.0 + color * max(gain - 1.0, 0.0));
}`);
