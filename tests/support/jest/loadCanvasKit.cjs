// The default build has no JPEG encoder.
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

// Jest's sandbox lacks this symbol on Node 20. Firestore would add it after Skia has read it.
Symbol.dispose ??= Symbol('Symbol.dispose');

module.exports = async function loadCanvasKit() {
  globalThis.CanvasKit = await initializeCanvasKit();
};
