// A color mask also matches outlier pixels; this fraction is ignored on each side.
const OUTLIER_FRACTION = 0.005;

function findRange(counts, outlierCount) {
  const findStart = (values) => {
    let sum = 0;
    return values.findIndex((count) => (sum += count) > outlierCount) / values.length;
  };
  const start = findStart(counts);
  return { start, length: 1 - findStart([...counts].reverse()) - start };
}

/** Returns the box, in fractions, around the pixels that are over half opaque; null if none are. */
export function findSelectionBounds({ width, height, data }) {
  const columnCounts = new Array(width).fill(0);
  const rowCounts = new Array(height).fill(0);
  let selectedCount = 0;
  for (let index = 0; index < width * height; index++) {
    if (data[4 * index + 3] > 127) {
      columnCounts[index % width]++;
      rowCounts[Math.floor(index / width)]++;
      selectedCount++;
    }
  }
  if (selectedCount === 0) {
    return null;
  }
  const columns = findRange(columnCounts, selectedCount * OUTLIER_FRACTION);
  const rows = findRange(rowCounts, selectedCount * OUTLIER_FRACTION);
  return { x: columns.start, y: rows.start, width: columns.length, height: rows.length };
}
