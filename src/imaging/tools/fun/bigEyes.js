import { MAX_EYE_COUNT } from '../../limits.js';
import { toUniformArray } from '../../render/uniforms.js';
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
    centers: toUniformArray(centers.map(context.toPixels), MAX_EYE_COUNT, [0, 0]),
    centerCount: centers.length,
    radius: radius * context.longEdge,
  }),
  sksl: `
uniform float2 centers[${MAX_EYE_COUNT}];
uniform float centerCount;
uniform float radius;

float2 mapPosition(float2 position) {
  for (int index = 0; index < ${MAX_EYE_COUNT}; index++) {
    if (float(index) >= centerCount) break;
    float2 offset = position - centers[index];
    position -= offset * 0.62 * amount * getFalloff(offset, radius);
  }
  return position;
}`,
});
