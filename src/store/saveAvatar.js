import { getAvatarKey } from '../../functions/shared/mediaKeys.js';
import { createId } from '../utilities/createId.js';
import { importPhoto } from './importPhoto.js';
import { selectUserId } from './sessionSlice.js';

/** Uploads a picked photo, without its metadata, and makes it the signed-in user's avatar. */
export function saveAvatar(pickedPhoto) {
  return async (dispatch, getState, { services, api }) => {
    const { fileStore, mediaStore } = services;
    const avatarKey = getAvatarKey(selectUserId(getState()), createId());
    const { path } = await dispatch(importPhoto(pickedPhoto, 'avatar.jpg'));
    try {
      await mediaStore.upload(fileStore.getUri(path), avatarKey);
      await api.users.updateProfile({ avatarKey });
    } finally {
      await fileStore.remove(path);
    }
  };
}
