import { MAX_EYE_COUNT } from '../../limits.js';
import { getArrayLength, toUniformArray, unrollSksl } from '../../render/uniforms.js';
import { length, list, POINT_ENTRIES, strength } from '../paramSchemas.js';

const EYE_OUTSIDE_PHOTO = [-10, -10, 1];

const getSksl = (eyeCount) => `
uniform shader photo;
uniform float3 eyes[${getArrayLength(eyeCount)}]; // x, y, radius

float getCoverage(float2 position, float3 eye) {
  return 1.0 - smoothstep(0.8, 1.0, distance(position, eye.xy) / eye.z);
}

half4 main(float2 position) {
  float coverage = 0.0;
  ${unrollSksl(eyeCount, (index) => `coverage = max(coverage, getCoverage(position, eyes[${index}]));`)}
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
    return context.createLayer(getSksl(eyes.length), {
      photo,
      eyes: toUniformArray(eyes, EYE_OUTSIDE_PHOTO),
    });
  },
};
