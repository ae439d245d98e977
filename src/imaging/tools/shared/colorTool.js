import { FilterMode } from '../../skiaEnums.js';
import { strength } from '../paramSchemas.js';
import { LUMA_SKSL } from './sksl.js';

const NEUTRAL_STRENGTH = 50;

/** Returns an SkSL expression for the photo's color, with the selection as its alpha. */
function getPixelSksl({ photo, selection }) {
  if (!selection) {
    return 'half4(photo.eval(position).rgb, 1)';
  }
  // Before the first color effect the photo is the guide, which a color selection already reads.
  return selection.guideImage && selection.guideImage === photo.image
    ? 'selection.eval(position)'
    : 'half4(photo.eval(position).rgb, selection.eval(position).a)';
}

function definePointwiseTool({ sksl, getResultSksl, getUniforms, ...tool }) {
  // Blending here reads the photo once, where the engine's general blend would read it twice.
  const getSource = (layers) => `
uniform shader photo;
${layers.selection ? 'uniform shader selection;' : ''}
uniform float2 photoSize;
uniform float amount;
${LUMA_SKSL}
${sksl}

half4 main(float2 position) {
  float4 pixel = ${getPixelSksl(layers)};
  float3 mapped = saturate(mapColor(pixel.rgb, position / photoSize));
  return half4(${getResultSksl(layers)}, 1);
}`;

  return {
    ...tool,
    kind: 'pixel',
    isPointwise: true,
    filterMode: FilterMode.Nearest,
    apply: (context, layers, params) =>
      context.createLayer(getSource(layers), {
        ...layers,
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
    getResultSksl: () => 'mix(pixel.rgb, mapped, amount * pixel.a)',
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
    getResultSksl: ({ selection }) => (selection ? 'mix(pixel.rgb, mapped, pixel.a)' : 'mapped'),
    neutralStrength: NEUTRAL_STRENGTH,
    params: { strength: strength(NEUTRAL_STRENGTH) },
    getUniforms: (context, params) => ({
      amount: getAmount(params.strength / NEUTRAL_STRENGTH - 1),
    }),
  });
}
