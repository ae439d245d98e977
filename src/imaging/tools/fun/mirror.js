import { choice, point, strength } from '../paramSchemas.js';
import { defineWarpTool } from '../shared/warpTool.js';

// Each points from the side that stays to the side that shows the reflection.
const NORMALS = {
  leftToRight: [1, 0],
  rightToLeft: [-1, 0],
  topToBottom: [0, 1],
  bottomToTop: [0, -1],
};

export const mirror = defineWarpTool({
  params: {
    strength: strength(100),
    direction: choice('leftToRight', Object.keys(NORMALS)),
    center: point(0.5, 0.5),
  },
  getUniforms: (context, { direction, center }) => ({
    normal: NORMALS[direction],
    center: context.toPixels(center),
  }),
  getSksl: () => `
uniform float2 normal;
uniform float2 center;

float2 mapPosition(float2 position) {
  // Strength slides the mirror in from the photo's edge.
  float2 axis = mix(photoSize * max(normal, 0.0), center, amount);
  return position - 2.0 * normal * max(0.0, dot(position - axis, normal));
}`,
});
