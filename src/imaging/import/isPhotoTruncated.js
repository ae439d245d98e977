const JPEG_START_OF_SCAN = 0xda;
const JPEG_END_OF_IMAGE = [0xff, 0xd9];
const PNG_END_CHUNK = [0x49, 0x45, 0x4e, 0x44];
const GIF_TRAILER = [0x00, 0x3b];

function findLastSequence(bytes, sequence) {
  for (let index = bytes.length - sequence.length; index >= 0; index -= 1) {
    if (bytes[index] !== sequence[0]) continue;
    if (sequence.every((value, offset) => bytes[index + offset] === value)) return index;
  }
  return -1;
}

// Skips whole segments, because the EXIF segment may hold a thumbnail with markers of its own.
function findJpegScanOffset(bytes) {
  let offset = 2;
  while (offset < bytes.length) {
    const isMarker = bytes[offset] === 0xff && bytes[offset + 1] !== 0xff;
    if (isMarker && bytes[offset + 1] === JPEG_START_OF_SCAN) break;
    offset += isMarker ? 2 + ((bytes[offset + 2] << 8) | bytes[offset + 3]) : 1;
  }
  return offset;
}

function getRiffByteCount(bytes) {
  return 8 + new DataView(bytes.buffer, bytes.byteOffset).getUint32(4, true);
}

const TRUNCATION_CHECKS = {
  jpeg: (bytes) => findLastSequence(bytes, JPEG_END_OF_IMAGE) < findJpegScanOffset(bytes),
  png: (bytes) => findLastSequence(bytes, PNG_END_CHUNK) === -1,
  gif: (bytes) => findLastSequence(bytes, GIF_TRAILER) === -1,
  webp: (bytes) => bytes.length < getRiffByteCount(bytes),
};

/** Decoders report no error for a truncated file; they leave its missing rows blank. */
export function isPhotoTruncated(bytes, format) {
  return TRUNCATION_CHECKS[format]?.(bytes) ?? false;
}
