import { strength } from '../paramSchemas.js';
import { LUMA_SKSL } from './sksl.js';

const NEUTRAL_STRENGTH = 50;

function definePointwiseTool({ sksl, result, getUniforms, ...tool }) {
  // Blending here reads the photo once, where the engine's general blend would read it twice.
  const getSource = (hasSelection) => `
uniform shader photo;
${hasSelection ? 'uniform shader selection;' : ''}
uniform float2 photoSize;
uniform float amount;
${LUMA_SKSL}
${sksl}

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  float3 mapped = saturate(mapColor(color, position / photoSize));
  float3 effect = ${result};
  return half4(${hasSelection ? 'mix(color, effect, selection.eval(position).a)' : 'effect'}, 1);
}`;

  return {
    ...tool,
    kind: 'pixel',
    isPointwise: true,
    apply: (context, { photo, selection }, params) =>
      context.createLayer(getSource(Boolean(selection)), {
        photo,
        selection,
        photoSize: context.toPixels({ x: 1, y: 1 }),
        ...getUniforms(context, params),
      }),
  };
}

/**
 * An effect that maps each color independently; strength mixes it with the photo.
 * `sksl` defines `float3 mapColor(float3 color, float2 point)`, with `point` in fractions.
 */
export function defineColorTool({ sksl, params, getUniforms }) {
  return definePointwiseTool({
    sksl,
    result: 'mix(color, mapped, amount)',
    params: { strength: strength(100), ...params },
    getUniforms: (context, values) => ({
      amount: values.strength / 100,
      ...getUniforms?.(context, values),
    }),
  });
}

/**
 * A two-way adjustment. Its `mapColor` reads `amount`: strength as a level from -1 to 1, passed
 * through `getAmount(level)` once per draw instead of once per pixel.
 */
export function defineAdjustment(sksl, getAmount = (level) => level) {
  return definePointwiseTool({
    sksl,
    result: 'mapped',
    neutralStrength: NEUTRAL_STRENGTH,
    params: { strength: strength(NEUTRAL_STRENGTH) },
    getUniforms: (context, params) => ({
      amount: getAmount(params.strength / NEUTRAL_STRENGTH - 1),
    }),
  });
}
