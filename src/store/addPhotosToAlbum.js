import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';
import { createId } from '../utilities/createId.js';
import { selectUnsavedAlbum } from './albumChoices.js';
import { importPhoto } from './importPhoto.js';
import { selectUserId } from './sessionSlice.js';
import { enqueueUpload } from './uploadsSlice.js';

function getShareOptions(state, album) {
  return {
    albumId: album.id,
    // The album's owner can widen it before a queued photo arrives.
    maxAlbumVisibility: album.visibility,
    // Uploads finish in any order, so each one must be able to create an unsaved album.
    newAlbum: selectUnsavedAlbum(state, album.id)?.newAlbum ?? null,
  };
}

/**
 * Queues picked photos for an album without editing them, and resolves to the errors of those that
 * were left out. Each upload is a re-encoded copy, so neither the file's metadata nor its location
 * leaves the device.
 */
export function addPhotosToAlbum(pickedPhotos, album, onProgress) {
  return async (dispatch, getState, { services }) => {
    const userId = selectUserId(getState());
    const path = `imports/${createId()}.jpg`;
    const errors = [];

    async function addPhoto(pickedPhoto) {
      await dispatch(importPhoto(pickedPhoto, path));
      if (selectUserId(getState()) !== userId) {
        throw new CodedError(
          ErrorCode.UNAUTHENTICATED,
          `user ${userId} signed out during the import`,
        );
      }
      await dispatch(enqueueUpload({ path, shareOptions: getShareOptions(getState(), album) }));
    }

    // In sequence, because each import holds a full-size image in memory.
    for (const [index, pickedPhoto] of pickedPhotos.entries()) {
      onProgress({ index, count: pickedPhotos.length });
      await addPhoto(pickedPhoto).catch((error) => errors.push(error));
    }
    await services.fileStore.remove(path);
    return errors;
  };
}
