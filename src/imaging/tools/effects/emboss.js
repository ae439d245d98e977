import { blurLayer } from '../../render/filters.js';
import { strength } from '../paramSchemas.js';
import { LUMA_SKSL } from '../shared/sksl.js';

// Luma as a height field, lit from the top left.
const SKSL = `
uniform shader photo;
uniform shader height;
uniform float unit;
${LUMA_SKSL}

half4 main(float2 position) {
  float fine = getLuma(photo.eval(position + unit).rgb - photo.eval(position - unit).rgb);
  float3 near = height.eval(position - 2.0 * unit).rgb;
  float3 far = height.eval(position + 2.0 * unit).rgb;
  float slope = 2.0 * fine + 1.6 * getLuma(far - near);
  float3 base = mix(float3(0.56), 0.5 * (near + far), 0.16);
  return half4(saturate(base + slope / (1.0 + 1.7 * abs(slope))), 1);
}`;

export const emboss = {
  kind: 'pixel',
  params: { strength: strength(100) },
  prepare(context, photo) {
    const { unit } = context;
    return context.createLayer(SKSL, { photo, unit, height: blurLayer(context, photo, 3 * unit) });
  },
};
