import { toUniformColor } from '../../render/uniforms.js';
import { color } from '../paramSchemas.js';
import { defineColorTool } from '../shared/colorTool.js';

export const duotone = defineColorTool({
  params: { shadowColor: color('#24093F'), highlightColor: color('#94FEEC') },
  getUniforms: (context, params) => ({
    shadowColor: toUniformColor(context, params.shadowColor),
    highlightColor: toUniformColor(context, params.highlightColor),
  }),
  sksl: `
uniform float3 shadowColor;
uniform float3 highlightColor;

float3 mapColor(float3 color, float2 point) {
  return mix(shadowColor, highlightColor, saturate(1.12 * getLuma(color) - 0.02));
}`,
});
