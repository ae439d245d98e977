import { FilterMode } from '../../skiaEnums.js';
import { number, strength } from '../paramSchemas.js';
import { computeWienerKernel, scaleKernel } from './wienerKernel.js';

// The ratio of noise to signal in one channel. The mean of the three channels has a third of the
// noise, and the color that remains has far less signal, so each gets a kernel of its own.
const REGULARIZATION = 0.01;
const GRAY_REGULARIZATION = REGULARIZATION / 3;
const COLOR_REGULARIZATION = REGULARIZATION * 10;

function getTapGroupSksl({ x, y }, index) {
  const getOffsets = (offset) => (offset === 0 ? [0] : [-offset, offset]);
  const taps = getOffsets(y).flatMap((offsetY) =>
    getOffsets(x).map((offsetX) => `getTap(position, float2(${offsetX}, ${offsetY}))`),
  );
  return `sum += applyWeights(weights[${index}], ${taps.join(' + ')});`;
}

// The convolution is written out, so that it skips the corners and shares symmetric weights.
const getConvolutionSksl = (tapGroups) => `
uniform shader photo;
uniform float pixelSize;
uniform float2 weights[${tapGroups.length}]; // gray, color

float3 applyWeights(float2 weight, float3 color) {
  float gray = dot(color, float3(1.0 / 3.0));
  return weight.x * gray + weight.y * (color - gray);
}

float3 getTap(float2 position, float2 offset) {
  return photo.eval(position + pixelSize * offset).rgb;
}

half4 main(float2 position) {
  float3 sum = float3(0);
  ${tapGroups.map(getTapGroupSksl).join('\n  ')}
  return half4(saturate(sum), 1);
}`;

// The zoomed view requests the same kernels on every strength tick.
let latestSolution = null;

function getKernels(blurSigma) {
  if (latestSolution?.blurSigma !== blurSigma) {
    const kernels = [GRAY_REGULARIZATION, COLOR_REGULARIZATION].map((regularization) =>
      computeWienerKernel(blurSigma, regularization),
    );
    latestSolution = { blurSigma, kernels };
  }
  return latestSolution.kernels;
}

export const focus = {
  kind: 'pixel',
  // Every tap is at a pixel center, so interpolation would only add cost.
  filterMode: FilterMode.Nearest,
  // blurSigma is the standard deviation of the blur to undo, in source pixels.
  params: { strength: strength(100), blurSigma: number(1.5, 0.5, 4) },
  prepare(context, photo, { blurSigma }) {
    const scale = context.workingEdge / context.longEdge;
    const [grayKernel, colorKernel] = getKernels(blurSigma).map((kernel) =>
      scaleKernel(kernel, scale),
    );
    const tapGroups = grayKernel
      .flatMap((row, y) => row.map((weight, x) => ({ x, y, weights: [weight, colorKernel[y][x]] })))
      .filter(({ weights }) => weights[0] !== 0);
    return context.createLayer(getConvolutionSksl(tapGroups), {
      photo,
      pixelSize: 1 / scale,
      weights: tapGroups.flatMap(({ weights }) => weights),
    });
  },
};
