import { defineAdjustment } from '../shared/colorTool.js';

const getSlope = (level) => 2 ** (level * (level > 0 ? 1.3 : 0.75));

export const contrast = defineAdjustment(
  `
float3 mapColor(float3 color, float2 point) {
  // An S-curve through black, middle gray and white, so nothing clips.
  float3 centered = color - 0.5;
  float slope = amount;
  return 0.5 + centered * slope / (1.0 + 2.0 * abs(centered) * max(slope - 1.0, 0.0));
}`,
  getSlope,
);
