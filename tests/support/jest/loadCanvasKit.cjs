// The default build has no JPEG encoder.
const initializeCanvasKit = require('canvaskit-wasm/bin/full/canvaskit');

module.exports = async function loadCanvasKit() {
  globalThis.CanvasKit = await initializeCanvasKit();
};
