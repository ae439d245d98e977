import { strength } from '../paramSchemas.js';
import { ANALYSIS_EDGE, analyzeEdgeFlow, FLOW_SKSL } from '../shared/edgeFlow.js';
import { LINES_SKSL, renderLineResponse } from '../shared/lineResponse.js';
import { LUMA_SKSL } from '../shared/sksl.js';

const SPATIAL_SIGMA = 3;

// One direction of a bilateral filter, across or along the edges.
const BILATERAL_SKSL = `
uniform shader photo;
uniform float sigma;
uniform float isAlongEdge;
${FLOW_SKSL}
const float RANGE_SIGMA = 0.1;

float4 getWeightedColor(float2 position, float3 centerColor) {
  float3 color = photo.eval(position).rgb;
  float3 difference = (color - centerColor) / RANGE_SIGMA;
  return float4(color, 1) * exp(-dot(difference, difference) / 6.0);
}

half4 main(float2 position) {
  float2 normal = getNormal(position);
  float2 direction = sigma * mix(normal, float2(-normal.y, normal.x), isAlongEdge);
  float3 color = photo.eval(position).rgb;
  float4 sum = float4(color, 1);
  for (float offset = 0.5; offset <= 2.0; offset += 0.5) {
    sum += exp(-0.5 * offset * offset) * (getWeightedColor(position - offset * direction, color)
      + getWeightedColor(position + offset * direction, color));
  }
  return half4(sum / sum.a);
}`;

const CEL_SKSL = `
uniform shader colors;
${LINES_SKSL}
${LUMA_SKSL}
const float BAND_COUNT = 8.0;

half4 main(float2 position) {
  float3 color = colors.eval(position).rgb;
  // Lifted shadows let the outlines show in dark areas.
  color *= 1.0 + 1.1 * pow(1.001 - getLuma(color), 3.0);
  float luma = getLuma(color);
  float band = luma * BAND_COUNT;
  float bandLuma = (floor(band) + smoothstep(0.4, 0.6, fract(band))) / BAND_COUNT;
  float3 cel = saturate(mix(luma, bandLuma, 0.8) + 1.3 * (color - luma));
  float outline = smoothstep(0.0035, 0.01, -getLineResponse(position).y);
  return half4(cel * (1.0 - 0.86 * outline), 1);
}`;

function smoothColors(context, photo, flow) {
  const renderPass = (layer, isAlongEdge) => {
    const inputs = { photo: layer, flow, isAlongEdge, sigma: SPATIAL_SIGMA * context.unit };
    return context.renderLayer(context.createLayer(BILATERAL_SKSL, inputs), ANALYSIS_EDGE);
  };
  return renderPass(renderPass(photo, 0), 1);
}

export const cartoon = {
  kind: 'pixel',
  params: { strength: strength(100) },
  prepare(context, photo) {
    const { reduced, flow } = analyzeEdgeFlow(context, photo);
    // Outlines come from the first of three iterations, which has lost noise but not features.
    const denoised = smoothColors(context, reduced, flow);
    return context.createLayer(CEL_SKSL, {
      colors: smoothColors(context, smoothColors(context, denoised, flow), flow),
      lines: renderLineResponse(context, { photo: denoised, flow, edgeSigma: 1.3, flowSigma: 4 }),
    });
  },
};
