/** Returns the indices of the pixels that connect to `startIndex` and satisfy `isIncluded`. */
export function floodFill({ width, height }, startIndex, isIncluded) {
  const isVisited = new Uint8Array(width * height);
  const region = [startIndex];
  isVisited[startIndex] = 1;

  function visitPixel(index) {
    if (index >= 0 && index < isVisited.length && !isVisited[index]) {
      isVisited[index] = 1;
      if (isIncluded(index)) {
        region.push(index);
      }
    }
  }

  // The region is also the queue: the loop reaches the indices that it appends.
  for (const index of region) {
    const column = index % width;
    if (column > 0) {
      visitPixel(index - 1);
    }
    if (column < width - 1) {
      visitPixel(index + 1);
    }
    visitPixel(index - width);
    visitPixel(index + width);
  }
  return region;
}
