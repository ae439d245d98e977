export function getLongEdge({ width, height }) {
  return Math.max(width, height);
}

export function getImageSize(image) {
  return { width: image.width(), height: image.height() };
}

/** Returns `size` scaled, in whole pixels, so that its long edge is `longEdge`. */
export function scaleToEdge(size, longEdge) {
  const scale = longEdge / getLongEdge(size);
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function clamp(value, minimum, maximum) {
  return Math.min(Math.max(value, minimum), maximum);
}
