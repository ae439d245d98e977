import { blurLayer, downsampleLayer } from '../../render/filters.js';

// The drawing tools analyze the photo at these long edges whatever the output size, which bounds
// their cost and gives the preview and the export the same lines.
export const ANALYSIS_EDGE = 1024;
const FLOW_EDGE = 512;

const TENSOR_SIGMA = 2.3;

// The structure tensor as a double-angle vector, so that opposite gradients add up when blurred.
const TENSOR_SKSL = `
uniform shader photo;
uniform float spacing;

half4 main(float2 position) {
  float3 falling = photo.eval(position + spacing).rgb - photo.eval(position - spacing).rgb;
  float2 offset = float2(spacing, -spacing);
  float3 rising = photo.eval(position + offset).rgb - photo.eval(position - offset).rgb;
  float3 gradientX = falling + rising;
  float3 gradientY = falling - rising;
  float squareX = dot(gradientX, gradientX);
  float squareY = dot(gradientY, gradientY);
  float2 tensor = float2(squareX - squareY, 2.0 * dot(gradientX, gradientY));
  // Compressing the magnitude lets faint and strong edges both fit in 8 bits.
  float magnitude = sqrt(squareX + squareY);
  tensor /= magnitude * (magnitude + 0.4) + 1e-6;
  return half4((128.0 + 127.0 * tensor) / 255.0, 0, 1);
}`;

export const FLOW_SKSL = `
uniform shader flow;

// The unit vector across the nearest edge. Its sign is arbitrary.
float2 getNormal(float2 position) {
  // The offset gives flat areas a diagonal direction, and never leaves a zero vector.
  float2 doubleAngle = normalize(float2(flow.eval(position).rg) * 255.0 - float2(128.01, 127.7));
  float2 normal = sqrt(max(0.5 + float2(0.5, -0.5) * doubleAngle.x, 0.0));
  return float2(normal.x, doubleAngle.y < 0.0 ? -normal.y : normal.y);
}

float2 getTangent(float2 position) {
  return getNormal(position).yx * float2(-1, 1);
}`;

/** Returns `reduced`, the photo at the analysis size, and `flow`, the direction of its edges. */
export function analyzeEdgeFlow(context, photo) {
  const reduced = downsampleLayer(context, photo, ANALYSIS_EDGE);
  const tensor = context.createLayer(TENSOR_SKSL, { photo: reduced, spacing: context.unit });
  const tensorPixels = context.renderLayer(tensor, FLOW_EDGE);
  return { reduced, flow: blurLayer(context, tensorPixels, TENSOR_SIGMA * context.unit) };
}
