import { CodedError, ErrorCode } from '../functions/shared/errorCodes.js';

const PERMISSION_ERROR_CODES = {
  library: ErrorCode.LIBRARY_PERMISSION_DENIED,
  camera: ErrorCode.CAMERA_PERMISSION_DENIED,
  gallery: ErrorCode.GALLERY_PERMISSION_DENIED,
};

/**
 * Implements the interface of src/services/photoLibrary.js on a simulated `device`:
 * - `isGranted(permissionName)`, `isGalleryFull()`
 * - `choosePhotos({ source, maxCount })` resolves to a list of `{ bytes, location }`; `source` is
 *   `library`, `avatar`, `camera` or `pending`
 * - `transcode(bytes, options)` resolves to JPEG or PNG bytes
 * - `addToGallery(bytes)`
 */
export function createStandInPhotoLibrary({ fileStore, device }) {
  const pathsByUri = new Map();
  let fileCount = 0;

  async function writeTemporaryFile(bytes) {
    fileCount += 1;
    const path = `picked/${fileCount}.jpg`;
    await fileStore.writeBytes(path, bytes);
    const uri = fileStore.getUri(path);
    pathsByUri.set(uri, path);
    return uri;
  }

  function assertGranted(permissionName) {
    if (device.isGranted(permissionName)) return;
    const errorCode = PERMISSION_ERROR_CODES[permissionName];
    throw new CodedError(errorCode, `${permissionName} permission is denied`);
  }

  async function pickFrom(source, maxCount = 1) {
    const photos = await device.choosePhotos({ source, maxCount });
    return Promise.all(
      photos.slice(0, maxCount).map(async ({ bytes, location = null }) => ({
        uri: await writeTemporaryFile(bytes),
        location,
      })),
    );
  }

  async function pickOneFrom(source) {
    const [photo = null] = await pickFrom(source);
    return photo;
  }

  return {
    async pickPhotos({ maxCount }) {
      assertGranted('library');
      return pickFrom('library', maxCount);
    },

    async pickAvatar() {
      assertGranted('library');
      return pickOneFrom('avatar');
    },

    async takePhoto() {
      assertGranted('camera');
      return pickOneFrom('camera');
    },

    getPendingPhoto: () => pickOneFrom('pending'),

    async transcodePhoto(uri, options) {
      const bytes = await device
        .transcode(await fileStore.readBytes(uri), options)
        .catch((cause) => {
          throw new CodedError(ErrorCode.PHOTO_UNREADABLE, cause.message, { cause });
        });
      return writeTemporaryFile(bytes);
    },

    removeTemporaryFile: (uri) => fileStore.remove(pathsByUri.get(uri)),

    async saveToGallery(uri) {
      assertGranted('gallery');
      if (device.isGalleryFull()) {
        throw new CodedError(ErrorCode.STORAGE_WRITE_FAILED, 'no space left on device');
      }
      await device.addToGallery(await fileStore.readBytes(uri));
    },
  };
}
