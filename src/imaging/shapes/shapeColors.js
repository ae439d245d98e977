export const WHITE = '#FFFFFF';
export const BLACK = '#17141A';

// Above this luminance, a color's contrast with white is under 3:1.
const MAX_LUMINANCE_ON_WHITE = 0.3;

function parseChannels(color) {
  return [1, 3, 5].map((offset) => parseInt(color.slice(offset, offset + 2), 16));
}

/** Mixes `color` with white if `amount` is positive, and with black if it is negative (-1 to 1). */
export function shadeColor(color, amount) {
  const target = amount > 0 ? 255 : 0;
  const channels = parseChannels(color).map((channel) =>
    Math.round(channel + (target - channel) * Math.abs(amount)),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
}

export function getContrastingColor(color) {
  const [red, green, blue] = parseChannels(color).map((channel) => (channel / 255) ** 2.2);
  const luminance = 0.2126 * red + 0.7152 * green + 0.0722 * blue;
  return luminance > MAX_LUMINANCE_ON_WHITE ? BLACK : WHITE;
}
