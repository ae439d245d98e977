import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { requireResult } from './runtime.js';
import { withScope } from './scope.js';
import { getImageSize } from './sizes.js';
import { AlphaType, ColorType, ImageFormat } from './skiaEnums.js';

const ENCODER_ARGUMENTS = { jpeg: [ImageFormat.JPEG, 90], png: [ImageFormat.PNG, 100] };

/** Copies `image` to main memory, where every thread and GPU context can read it. */
export function copyToRaster(image) {
  return requireResult(image.makeNonTextureImage(), 'copy an image to main memory');
}

/** Decodes a file that the app wrote itself, which is already upright, opaque and sRGB. */
export function decodeImage(Skia, bytes) {
  return withScope((own) => {
    // Data.fromBytes ignores a view's offset, so the bytes are copied to a buffer of their own.
    const image = Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(new Uint8Array(bytes))));
    if (!image) {
      throw new CodedError(ErrorCode.PHOTO_UNREADABLE, `${bytes.length} bytes are not an image`);
    }
    return copyToRaster(own(image));
  });
}

/** `format` is 'jpeg' or 'png'. */
export function encodeImage(image, format) {
  return requireResult(image.encodeToBytes(...ENCODER_ARGUMENTS[format]), `encode a ${format}`);
}

export function encodeDataUri(image) {
  return `data:image/jpeg;base64,${image.encodeToBase64(...ENCODER_ARGUMENTS.jpeg)}`;
}

/** Returns `{ width, height, data }` with four bytes (RGBA) per pixel. */
export function readPixels(image, { x = 0, y = 0, width, height } = getImageSize(image)) {
  const info = { width, height, colorType: ColorType.RGBA_8888, alphaType: AlphaType.Premul };
  return { width, height, data: requireResult(image.readPixels(x, y, info), 'read pixels') };
}
