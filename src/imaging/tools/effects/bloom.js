import { blurLayer, downsampleLayer } from '../../render/filters.js';
import { strength } from '../paramSchemas.js';
import { LUMA_SKSL } from '../shared/sksl.js';

const GLOW_EDGE = 384;
// Fractions of the long edge.
const GLOW_SIGMAS = [0.005, 0.015, 0.04];
const GRID_SIZE = 12;

// A power mean of luma, which is close to the level of the photo's highlights.
const HIGHLIGHT_LEVEL_SKSL = `
uniform shader photo;
uniform float2 cellSize;
${LUMA_SKSL}

half4 main(float2 position) {
  float sum = 0.0;
  for (float row = 0.5; row < ${GRID_SIZE}; row++) {
    for (float column = 0.5; column < ${GRID_SIZE}; column++) {
      sum += pow(getLuma(photo.eval(float2(column, row) * cellSize).rgb) + 0.01, 5.0);
    }
  }
  return half4(half3(pow(sum / ${GRID_SIZE ** 2}, 0.2)), 1);
}`;

const THRESHOLD_SKSL = `
uniform shader photo;
uniform shader highlightLevel;
${LUMA_SKSL}

half4 main(float2 position) {
  float3 color = photo.eval(position).rgb;
  float level = highlightLevel.eval(position).r;
  float brightness = mix(getLuma(color), max(color.r, max(color.g, color.b)), 0.5);
  // A bright photo gets less glow, or it would wash out.
  float gain = min(1.0, 1.55 - 1.3 * level);
  return half4(color * gain * smoothstep(0.65 * level, 1.2 * level + 0.1, brightness), 1);
}`;

const GLOW_SKSL = `
uniform shader narrow;
uniform shader medium;
uniform shader wide;

half4 main(float2 position) {
  return (narrow.eval(position) + medium.eval(position) + wide.eval(position)) / 3.0;
}`;

const SCREEN_SKSL = `
uniform shader photo;
uniform shader prepared;
uniform float amount;

half4 main(float2 position) {
  float3 glow = saturate(2.2 * amount * prepared.eval(position).rgb);
  return half4(1.0 - (1.0 - photo.eval(position).rgb) * (1.0 - glow), 1);
}`;

function renderGlow(context, photo) {
  const reduced = downsampleLayer(context, photo, GLOW_EDGE);
  const level = context.createLayer(HIGHLIGHT_LEVEL_SKSL, {
    photo: downsampleLayer(context, reduced, 2 * GRID_SIZE),
    cellSize: context.toPixels({ x: 1 / GRID_SIZE, y: 1 / GRID_SIZE }),
  });
  const highlightLevel = context.renderLayer(level, 1);
  const threshold = context.createLayer(THRESHOLD_SKSL, { photo: reduced, highlightLevel });
  const highlights = context.renderLayer(threshold, GLOW_EDGE);
  const [narrow, medium, wide] = GLOW_SIGMAS.map((sigma) =>
    blurLayer(context, highlights, sigma * context.longEdge),
  );
  return context.renderLayer(context.createLayer(GLOW_SKSL, { narrow, medium, wide }), GLOW_EDGE);
}

export const bloom = {
  kind: 'pixel',
  params: { strength: strength(60) },
  prepare: renderGlow,
  apply: (context, layers, params) =>
    context.createLayer(SCREEN_SKSL, { ...layers, amount: params.strength / 100 }),
};
