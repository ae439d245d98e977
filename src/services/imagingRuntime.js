import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Skia } from '@shopify/react-native-skia';
import stickerSheetAsset from '../../assets/stickers/stickers.tsv';
import { createImagingRuntime } from '../imaging/runtime.js';
import { getAssetFile } from './getAssetFile.js';

// The system supplies the fallback fonts for emoji and other scripts.
async function readAssets() {
  const fontFile = await getAssetFile(DMSans_700Bold);
  const stickerSheetFile = await getAssetFile(stickerSheetAsset);
  return {
    fontFiles: [{ family: 'DM Sans', bytes: await fontFile.bytes() }],
    stickerSheet: await stickerSheetFile.text(),
  };
}

export function createDeviceImagingRuntime() {
  return createImagingRuntime({
    Skia,
    createSurface: (width, height) => Skia.Surface.MakeOffscreen(width, height),
    readAssets,
  });
}
