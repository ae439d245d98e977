export function getLongEdge({ width, height }) {
  return Math.max(width, height);
}

export function getImageSize(image) {
  return { width: image.width(), height: image.height() };
}

/** Returns `size` in whole pixels, scaled down if its long edge exceeds `maxEdge`. */
export function limitLongEdge(size, maxEdge) {
  const scale = Math.min(1, maxEdge / getLongEdge(size));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}
