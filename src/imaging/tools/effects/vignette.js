import { strength } from '../paramSchemas.js';
import { defineColorTool } from '../shared/colorTool.js';

export const vignette = defineColorTool({
  params: { strength: strength(70) },
  sksl: `
float3 mapColor(float3 color, float2 point) {
  float shade = smoothstep(0.22, 0.9, distance(point, float2(0.5)));
  // Deepening the color as it darkens keeps a sky blue instead of gray.
  return mix(color, color * color, shade) * (1.0 - 0.85 * shade);
}`,
});
