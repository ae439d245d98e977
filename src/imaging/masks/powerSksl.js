import { solve } from 'ml-matrix';

/** Returns the coefficients, lowest degree first, that interpolate `getValue` from `start` to 1. */
function fitPolynomial(getValue, start, degree) {
  // Chebyshev nodes spread the error evenly over the interval.
  const nodes = Array.from({ length: degree + 1 }, (_, index) => {
    const fraction = (1 + Math.cos((Math.PI * (index + 0.5)) / (degree + 1))) / 2;
    return start + fraction * (1 - start);
  });
  return solve(
    nodes.map((node) => nodes.map((_, power) => node ** power)),
    nodes.map((node) => [getValue(node)]),
  ).getColumn(0);
}

/**
 * Returns the SkSL function `float3 name(float3 base)`: `base` to the power of `exponent`, for a
 * base from `minBase` to 1. It takes `sqrtCount` square roots, which makes the curve smooth enough
 * for a polynomial of `degree`. SkSL's pow() is slower, and has only about four digits on the CPU.
 */
export function getPowerSksl({ name, exponent, minBase, sqrtCount, degree }) {
  const rootIndex = 2 ** sqrtCount;
  const polynomial = fitPolynomial(
    (root) => root ** (exponent * rootIndex),
    minBase ** (1 / rootIndex),
    degree,
  ).reduceRight((expression, coefficient) => `(${expression}) * root + ${coefficient}`);
  return `
float3 ${name}(float3 base) {
  float3 root = ${'sqrt('.repeat(sqrtCount)}base${')'.repeat(sqrtCount)};
  return ${polynomial};
}`;
}
