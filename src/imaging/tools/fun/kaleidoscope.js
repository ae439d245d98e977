import { number, point, strength } from '../paramSchemas.js';
import { defineWarpTool } from '../shared/warpTool.js';

export const kaleidoscope = defineWarpTool({
  params: { strength: strength(100), center: point(0.5, 0.5), segmentCount: number(6, 3, 12) },
  getUniforms: (context, { center, segmentCount }) => ({
    center: context.toPixels(center),
    segmentAngle: (2 * Math.PI) / Math.round(segmentCount),
  }),
  sksl: `
uniform float2 center;
uniform float segmentAngle;

float2 mapPosition(float2 position) {
  float2 offset = position - center;
  // Angles start at the top, so the repeated wedge is the one above the center.
  float angle = atan(offset.x, 1e-4 - offset.y);
  float folded = segmentAngle * (abs(fract(angle / segmentAngle + 0.5) - 0.5) - 0.25);
  return mix(position, center + length(offset) * float2(sin(folded), -cos(folded)), amount);
}`,
});
