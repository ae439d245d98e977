import { strength } from '../paramSchemas.js';
import { LUMA_SKSL, NOISE_SKSL } from '../shared/sksl.js';

const SKSL = `
uniform shader photo;
uniform float unit;
${LUMA_SKSL}
${NOISE_SKSL}

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  // Two rotated octaves hide the lattice of the noise.
  float noise = getNoise(position / unit * float2x2(0.72, 0.41, -0.41, 0.72))
    + getNoise(position / unit * float2x2(0.23, -0.53, 0.53, 0.23)) - 1.0;
  float luma = getLuma(color);
  return half4(saturate(color + noise * (0.08 + 0.8 * luma * (1.0 - luma))), 1);
}`;

export const grain = {
  kind: 'pixel',
  params: { strength: strength(55) },
  prepare: (context, photo) => context.createLayer(SKSL, { photo, unit: context.unit }),
};
