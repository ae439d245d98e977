import { LAB_SKSL, toLab } from './colorDistance.js';

// In the brush bitmap, red is the brush's coverage and green is the eraser's.
const BRUSH_CHANNELS = [1, 0, 0];
const ERASER_CHANNELS = [0, 1, 0];

const STAMP_SKSL = `
uniform float2 center;
uniform float radius;
uniform float edgeWidth;
uniform float3 channels;

half4 main(float2 position) {
  float coverage = saturate((radius - distance(position, center)) / edgeWidth);
  // Overlapping stamps add up, so a convex profile gives the stroke an even soft edge.
  return half4(channels, 1) * coverage * coverage;
}`;

const SNAP_SKSL = `
uniform shader stamp;
uniform shader guide;
uniform float3 centerLab;
${LAB_SKSL}

half4 main(float2 position) {
  float3 difference = (toLab(guide.eval(position).rgb) - centerLab) * float3(0.5, 1, 1);
  return stamp.eval(position) * (1.0 - smoothstep(14.0, 28.0, length(difference)));
}`;

/**
 * Draws one stamp of `brush` at `point`. With `snap`, `{ guide, rgb }`, the stamp covers only the
 * pixels of the guide layer that resemble `rgb`, the color under its center.
 */
export function drawStamp(canvas, context, { point, brush, snap }) {
  const center = context.toPixels(point);
  const radius = brush.radius * context.longEdge;
  const stamp = context.createLayer(STAMP_SKSL, {
    center,
    radius,
    edgeWidth: Math.min(radius, Math.max(radius * brush.softness, context.unit)),
    channels: brush.isEraser ? ERASER_CHANNELS : BRUSH_CHANNELS,
  });
  const layer = snap
    ? context.createLayer(SNAP_SKSL, { stamp, guide: snap.guide, centerLab: toLab(snap.rgb) })
    : stamp;
  const paint = context.own(context.Skia.Paint());
  paint.setShader(layer.shader);
  canvas.drawCircle(...center, radius, paint);
}
