import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Skia } from '@shopify/react-native-skia';
import { AppState, Platform } from 'react-native';
import stickerSheetAsset from '../../assets/stickers/stickers.tsv';
import { createImagingRuntime } from '../imaging/runtime.js';
import { getAssetFile } from './getAssetFile.js';
import { runInForeground } from './runInForeground.js';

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
    // iOS drops the GPU work of a background app, and Skia does not report it.
    runGpuTask: (task) => (Platform.OS === 'ios' ? runInForeground(AppState, task) : task()),
  });
}
