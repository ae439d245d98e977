import { toUniformColor } from '../../render/uniforms.js';
import { color, strength } from '../paramSchemas.js';
import { defineColorTool } from '../shared/colorTool.js';

export const tint = defineColorTool({
  params: { strength: strength(70), color: color('#E41366') },
  getUniforms: (context, params) => ({ tintColor: toUniformColor(context, params.color) }),
  sksl: `
uniform float3 tintColor;

float3 mapColor(float3 color, float2 point) {
  float luma = getLuma(color);
  return luma + (tintColor - getLuma(tintColor)) * 2.6 * luma * (1.0 - luma);
}`,
});
