import { defineColorTool } from '../shared/colorTool.js';

export const sepia = defineColorTool({
  sksl: `
float3 mapColor(float3 color, float2 point) {
  float luma = getLuma(color);
  // The tone is strongest in the midtones, as in a toned print.
  float3 paper = mix(float3(0.06, 0.035, 0.02), float3(1.0, 0.975, 0.91), luma);
  return paper + luma * (1.0 - luma) * float3(0.36, 0.02, -0.36);
}`,
});
