import { MAX_EYE_COUNT } from '../../limits.js';
import { getArrayLength, toUniformArray, unrollSksl } from '../../render/uniforms.js';
import { length, list, POINT_ENTRIES, strength } from '../paramSchemas.js';
import { defineWarpTool } from '../shared/warpTool.js';

const DEFAULT_CENTERS = [
  { x: 0.42, y: 0.4 },
  { x: 0.58, y: 0.4 },
];

export const bigEyes = defineWarpTool({
  params: {
    strength: strength(65),
    centers: list(DEFAULT_CENTERS, POINT_ENTRIES, MAX_EYE_COUNT),
    radius: length(0.07),
  },
  getUniforms: (context, { centers, radius }) => ({
    eyes: toUniformArray(
      centers.map((center) => [...context.toPixels(center), 1]),
      [0, 0, 0],
    ),
    radius: radius * context.longEdge,
  }),
  getSksl: ({ centers }) => `
uniform float3 eyes[${getArrayLength(centers.length)}]; // x, y, weight
uniform float radius;

float2 enlargeEye(float2 position, float3 eye) {
  float2 offset = position - eye.xy;
  return position - offset * 0.62 * amount * eye.z * getFalloff(offset, radius);
}

float2 mapPosition(float2 position) {
  ${unrollSksl(centers.length, (index) => `position = enlargeEye(position, eyes[${index}]);`)}
  return position;
}`,
});
