import { defineColorTool } from '../shared/colorTool.js';

export const vintage = defineColorTool({
  sksl: `
float3 mapColor(float3 color, float2 point) {
  float3 faded = mix(float3(getLuma(color)), color, 0.7);
  float3 curved = mix(faded, smoothstep(0.0, 1.0, faded), float3(0.6, 0.35, 0.0));
  float3 warmed = curved + curved * (1.0 - curved) * float3(0.34, 0.14, -0.1);
  float3 aged = mix(float3(0.12, 0.09, 0.14), float3(0.99, 0.94, 0.8), warmed);
  return aged * (1.0 - 0.32 * smoothstep(0.3, 0.78, distance(point, float2(0.5))));
}`,
});
