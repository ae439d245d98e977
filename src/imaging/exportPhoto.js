import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { copyToRaster, decodeImage, encodeImage, readPixels } from './images.js';
import { renderEdit } from './renderEdit.js';
import { withScope } from './scope.js';
import { getImageSize } from './sizes.js';

// Shares of the progress bar; encoding takes the rest.
const DECODE_SHARE = 0.15;
const RENDER_SHARE = 0.6;

// A GPU that has lost its context draws nothing and reports no error. A finished photo is opaque.
function assertDrawn(image) {
  const center = { x: Math.floor(image.width() / 2), y: Math.floor(image.height() / 2) };
  if (readPixels(image, { ...center, width: 1, height: 1 }).data[3] !== 255) {
    throw new CodedError(ErrorCode.RENDER_FAILED, 'the exported image is transparent');
  }
}

async function renderFile(runtime, options) {
  const { photoBytes, format = 'jpeg', onProgress, signal, ...renderOptions } = options;

  async function reportProgress(fraction) {
    onProgress?.(fraction);
    // Lets React draw the progress, and handle touches, between passes.
    await new Promise((resolve) => setTimeout(resolve, 0));
    if (signal?.aborted) {
      throw new CodedError(ErrorCode.RENDER_FAILED, 'signal aborted the export');
    }
  }

  await reportProgress(0);
  const sourceImage = decodeImage(runtime.Skia, photoBytes);
  const texture = await renderEdit(runtime, sourceImage, {
    ...renderOptions,
    onPass: (fraction) => reportProgress(DECODE_SHARE + fraction * RENDER_SHARE),
  }).finally(() => sourceImage.dispose());
  const image = withScope((own) => copyToRaster(own(texture)));

  try {
    assertDrawn(image);
    await reportProgress(DECODE_SHARE + RENDER_SHARE);
    const bytes = encodeImage(image, format);
    onProgress?.(1);
    return { bytes, ...getImageSize(image) };
  } finally {
    image.dispose();
  }
}

/**
 * Applies `edit` to an imported photo and resolves to `{ bytes, width, height }`. Other options:
 * `readBrushBitmap(uri)`, `maxEdge`, `format` ('jpeg' or 'png'), `onProgress(fraction)`, `signal`.
 */
export function exportPhoto(runtime, options) {
  return runtime.runGpuTask(() => renderFile(runtime, options));
}
