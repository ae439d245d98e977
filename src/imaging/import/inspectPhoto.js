import { imageDimensionsFromData } from 'image-dimensions';

import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { MAX_PHOTO_BYTES, MAX_PHOTO_EDGE, MIN_PHOTO_EDGE } from '../limits.js';
import { isPhotoTruncated } from './isPhotoTruncated.js';

const SKIA_FORMATS = ['jpeg', 'png', 'gif', 'webp'];
const OPAQUE_FORMATS = ['jpeg', 'heic'];

export function assertPhotoByteCount(byteCount) {
  if (byteCount === 0) throw new CodedError(ErrorCode.PHOTO_UNREADABLE, 'photo has 0 bytes');
  if (byteCount > MAX_PHOTO_BYTES) {
    const message = `photo has ${byteCount} bytes; the maximum is ${MAX_PHOTO_BYTES}`;
    throw new CodedError(ErrorCode.PHOTO_TOO_LARGE, message);
  }
}

/**
 * Validates a photo file by its content, without decoding its pixels. `needsTranscoding` is true if
 * Skia has no decoder for the format, or if the photo exceeds the maximum edge.
 */
export function inspectPhoto(bytes) {
  assertPhotoByteCount(bytes.length);
  const header = imageDimensionsFromData(bytes);
  // The platform may still decode an unknown format, such as TIFF or a raw file.
  if (!header) return { needsTranscoding: true, canHaveAlpha: true, isSizeChecked: false };

  const { type: format, width, height } = header;
  if (isPhotoTruncated(bytes, format)) {
    throw new CodedError(ErrorCode.PHOTO_UNREADABLE, `photo is truncated at ${bytes.length} bytes`);
  }
  if (Math.min(width, height) < MIN_PHOTO_EDGE) {
    const message = `photo is ${width}x${height}; the minimum edge is ${MIN_PHOTO_EDGE}`;
    throw new CodedError(ErrorCode.PHOTO_TOO_SMALL, message);
  }
  return {
    needsTranscoding: !SKIA_FORMATS.includes(format) || Math.max(width, height) > MAX_PHOTO_EDGE,
    canHaveAlpha: !OPAQUE_FORMATS.includes(format),
    isSizeChecked: true,
  };
}
