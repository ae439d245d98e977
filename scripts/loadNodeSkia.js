import { createRequire } from 'node:module';

const require = createRequire(import.meta.url);

/** Resolves to React Native Skia's API on CanvasKit, whose full build has the JPEG encoder. */
export async function loadNodeSkia() {
  const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit.js');
  const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
  return JsiSkApi(await initializeCanvasKit());
}
