import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import emojiFont from '@fontsource/noto-color-emoji/files/noto-color-emoji-emoji-400-normal.woff';
import chineseFont from '@fontsource/noto-sans-sc/files/noto-sans-sc-chinese-simplified-700-normal.woff';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import stickerSheetAsset from '../../assets/stickers/stickers.tsv';
import { createImagingRuntime } from '../../src/imaging/runtime.js';
import { createWebGlSurfaceFactory } from './webGlSurfaces.js';

// CanvasKit has no system fonts, so these stand in for a phone's fallbacks.
const FONT_ASSETS = {
  'DM Sans': DMSans_700Bold,
  'Noto Color Emoji': emojiFont,
  'Noto Sans Arabic': NotoSansArabic_700Bold,
  'Noto Sans SC': chineseFont,
};

async function readAssetBytes(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

async function readAssets() {
  const fontFiles = await Promise.all(
    Object.entries(FONT_ASSETS).map(async ([family, assetModule]) => ({
      family,
      bytes: await readAssetBytes(assetModule),
    })),
  );
  const stickerSheet = new TextDecoder().decode(await readAssetBytes(stickerSheetAsset));
  return { fontFiles, stickerSheet };
}

export function createBrowserImagingRuntime() {
  // A phone has these files installed. Fetching them at launch lets the preview edit offline too.
  const assets = readAssets();
  return createImagingRuntime({
    Skia,
    createSurface: createWebGlSurfaceFactory(Skia, globalThis.CanvasKit),
    readAssets: () => assets,
  });
}
