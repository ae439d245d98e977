import { convertToNormalizedJpeg } from '../imaging/import/decodePhoto.js';
import { assertPhotoByteCount, inspectPhoto } from '../imaging/import/inspectPhoto.js';
import { MAX_PHOTO_EDGE } from '../imaging/limits.js';

/** Validates the picked file and returns bytes that Skia can decode within the maximum edge. */
async function readDecodableBytes({ fileStore, photoLibrary }, uri) {
  assertPhotoByteCount(await fileStore.getByteCount(uri));
  const bytes = await fileStore.readBytes(uri);
  const { needsTranscoding, canHaveAlpha, isSizeChecked } = inspectPhoto(bytes);
  if (!needsTranscoding) return bytes;

  const copyUri = await photoLibrary.transcodePhoto(uri, { maxEdge: MAX_PHOTO_EDGE, canHaveAlpha });
  try {
    const copyBytes = await fileStore.readBytes(copyUri);
    if (!isSizeChecked) inspectPhoto(copyBytes);
    return copyBytes;
  } finally {
    await photoLibrary.removeTemporaryFile(copyUri);
  }
}

/**
 * Writes a picked photo to `path` as an upright, opaque sRGB JPEG without metadata, which can be
 * edited or uploaded. The picker's temporary copy is deleted, whether or not the import succeeds.
 */
export function importPhoto({ uri, location }, path) {
  return async (_dispatch, _getState, { services }) => {
    const { fileStore, imagingRuntime, photoLibrary } = services;
    try {
      const bytes = await readDecodableBytes(services, uri);
      const { jpegBytes, width, height } = convertToNormalizedJpeg(imagingRuntime.Skia, bytes);
      await fileStore.writeBytes(path, jpegBytes);
      return { path, width, height, location };
    } finally {
      await photoLibrary.removeTemporaryFile(uri);
    }
  };
}
