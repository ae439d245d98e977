import { MAX_PUSH_COUNT } from '../../limits.js';
import { getArrayLength, toUniformArray, unrollSksl } from '../../render/uniforms.js';
import { length, list, point, strength } from '../paramSchemas.js';
import { defineWarpTool } from '../shared/warpTool.js';

// The falloff's steepest slope is 1.54 per radius, so a push past 0.65 radii would fold the photo.
const MAX_PUSH_PER_RADIUS = 0.55;

const PUSH_ENTRIES = { from: point(0.5, 0.5), to: point(0.5, 0.5), radius: length(0.12) };

// A long drag widens the push, so the pixel under the finger still follows the finger.
function toPushUniforms(context, push, amount) {
  const [fromX, fromY] = context.toPixels(push.from);
  const [toX, toY] = context.toPixels(push.to);
  const minRadius = Math.hypot(toX - fromX, toY - fromY) / MAX_PUSH_PER_RADIUS;
  const radius = Math.max(push.radius * context.longEdge, minRadius);
  const [deltaX, deltaY] = [amount * (toX - fromX), amount * (toY - fromY)];
  return { vector: [fromX + deltaX, fromY + deltaY, deltaX, deltaY], radius };
}

export const faceWarp = defineWarpTool({
  params: { strength: strength(100), pushes: list([], PUSH_ENTRIES, MAX_PUSH_COUNT) },
  getUniforms(context, params) {
    // An inverse mapping undoes the latest push first.
    const pushes = params.pushes
      .map((push) => toPushUniforms(context, push, params.strength / 100))
      .reverse();
    const vectors = pushes.map(({ vector }) => vector);
    const radii = pushes.map(({ radius }) => radius);
    return {
      vectors: toUniformArray(vectors, [0, 0, 0, 0]),
      radii: toUniformArray(radii, 1),
    };
  },
  getSksl: ({ pushes }) => `
uniform float4 vectors[${getArrayLength(pushes.length)}]; // end, displacement
uniform float radii[${getArrayLength(pushes.length)}];

void undoPush(inout float2 position, float4 push, float radius) {
  position -= push.zw * getFalloff(position - push.xy, radius);
}

float2 mapPosition(float2 position) {
  ${unrollSksl(pushes.length, (index) => `undoPush(position, vectors[${index}], radii[${index}]);`)}
  return position;
}`,
});
