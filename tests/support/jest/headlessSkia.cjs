// Skia's API and enums without its React Native views.
const enums = require('@shopify/react-native-skia/lib/commonjs/skia/types');
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');

module.exports = { ...enums, Skia: JsiSkApi(globalThis.CanvasKit) };
