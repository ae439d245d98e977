import { MAX_EYE_COUNT } from '../../limits.js';
import { toUniformArray } from '../../render/uniforms.js';
import { length, list, POINT_ENTRIES, strength } from '../paramSchemas.js';

const SKSL = `
uniform shader photo;
uniform float3 eyes[${MAX_EYE_COUNT}]; // x, y, radius
uniform float eyeCount;

half4 main(float2 position) {
  float coverage = 0.0;
  for (int index = 0; index < ${MAX_EYE_COUNT}; index++) {
    if (float(index) >= eyeCount) break;
    float relativeDistance = distance(position, eyes[index].xy) / eyes[index].z;
    coverage = max(coverage, 1.0 - smoothstep(0.8, 1.0, relativeDistance));
  }
  float3 color = photo.eval(position).rgb;
  // Skin and the white catchlight are far less red than a lit pupil, so they stay.
  float redness = (color.r - max(color.g, color.b)) / (color.r + 0.05);
  float3 corrected = float3(0.8 * min(color.g, color.b), color.gb);
  return half4(mix(color, corrected, coverage * smoothstep(0.22, 0.4, redness)), 1);
}`;

export const redEye = {
  kind: 'pixel',
  params: {
    strength: strength(100),
    eyes: list([], { ...POINT_ENTRIES, radius: length(0.02) }, MAX_EYE_COUNT),
  },
  prepare(context, photo, params) {
    const eyes = params.eyes.map((eye) => [
      ...context.toPixels(eye),
      eye.radius * context.longEdge,
    ]);
    return context.createLayer(SKSL, {
      photo,
      eyes: toUniformArray(eyes, MAX_EYE_COUNT, [0, 0, 1]),
      eyeCount: eyes.length,
    });
  },
};
