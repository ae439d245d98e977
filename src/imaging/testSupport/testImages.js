import { Skia } from '@shopify/react-native-skia';
import { createNodeImagingRuntime } from '../../../scripts/nodeImagingRuntime.js';
import { exportPhoto } from '../exportPhoto.js';
import { decodeImage, encodeImage, readPixels } from '../images.js';
import { withScope } from '../scope.js';
import { AlphaType, ColorType } from '../skiaEnums.js';

export const runtime = createNodeImagingRuntime(Skia);

/** `getColor(x, y)` returns `[r, g, b]` or `[r, g, b, a]`. */
export function encodePng(width, height, getColor) {
  const data = new Uint8ClampedArray(4 * width * height).fill(255);
  for (let index = 0; index < width * height; index++) {
    data.set(getColor(index % width, Math.floor(index / width)), 4 * index);
  }
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };
  const image = Skia.Image.MakeImage(info, Skia.Data.fromBytes(new Uint8Array(data)), 4 * width);
  return withScope((own) => encodeImage(own(image), 'png'));
}

function toTestPixels(image) {
  const { width, height, data } = withScope((own) => readPixels(own(image)));
  function getPixel(x, y) {
    const offset = 4 * (Math.floor(y) * width + Math.floor(x));
    return [data[offset], data[offset + 1], data[offset + 2]];
  }
  return { width, height, data, getPixel };
}

/** Returns `{ width, height, data, getPixel(x, y) }`; `data` is RGBA and a pixel is `[r, g, b]`. */
export function decodePixels(bytes) {
  return toTestPixels(decodeImage(Skia, bytes));
}

/** Draws and disposes `picture`, and returns its pixels. */
export function drawPicturePixels(picture, { width, height }) {
  return withScope((own) => {
    const surface = own(Skia.Surface.Make(width, height));
    surface.getCanvas().drawPicture(own(picture));
    return toTestPixels(surface.makeImageSnapshot());
  });
}

/** Exports `edit` without loss and returns its pixels. */
export async function renderPixels(photoBytes, edit, options) {
  const { bytes } = await exportPhoto(runtime, { photoBytes, edit, format: 'png', ...options });
  return decodePixels(bytes);
}

export function createMask(fields) {
  return { id: 'mask', brushBitmapUri: null, colors: [], inverted: false, ...fields };
}

/** Each operation is `{ tool, params?, mask?, isMaskInverted? }`, and gets the id `op<index>`. */
export function createEdit(...operations) {
  return {
    operations: operations.map(({ mask, ...operation }, index) => ({
      id: `op${index}`,
      maskId: mask?.id ?? null,
      ...operation,
    })),
    masks: [...new Set(operations.map(({ mask }) => mask).filter(Boolean))],
  };
}
