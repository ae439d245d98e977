import sharp from 'sharp';

import { CodedError, ErrorCode } from '../../shared/errorCodes.js';

// Tried in order until the file is small enough.
const ENCODINGS = [
  { scale: 1, quality: 88 },
  { scale: 1, quality: 75 },
  { scale: 0.75, quality: 75 },
  { scale: 0.5, quality: 75 },
  { scale: 0.25, quality: 75 },
];

/** Returns `{ bytes, width, height }` within the limits. A JPEG that fits is not encoded again. */
export async function fitImage(jpegBytes, { maxByteCount, maxPixelCount }) {
  const { width, height } = await sharp(jpegBytes).metadata();
  const maxScale = Math.min(1, Math.sqrt(maxPixelCount / (width * height)));
  if (maxScale === 1 && jpegBytes.length <= maxByteCount)
    return { bytes: jpegBytes, width, height };

  for (const { scale, quality } of ENCODINGS) {
    const scaleEdge = (edge) => Math.max(1, Math.floor(edge * maxScale * scale));
    const { data, info } = await sharp(jpegBytes)
      .resize(scaleEdge(width), scaleEdge(height), { fit: 'fill' })
      .jpeg({ quality })
      .toBuffer({ resolveWithObject: true });
    if (data.length <= maxByteCount) return { bytes: data, width: info.width, height: info.height };
  }
  throw new CodedError(ErrorCode.NETWORK_REJECTED, `image does not fit in ${maxByteCount} bytes`);
}
