// Draws the app icon, the Android adaptive icon and the splash image from the logo.
import { fileURLToPath } from 'node:url';
import sharp from 'sharp';
import { LOGO_DOTS, LOGO_VIEW_BOX_SIZE } from '../src/styles/logoDots.js';
import { lightColors } from '../src/styles/palette.js';

const ICON_PIXELS = 1024;

/** `logoFraction` is the logo's width as a fraction of the image's. */
function drawLogo(logoFraction) {
  const size = LOGO_VIEW_BOX_SIZE / logoFraction;
  const offset = (LOGO_VIEW_BOX_SIZE - size) / 2;
  const circles = LOGO_DOTS.map(
    ({ cx, cy, r, fill, opacity }) =>
      `<circle cx="${cx}" cy="${cy}" r="${r}" fill="${fill}" opacity="${opacity}"/>`,
  );
  const attributes = `width="${ICON_PIXELS}" height="${ICON_PIXELS}" viewBox="${offset} ${offset} ${size} ${size}"`;
  return sharp(Buffer.from(`<svg ${attributes}>${circles.join('')}</svg>`));
}

function getAssetPath(fileName) {
  return fileURLToPath(new URL(`../assets/${fileName}`, import.meta.url));
}

await drawLogo(0.62).flatten({ background: lightColors.primary }).toFile(getAssetPath('icon.png'));
// Android crops an adaptive icon to as little as the central circle of 61% diameter.
await drawLogo(0.42).toFile(getAssetPath('adaptive-icon.png'));
await drawLogo(0.9).toFile(getAssetPath('splash-icon.png'));
