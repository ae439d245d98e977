import { DMSans_700Bold } from '@expo-google-fonts/dm-sans/700Bold';
import { Skia } from '@shopify/react-native-skia';
import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';
import stickerSheetAsset from '../../assets/stickers/stickers.svg';
import { createImagingRuntime } from '../imaging/runtime.js';

async function getAssetFile(assetModule) {
  // An Android release leaves an asset with dimensions, like an SVG, in its resources, where File
  // cannot read it. An Asset without dimensions is copied to the cache directory.
  const { name, type, hash, uri } = Asset.fromModule(assetModule);
  const asset = await new Asset({ name, type, hash, uri }).downloadAsync();
  return new File(asset.localUri);
}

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
