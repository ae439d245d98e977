import { blurLayer } from '../../render/filters.js';
import { strength } from '../paramSchemas.js';

const DOT_PITCH = 6.5;

// Four inks, each on a screen at its traditional angle.
const SKSL = `
uniform shader photo;
uniform float pitch;
const float4 ANGLES = radians(float4(15, 75, 0, 45));

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  float black = smoothstep(0.35, 1.05, 1.0 - max(color.r, max(color.g, color.b)));
  float4 amounts = float4(saturate((1.0 - color - black) / (1.0 - black)), black);

  float2 phase = position * radians(360.0) / pitch;
  float4 across = cos(phase.x * cos(ANGLES) + phase.y * sin(ANGLES));
  float4 down = cos(phase.y * cos(ANGLES) - phase.x * sin(ANGLES));
  float4 dots = smoothstep(-0.09, 0.09, amounts - 0.53 + 0.24 * (across + down));

  float3 result = float3(1.0, 0.985, 0.95)
    * (1.0 - dots.x * float3(0.95, 0.2, 0.03))
    * (1.0 - dots.y * float3(0.04, 0.85, 0.3))
    * (1.0 - dots.z * float3(0.0, 0.04, 0.9))
    * (1.0 - dots.w * 0.9);
  return half4(result, 1);
}`;

export const halftone = {
  kind: 'pixel',
  params: { strength: strength(100) },
  prepare: (context, photo) =>
    context.createLayer(SKSL, {
      photo: blurLayer(context, photo, 1.2 * context.unit),
      pitch: DOT_PITCH * context.unit,
    }),
};
