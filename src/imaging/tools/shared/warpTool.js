import { length, point, strength } from '../paramSchemas.js';

/**
 * A distortion. `getSksl(params)` defines `float2 mapPosition(float2 position)`, the inverse
 * mapping: the source pixel to show at an output pixel. `amount`, 0 to 1, scales its displacement.
 */
export function defineWarpTool({ getSksl, params, getUniforms }) {
  const getSource = (values) => `
uniform shader photo;
uniform float2 photoSize;
uniform float amount;

float getFalloff(float2 offset, float radius) {
  float weight = max(0.0, 1.0 - dot(offset, offset) / (radius * radius));
  return weight * weight;
}
${getSksl(values)}

half4 main(float2 position) {
  // Past the photo's edges a reflection looks natural, where clamping would leave streaks.
  return photo.eval(photoSize - abs(mod(mapPosition(position), 2.0 * photoSize) - photoSize));
}`;

  const distort = (context, { photo }, values) =>
    context.createLayer(getSource(values), {
      photo,
      photoSize: context.toPixels({ x: 1, y: 1 }),
      amount: values.strength / 100,
      ...getUniforms(context, values),
    });
  return { kind: 'pixel', params, distort, apply: distort };
}

/** A distortion with a draggable `center` and a `radius`, which `sksl` reads in source pixels. */
export function defineRadialWarpTool({ sksl, defaultStrength, defaultRadius }) {
  return defineWarpTool({
    getSksl: () => `uniform float2 center;\nuniform float radius;\n${sksl}`,
    params: {
      strength: strength(defaultStrength),
      center: point(0.5, 0.5),
      radius: length(defaultRadius),
    },
    getUniforms: (context, { center, radius }) => ({
      center: context.toPixels(center),
      radius: radius * context.longEdge,
    }),
  });
}
