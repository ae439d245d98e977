import { blurLayer } from '../../render/filters.js';
import { strength } from '../paramSchemas.js';
import { analyzeEdgeFlow } from '../shared/edgeFlow.js';
import { LINES_SKSL, renderLineResponse } from '../shared/lineResponse.js';
import { LUMA_SKSL } from '../shared/sksl.js';

// Extended difference of Gaussians (XDoG): sharpen strongly, then apply a soft threshold.
const SKSL = `
uniform shader surround;
${LINES_SKSL}
${LUMA_SKSL}
const float SHARPENING = 21.7;
const float THRESHOLD = 0.5;
const float STEEPNESS = 2.5;

half4 main(float2 position) {
  float2 response = getLineResponse(position);
  // Dark areas are exposed more, or a night scene would be solid ink.
  float exposure = 0.85 / (0.25 + min(getLuma(surround.eval(position).rgb), 0.6));
  float sharpened = exposure * (response.x + SHARPENING * response.y);
  // This is 1 + tanh(x), which SkSL lacks.
  float paper = 2.0 / (1.0 + exp(2.0 * STEEPNESS * max(0.0, THRESHOLD - sharpened)));
  return half4(mix(float3(0.04, 0.04, 0.07), float3(1.0, 0.99, 0.97), paper), 1);
}`;

export const ink = {
  kind: 'pixel',
  params: { strength: strength(100) },
  prepare(context, photo) {
    const { reduced, flow } = analyzeEdgeFlow(context, photo);
    return context.createLayer(SKSL, {
      lines: renderLineResponse(context, { photo: reduced, flow, edgeSigma: 1.4, flowSigma: 4.4 }),
      surround: blurLayer(context, reduced, 80 * context.unit),
    });
  },
};
