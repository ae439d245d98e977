import { MAX_PUSH_COUNT } from '../../limits.js';
import { toUniformArray } from '../../render/uniforms.js';
import { length, list, point, strength } from '../paramSchemas.js';
import { defineWarpTool } from '../shared/warpTool.js';

// The falloff's steepest slope is 1.54 per radius, so a push past 0.65 radii would fold the photo.
const MAX_PUSH_PER_RADIUS = 0.55;

const PUSH_ENTRIES = { from: point(0.5, 0.5), to: point(0.5, 0.5), radius: length(0.12) };

// A long drag widens the push, so the pixel under the finger still follows the finger.
function toPushUniforms(context, push) {
  const [fromX, fromY] = context.toPixels(push.from);
  const [toX, toY] = context.toPixels(push.to);
  const minRadius = Math.hypot(toX - fromX, toY - fromY) / MAX_PUSH_PER_RADIUS;
  return {
    vector: [fromX, fromY, toX - fromX, toY - fromY],
    radius: Math.max(push.radius * context.longEdge, minRadius),
  };
}

export const faceWarp = defineWarpTool({
  params: { strength: strength(100), pushes: list([], PUSH_ENTRIES, MAX_PUSH_COUNT) },
  getUniforms(context, params) {
    // An inverse mapping undoes the latest push first.
    const pushes = params.pushes.map((push) => toPushUniforms(context, push)).reverse();
    const vectors = pushes.map(({ vector }) => vector);
    const radii = pushes.map(({ radius }) => radius);
    return {
      vectors: toUniformArray(vectors, MAX_PUSH_COUNT, [0, 0, 0, 0]),
      radii: toUniformArray(radii, MAX_PUSH_COUNT, 1),
      pushCount: pushes.length,
    };
  },
  sksl: `
uniform float4 vectors[${MAX_PUSH_COUNT}]; // start, displacement
uniform float radii[${MAX_PUSH_COUNT}];
uniform float pushCount;

float2 mapPosition(float2 position) {
  for (int index = 0; index < ${MAX_PUSH_COUNT}; index++) {
    if (float(index) >= pushCount) break;
    float2 displacement = amount * vectors[index].zw;
    float2 offset = position - vectors[index].xy - displacement;
    position -= displacement * getFalloff(offset, radii[index]);
  }
  return position;
}`,
});
