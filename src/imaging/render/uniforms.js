/** Flattens `items` into a uniform array of `itemCount` items, filling up with `emptyItem`. */
export function toUniformArray(items, itemCount, emptyItem) {
  return Array.from({ length: itemCount }, (_, index) => items[index] ?? emptyItem).flat();
}

/** Converts '#RRGGBB' to the three values of a float3. */
export function toUniformColor({ Skia }, hexColor) {
  return Array.from(Skia.Color(hexColor)).slice(0, 3);
}
