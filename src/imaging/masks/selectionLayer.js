import { getArrayLength, toUniformArray, unrollSksl } from '../render/uniforms.js';
import { getMatchDistance, LAB_SKSL, toLab } from './colorDistance.js';

const UNMATCHABLE_COLOR = [0, 0, 0, -1];

const getColorMatchSksl = (colorCount) => `
uniform shader guide;
uniform float4 colors[${getArrayLength(colorCount)}]; // L, a, b, squared match distance
${LAB_SKSL}

float matchColor(float3 lab, float4 color) {
  float3 difference = lab - color.xyz;
  return step(dot(difference, difference), color.w);
}

half4 main(float2 position) {
  float3 color = guide.eval(position).rgb;
  // Textures are sampled at half precision; rounding restores the exact 8-bit value.
  float3 lab = toLab(floor(color * 255.0 + 0.5) / 255.0);
  float match = 0.0;
  ${unrollSksl(colorCount, (index) => `match = max(match, matchColor(lab, colors[${index}]));`)}
  return half4(color, match);
}`;

const SELECTION_SKSL = `
uniform shader colorMatch;
uniform shader brushBitmap; // red: brush coverage, green: eraser coverage
uniform float isInverted;

half4 main(float2 position) {
  float2 coverage = brushBitmap.eval(position).rg;
  half4 match = colorMatch.eval(position);
  float selection = max(coverage.r, match.a * (1.0 - coverage.g));
  return half4(match.rgb, abs(isInverted - selection));
}`;

const EMPTY_SKSL = 'half4 main(float2 position) { return half4(0); }';

function createColorMatchLayer(context, colors, guide) {
  const items = colors.map(({ rgb, tolerance }) => [
    ...toLab(rgb),
    getMatchDistance(tolerance) ** 2,
  ]);
  return context.createLayer(getColorMatchSksl(colors.length), {
    guide,
    colors: toUniformArray(items, UNMATCHABLE_COLOR),
  });
}

/** The mask's own `inverted` and the operation's `isMaskInverted` cancel each other. */
export function isSelectionInverted({ mask, isMaskInverted }) {
  return Boolean(mask.inverted) !== Boolean(isMaskInverted);
}

/**
 * Returns a layer whose alpha is the selection of a step, or of any `{ mask, isMaskInverted }`.
 * If the mask has colors, the layer has a `guideImage`, and its RGB is that image's color.
 */
export function createSelectionLayer(context, step, { guide, brushImage }) {
  const { colors } = step.mask;
  const hasColors = colors.length > 0;
  const empty = context.createLayer(EMPTY_SKSL, {});
  const { shader } = context.createLayer(SELECTION_SKSL, {
    colorMatch: hasColors ? createColorMatchLayer(context, colors, guide) : empty,
    brushBitmap: brushImage ? context.toLayer(brushImage) : empty,
    isInverted: Number(isSelectionInverted(step)),
  });
  return { shader, guideImage: hasColors ? guide.image : null };
}
