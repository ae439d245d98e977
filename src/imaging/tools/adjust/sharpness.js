import { blurLayer } from '../../render/filters.js';
import { strength } from '../paramSchemas.js';
import { LUMA_SKSL } from '../shared/sksl.js';

const SIGMA = 0.9;
const MAX_GAIN = 2.5;

// An unsharp mask on luma only, which leaves no color fringes.
const SKSL = `
uniform shader photo;
uniform shader prepared;
uniform float gain;
${LUMA_SKSL}

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  float detail = gain * getLuma(color - prepared.eval(position).rgb);
  // Compressing large differences limits the halo beside strong edges.
  return half4(saturate(color + detail / (1.0 + 4.0 * abs(detail))), 1);
}`;

export const sharpness = {
  kind: 'pixel',
  params: { strength: strength(40) },
  prepare: (context, photo) => blurLayer(context, photo, SIGMA * context.unit),
  apply: (context, layers, params) =>
    context.createLayer(SKSL, { ...layers, gain: (MAX_GAIN * params.strength) / 100 }),
};
