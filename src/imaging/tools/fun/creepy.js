import { LUMA_SKSL } from '../shared/sksl.js';
import { defineRadialWarpTool } from '../shared/warpTool.js';

// Swells the forehead, hollows the cheeks and drops the jaw of a face at the center.
const skullWarp = defineRadialWarpTool({
  defaultStrength: 85,
  defaultRadius: 0.3,
  sksl: `
float2 mapPosition(float2 position) {
  float2 fromJaw = position - center - float2(0, 0.45 * radius);
  float2 fromBrow = position - center + float2(0, 0.3 * radius);
  float2 jawShift = float2(0.45 * fromJaw.x, -0.2 * radius) * getFalloff(fromJaw, 0.75 * radius);
  float2 browShift = -0.32 * fromBrow * getFalloff(fromBrow, 0.8 * radius);
  return position + amount * (jawShift + browShift);
}`,
});

const PALLOR_SKSL = `
uniform shader photo;
uniform float2 center;
uniform float radius;
uniform float amount;
${LUMA_SKSL}

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  float luma = getLuma(color);
  float3 pale = smoothstep(0.02, 0.85, luma) * float3(0.74, 0.97, 0.88) + 0.12 * (color - luma);
  float light = 1.0 - 0.9 * smoothstep(0.45, 1.7, distance(position, center) / radius);
  return half4(mix(color, saturate(pale * light + float3(0, 0.015, 0.025)), amount), 1);
}`;

export const creepy = {
  ...skullWarp,
  apply: (context, layers, params) =>
    context.createLayer(PALLOR_SKSL, {
      photo: skullWarp.distort(context, layers, params),
      center: context.toPixels(params.center),
      radius: params.radius * context.longEdge,
      amount: params.strength / 100,
    }),
};
