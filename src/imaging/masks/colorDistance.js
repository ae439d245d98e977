// CIE76 distance in CIELAB, for sRGB under D65. JavaScript and SkSL share the constants.
import { getPowerSksl } from './powerSksl.js';

const WHITE_POINT = [0.95047, 1, 1.08883];
const RGB_TO_RELATIVE_XYZ = [
  [0.4124564, 0.3575761, 0.1804375],
  [0.2126729, 0.7151522, 0.072175],
  [0.0193339, 0.119192, 0.9503041],
].map((row, index) => row.map((coefficient) => coefficient / WHITE_POINT[index]));
const LINEAR_LIMIT = 216 / 24389;
const LINEAR_SLOPE = 841 / 108;
const LINEAR_OFFSET = 4 / 29;

const MIN_DISTINCT_DISTANCE = 7.5;

const GAMMA_CURVE_SKSL = getPowerSksl({
  name: 'applyGamma',
  exponent: 2.4,
  minBase: (0.04045 + 0.055) / 1.055,
  sqrtCount: 1,
  degree: 7,
});

const CUBE_ROOT_SKSL = getPowerSksl({
  name: 'getCubeRoot',
  exponent: 1 / 3,
  minBase: LINEAR_LIMIT,
  sqrtCount: 3,
  degree: 5,
});

// Below its limit each curve continues as a straight line, which the min() term adds.
export const LAB_SKSL = `${GAMMA_CURVE_SKSL}
${CUBE_ROOT_SKSL}

float3 toLab(float3 color) {
  float3 linearColor = applyGamma((max(color, 0.04045) + 0.055) / 1.055)
    + min(color - 0.04045, 0.0) / 12.92;
  float3 xyz = linearColor * float3x3(${RGB_TO_RELATIVE_XYZ.flat().join(', ')});
  float3 f = getCubeRoot(max(xyz, ${LINEAR_LIMIT}))
    + min(xyz - ${LINEAR_LIMIT}, 0.0) * ${LINEAR_SLOPE};
  return float3(116.0 * f.y - 16.0, 500.0 * (f.x - f.y), 200.0 * (f.y - f.z));
}`;

function toLinear(channel) {
  const value = channel / 255;
  return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
}

/** Converts `[r, g, b]`, each 0 to 255, to `[L, a, b]`. */
export function toLab(rgb) {
  const linear = rgb.map(toLinear);
  const f = RGB_TO_RELATIVE_XYZ.map((row) => {
    const value = row[0] * linear[0] + row[1] * linear[1] + row[2] * linear[2];
    return value > LINEAR_LIMIT ? Math.cbrt(value) : value * LINEAR_SLOPE + LINEAR_OFFSET;
  });
  return [116 * f[1] - 16, 500 * (f[0] - f[1]), 200 * (f[1] - f[2])];
}

export function getLabDistance(first, second) {
  return Math.hypot(first[0] - second[0], first[1] - second[1], first[2] - second[2]);
}

/** The largest distance that matches. The minimum lets tolerance 0 match despite rounding. */
export function getMatchDistance(tolerance) {
  return Math.max(tolerance * 0.5, 0.01);
}

/** Whether a drag over `rgb` adds it to a mask that already has `otherRgbs`. */
export function isDistinctColor(rgb, otherRgbs) {
  const lab = toLab(rgb);
  return otherRgbs.every((other) => getLabDistance(lab, toLab(other)) > MIN_DISTINCT_DISTANCE);
}
