import { number, strength } from '../paramSchemas.js';
import { computeWienerKernel, scaleKernel } from './wienerKernel.js';

function getTapGroupSksl({ x, y }, index) {
  const getOffsets = (offset) => (offset === 0 ? [0] : [-offset, offset]);
  const taps = getOffsets(y).flatMap((offsetY) =>
    getOffsets(x).map((offsetX) => `getTap(position, float2(${offsetX}, ${offsetY}))`),
  );
  return `sum += weights[${index}] * (${taps.join(' + ')});`;
}

// The convolution is written out, so that it skips the corners and shares symmetric weights.
const getConvolutionSksl = (tapGroups) => `
uniform shader photo;
uniform float pixelSize;
uniform float weights[${tapGroups.length}];

float3 getTap(float2 position, float2 offset) {
  return photo.eval(position + pixelSize * offset).rgb;
}

half4 main(float2 position) {
  float3 sum = float3(0);
  ${tapGroups.map(getTapGroupSksl).join('\n  ')}
  return half4(saturate(sum), 1);
}`;

export const focus = {
  kind: 'pixel',
  // blurSigma is the standard deviation of the blur to undo, in source pixels.
  params: { strength: strength(100), blurSigma: number(1.5, 0.5, 4) },
  prepare(context, photo, { blurSigma }) {
    const scale = context.workingEdge / context.longEdge;
    const tapGroups = scaleKernel(computeWienerKernel(blurSigma), scale)
      .flatMap((row, y) => row.map((weight, x) => ({ x, y, weight })))
      .filter(({ weight }) => weight !== 0);
    return context.createLayer(getConvolutionSksl(tapGroups), {
      photo,
      pixelSize: 1 / scale,
      weights: tapGroups.map(({ weight }) => weight),
    });
  },
};
