import { defineAdjustment } from '../shared/colorTool.js';

export const saturation = defineAdjustment(`
float3 mapColor(float3 color, float2 point) {
  return mix(float3(getLuma(color)), color, 1.0 + amount);
}`);
