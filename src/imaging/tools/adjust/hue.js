import { defineAdjustment } from '../shared/colorTool.js';

export const hue = defineAdjustment(`
float3 mapColor(float3 color, float2 point) {
  // Rotates the color around the gray axis, then restores its luma.
  float angle = radians(180.0) * amount;
  float3 axis = float3(inversesqrt(3.0));
  float3 rotated = mix(axis * dot(axis, color), color, cos(angle)) + cross(axis, color) * sin(angle);
  return rotated + getLuma(color - rotated);
}`);
