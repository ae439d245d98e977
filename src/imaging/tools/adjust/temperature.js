import { defineAdjustment } from '../shared/colorTool.js';

export const temperature = defineAdjustment(`
float3 mapColor(float3 color, float2 point) {
  float3 gains = 1.0 + amount * float3(0.17, 0.02, -0.22);
  return color * gains / getLuma(gains);
}`);
