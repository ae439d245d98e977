import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE, MIN_PHOTO_EDGE } from '../limits.js';
import { withScope } from '../scope.js';
import { getImageSize } from '../sizes.js';
import { detectPhotoFormat, isPhotoTruncated } from './photoFormat.js';

const SKIA_FORMATS = ['jpeg', 'png', 'gif', 'webp'];
const OPAQUE_FORMATS = ['jpeg', 'heic'];

export function assertPhotoByteCount(byteCount) {
  if (byteCount > MAX_PHOTO_BYTES) {
    const message = `photo has ${byteCount} bytes; the maximum is ${MAX_PHOTO_BYTES}`;
    throw new CodedError(ErrorCode.PHOTO_TOO_LARGE, message);
  }
}

// Skia parses only the header here; it decodes pixels when they are first used.
function readPhotoSize(Skia, bytes) {
  return withScope((own) => {
    const image = Skia.Image.MakeImageFromEncoded(own(Skia.Data.fromBytes(new Uint8Array(bytes))));
    if (!image) throw new CodedError(ErrorCode.PHOTO_UNREADABLE, 'photo has no decodable header');
    return getImageSize(own(image));
  });
}

/**
 * Validates a photo file without decoding its pixels. `needsTranscoding` is true if Skia has no
 * decoder for the format, or if the photo exceeds the maximum edge.
 */
export function inspectPhoto(Skia, bytes) {
  assertPhotoByteCount(bytes.length);
  const format = detectPhotoFormat(bytes);
  if (isPhotoTruncated(bytes, format)) {
    throw new CodedError(ErrorCode.PHOTO_UNREADABLE, `photo is truncated at ${bytes.length} bytes`);
  }
  const canHaveAlpha = !OPAQUE_FORMATS.includes(format);
  if (!SKIA_FORMATS.includes(format)) return { needsTranscoding: true, canHaveAlpha };

  const { width, height } = readPhotoSize(Skia, bytes);
  if (Math.min(width, height) < MIN_PHOTO_EDGE) {
    const message = `photo is ${width}x${height}; the minimum edge is ${MIN_PHOTO_EDGE}`;
    throw new CodedError(ErrorCode.PHOTO_TOO_SMALL, message);
  }
  return { needsTranscoding: Math.max(width, height) > MAX_PHOTO_EDGE, canHaveAlpha };
}
