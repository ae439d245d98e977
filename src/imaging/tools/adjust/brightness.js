import { defineAdjustment } from '../shared/colorTool.js';

const getGain = (level) => 2 ** (level * (level > 0 ? 1.7 : 1.3));

export const brightness = defineAdjustment(
  `
float3 mapColor(float3 color, float2 point) {
  // Brightening rolls off towards white instead of clipping the highlights.
  float gain = amount;
  return color * gain / (1.0 + color * max(gain - 1.0, 0.0));
}`,
  getGain,
);
