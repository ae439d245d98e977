// Blurs run at the resolution where sigma is at most this many pixels, so their cost is bounded.
const MAX_SIGMA_PIXELS = 2.75;
const TAP_PAIR_COUNT = 4;

const GAUSSIAN_SKSL = `
uniform shader photo;
uniform float2 pixelStep;
uniform float centerWeight;
uniform float2 taps[${TAP_PAIR_COUNT}]; // offset, weight

half4 main(float2 position) {
  float3 sum = photo.eval(position).rgb * centerWeight;
  for (int index = 0; index < ${TAP_PAIR_COUNT}; index++) {
    float2 offset = pixelStep * taps[index].x;
    sum += (float3(photo.eval(position - offset).rgb) + photo.eval(position + offset).rgb)
      * taps[index].y;
  }
  return half4(sum, 1);
}`;

// A tap between two pixels reads both, in the ratio of their weights, through linear filtering.
function getGaussianUniforms(sigma) {
  const getWeight = (offset) => Math.exp((-0.5 * offset ** 2) / sigma ** 2) + Number.MIN_VALUE;
  const taps = Array.from({ length: TAP_PAIR_COUNT }, (_, index) => {
    const offset = 2 * index + 1;
    const weight = getWeight(offset) + getWeight(offset + 1);
    return { offset: offset + getWeight(offset + 1) / weight, weight };
  });
  const total = taps.reduce((sum, { weight }) => sum + 2 * weight, 1);
  return {
    centerWeight: 1 / total,
    taps: taps.flatMap(({ offset, weight }) => [offset, weight / total]),
  };
}

/** Reduces `layer` to a long edge of at most `edge`, by halves so that every pixel contributes. */
export function downsampleLayer(context, layer, edge) {
  const targetEdge = Math.max(1, Math.round(edge));
  let result = layer.edge ? layer : context.renderLayer(layer);
  while (result.edge > targetEdge) {
    result = context.renderLayer(result, Math.max(targetEdge, Math.ceil(result.edge / 2)));
  }
  return result;
}

/** Gaussian blur; `sigma` is in source pixels. */
export function blurLayer(context, layer, sigma) {
  let result = downsampleLayer(context, layer, (context.longEdge * MAX_SIGMA_PIXELS) / sigma);
  const pixelSize = context.longEdge / result.edge;
  const uniforms = getGaussianUniforms(sigma / pixelSize);
  for (const pixelStep of [
    [pixelSize, 0],
    [0, pixelSize],
  ]) {
    const blurred = context.createLayer(GAUSSIAN_SKSL, { ...uniforms, pixelStep, photo: result });
    result = context.renderLayer(blurred, result.edge);
  }
  return result;
}
