/**
 * The length of a uniform array for `itemCount` items. It is a constant in a shader, so rounding up
 * to a power of two limits the number of shaders that are compiled.
 */
export function getArrayLength(itemCount) {
  return 2 ** Math.ceil(Math.log2(Math.max(itemCount, 1)));
}

/** Flattens `items` into a uniform array, padded with `emptyItem`, which must have no effect. */
export function toUniformArray(items, emptyItem) {
  const length = getArrayLength(items.length);
  return Array.from({ length }, (_, index) => items[index] ?? emptyItem).flat();
}

/** Unrolls a loop over a uniform array, since indexing one with a variable is slow. */
export function unrollSksl(itemCount, getStatement) {
  const length = getArrayLength(itemCount);
  return Array.from({ length }, (_, index) => getStatement(index)).join('\n  ');
}

/** Converts '#RRGGBB' to the three values of a float3. */
export function toUniformColor({ Skia }, hexColor) {
  return Array.from(Skia.Color(hexColor)).slice(0, 3);
}
