import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Resolves to a readable file for a bundled asset. */
export async function getAssetFile(assetModule) {
  const asset = await Asset.fromModule(assetModule).downloadAsync();
  return new File(asset.localUri);
}
