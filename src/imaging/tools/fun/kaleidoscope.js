import { number, point, strength } from '../paramSchemas.js';
import { defineWarpTool } from '../shared/warpTool.js';

export const kaleidoscope = defineWarpTool({
  params: { strength: strength(100), center: point(0.5, 0.5), segmentCount: number(6, 3, 12) },
  getUniforms: (context, { center, segmentCount }) => ({
    center: context.toPixels(center),
    segmentAngle: (2 * Math.PI) / Math.round(segmentCount),
  }),
  getSksl: () => `
uniform float2 center;
uniform float segmentAngle;

float2 mapPosition(float2 position) {
  float2 offset = position - center;
  float angle = atan(offset.x, 1e-4 - offset.y);
  float folded = segmentAngle * abs(fract(angle / segmentAngle + 0.5) - 0.5);
  // The repeated wedge opens upwards from below the center, so it contains the subject there.
  float2 apex = center + float2(0, 0.45 * min(photoSize.x, photoSize.y));
  return mix(position, apex + 1.5 * length(offset) * float2(sin(folded), -cos(folded)), amount);
}`,
});
