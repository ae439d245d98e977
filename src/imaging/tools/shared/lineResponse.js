import { ANALYSIS_EDGE, FLOW_SKSL } from './edgeFlow.js';
import { LUMA_SKSL } from './sksl.js';

// The difference of Gaussians is small and signed; this scales it to fill an 8-bit channel.
const GAIN = '6.0';
const ZERO = '(128.0 / 255.0)';

const ACROSS_EDGE_SKSL = `
uniform shader photo;
uniform float sigma;
${FLOW_SKSL}
${LUMA_SKSL}

half4 main(float2 position) {
  float2 normal = getNormal(position) * sigma;
  float2 sums = float2(getLuma(photo.eval(position).rgb));
  float2 totals = float2(1);
  for (int index = 1; index <= 5; index++) {
    float offset = 0.8 * float(index);
    float2 weights = exp(-0.5 * offset * offset / float2(1, 1.6 * 1.6));
    float3 pair = float3(photo.eval(position - offset * normal).rgb)
      + photo.eval(position + offset * normal).rgb;
    sums += weights * getLuma(pair);
    totals += 2.0 * weights;
  }
  float2 means = sums / totals;
  return half4(means.x, saturate(${ZERO} + ${GAIN} * (means.x - means.y)), 0, 1);
}`;

const ALONG_EDGE_SKSL = `
uniform shader response;
uniform float sigma;
${FLOW_SKSL}

float3 sumAlongFlow(float2 position, float2 direction) {
  float3 sum = float3(0);
  for (int index = 1; index <= 6; index++) {
    position += direction * sigma / 3.0;
    sum += exp(-float(index * index) / 18.0) * float3(response.eval(position).rg, 1);
    float2 tangent = getTangent(position);
    direction = dot(tangent, direction) < 0.0 ? -tangent : tangent;
  }
  return sum;
}

half4 main(float2 position) {
  float2 tangent = getTangent(position);
  float3 sum = float3(response.eval(position).rg, 1)
    + sumAlongFlow(position, tangent) + sumAlongFlow(position, -tangent);
  return half4(sum.xy / sum.z, 0, 1);
}`;

export const LINES_SKSL = `
uniform shader lines;

// x: smoothed luma. y: difference of Gaussians, which is negative on a line.
float2 getLineResponse(float2 position) {
  float2 channels = lines.eval(position).rg;
  return float2(channels.x, (channels.y - ${ZERO}) / ${GAIN});
}`;

/**
 * Flow-based difference of Gaussians: filters across each edge, then smooths along it, which joins
 * fragments into strokes. The result is continuous, so thresholding it gives sharp lines at any
 * output size. The sigmas are in units.
 */
export function renderLineResponse(context, { photo, flow, edgeSigma, flowSigma }) {
  const renderPass = (sksl, inputs) =>
    context.renderLayer(context.createLayer(sksl, { flow, ...inputs }), ANALYSIS_EDGE);
  const response = renderPass(ACROSS_EDGE_SKSL, { photo, sigma: edgeSigma * context.unit });
  return renderPass(ALONG_EDGE_SKSL, { response, sigma: flowSigma * context.unit });
}
