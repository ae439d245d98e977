import { parseToHsla, rgba } from 'color2k';

// Each name applies below its hue in degrees, and the hues after the last are red again.
const HUE_NAMES = [
  { maxHue: 15, name: 'Red' },
  { maxHue: 42, name: 'Orange' },
  { maxHue: 68, name: 'Yellow' },
  { maxHue: 160, name: 'Green' },
  { maxHue: 190, name: 'Teal' },
  { maxHue: 255, name: 'Blue' },
  { maxHue: 310, name: 'Purple' },
  { maxHue: 345, name: 'Pink' },
];
// Chroma is the difference between the largest and the smallest channel, from 0 to 255.
const MAX_NEUTRAL_CHROMA = 28;
const MAX_MUTED_CHROMA = 120;

function getNeutralName(lightness) {
  if (lightness < 0.18) return 'Black';
  return lightness < 0.8 ? 'Gray' : 'White';
}

/** Returns the basic English color term for `[r, g, b]`. */
export function getColorName(rgb) {
  const [hue, , lightness] = parseToHsla(rgba(...rgb, 1));
  const chroma = Math.max(...rgb) - Math.min(...rgb);
  if (chroma <= MAX_NEUTRAL_CHROMA) return getNeutralName(lightness);
  const name = HUE_NAMES.find(({ maxHue }) => hue < maxHue)?.name ?? 'Red';
  if (name === 'Orange' && chroma <= MAX_MUTED_CHROMA) return lightness < 0.55 ? 'Brown' : 'Beige';
  return name === 'Red' && lightness > 0.75 ? 'Pink' : name;
}
