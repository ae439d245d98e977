import { createStandInPhotoLibrary } from '../../dev/standInPhotoLibrary.js';

/** A photo library that a test controls. A photo is `{ bytes, location? }`. */
export function createFakePhotoLibrary({ fileStore }) {
  const permissions = { library: true, camera: true, gallery: true };
  const nextPhotos = [];
  const pendingPhotos = [];
  const savedPhotos = [];
  const transcodeRequests = [];
  let transcodedBytes = null;
  let isGalleryFull = false;

  const device = {
    isGranted: (permissionName) => permissions[permissionName],
    isGalleryFull: () => isGalleryFull,
    choosePhotos: async ({ source }) =>
      (source === 'pending' ? pendingPhotos : nextPhotos).splice(0),
    addToGallery: (bytes) => savedPhotos.push(bytes),
    async transcode(_bytes, options) {
      transcodeRequests.push(options);
      if (!transcodedBytes) throw new Error('the platform has no decoder for this file');
      return transcodedBytes;
    },
  };

  return {
    ...createStandInPhotoLibrary({ fileStore, device }),
    savedPhotos,
    transcodeRequests,

    /** Sets the result of the next pick or capture; without this call it is cancelled. */
    setNextPhotos(photos) {
      nextPhotos.splice(0, Infinity, ...photos);
    },
    setPendingPhoto(photo) {
      pendingPhotos.push(photo);
    },
    /** Sets what the platform's decoder returns; without this call it fails. */
    setTranscodedBytes(bytes) {
      transcodedBytes = bytes;
    },
    setPermission(permissionName, isGranted) {
      permissions[permissionName] = isGranted;
    },
    setGalleryFull(isFull) {
      isGalleryFull = isFull;
    },
  };
}
