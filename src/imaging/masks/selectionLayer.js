import { MAX_MASK_COLOR_COUNT } from '../limits.js';
import { toUniformArray } from '../render/uniforms.js';
import { getMatchDistance, LAB_SKSL, toLab } from './colorDistance.js';

// A loop in SkSL has a constant bound, so there is one shader for each of these capacities.
const COLOR_CAPACITIES = [1, 8, 24, MAX_MASK_COLOR_COUNT];
const UNMATCHABLE_COLOR = [0, 0, 0, -1];

const getColorMatchSksl = (capacity) => `
uniform shader guide;
uniform float4 colors[${capacity}]; // L, a, b, squared match distance
${LAB_SKSL}

half4 main(float2 position) {
  // Textures are sampled at half precision; rounding restores the exact 8-bit value.
  float3 lab = toLab(floor(float3(guide.eval(position).rgb) * 255.0 + 0.5) / 255.0);
  float match = 0.0;
  for (int index = 0; index < ${capacity}; index++) {
    float3 difference = lab - colors[index].xyz;
    match = max(match, step(dot(difference, difference), colors[index].w));
  }
  return half4(match);
}`;

const SELECTION_SKSL = `
uniform shader colorMatch;
uniform shader brushBitmap; // red: brush coverage, green: eraser coverage
uniform float isInverted;

half4 main(float2 position) {
  float2 coverage = brushBitmap.eval(position).rg;
  float selection = max(coverage.r, colorMatch.eval(position).a * (1.0 - coverage.g));
  return half4(abs(isInverted - selection));
}`;

const EMPTY_SKSL = 'half4 main(float2 position) { return half4(0); }';

function createColorMatchLayer(context, colors, guide) {
  const capacity = COLOR_CAPACITIES.find((count) => count >= colors.length);
  const items = colors.map(({ rgb, tolerance }) => [
    ...toLab(rgb),
    getMatchDistance(tolerance) ** 2,
  ]);
  return context.createLayer(getColorMatchSksl(capacity), {
    guide,
    colors: toUniformArray(items, capacity, UNMATCHABLE_COLOR),
  });
}

/** The mask's own `inverted` and the operation's `isMaskInverted` cancel each other. */
export function isSelectionInverted({ mask, isMaskInverted }) {
  return Boolean(mask.inverted) !== Boolean(isMaskInverted);
}

/** Returns a layer whose alpha is the selection of a step, or of any `{ mask, isMaskInverted }`. */
export function createSelectionLayer(context, step, { guide, brushImage }) {
  const { colors } = step.mask;
  const empty = context.createLayer(EMPTY_SKSL, {});
  return context.createLayer(SELECTION_SKSL, {
    colorMatch: colors.length > 0 ? createColorMatchLayer(context, colors, guide) : empty,
    brushBitmap: brushImage ? context.toLayer(brushImage) : empty,
    isInverted: Number(isSelectionInverted(step)),
  });
}
