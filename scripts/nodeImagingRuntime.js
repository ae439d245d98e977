import { readFile } from 'node:fs/promises';
import { createImagingRuntime } from '../src/imaging/runtime.js';

// Paths are relative to the repository root, where npm runs its scripts.
const STICKER_SHEET_PATH = 'assets/stickers/stickers.tsv';
// CanvasKit has no system fonts, so these stand in for a phone's fallbacks.
const FONT_PATHS = {
  'DM Sans': '@expo-google-fonts/dm-sans/700Bold/DMSans_700Bold.ttf',
  'Noto Color Emoji': '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff',
  'Noto Sans Arabic': '@expo-google-fonts/noto-sans-arabic/700Bold/NotoSansArabic_700Bold.ttf',
  'Noto Sans SC': '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-700-normal.woff',
};

async function readAssets() {
  const fontFiles = await Promise.all(
    Object.entries(FONT_PATHS).map(async ([family, path]) => ({
      family,
      bytes: new Uint8Array(await readFile(`node_modules/${path}`)),
    })),
  );
  return { fontFiles, stickerSheet: await readFile(STICKER_SHEET_PATH, 'utf8') };
}

/** The runtime for `npm run render` and Jest. Shaders run on the CPU. */
export function createNodeImagingRuntime(Skia) {
  return createImagingRuntime({
    Skia,
    createSurface: (width, height) => Skia.Surface.Make(width, height),
    readAssets,
  });
}
