export function formatRgb(rgb) {
  return `rgb(${rgb.join(', ')})`;
}
