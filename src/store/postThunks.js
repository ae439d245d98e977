import { removeFeedPost } from './feedSlice.js';
import { cancelUpload, clearDoneUploads } from './uploadsSlice.js';

export function deletePost(postId) {
  return async (dispatch, getState, { api }) => {
    await api.posts.deletePost(postId);
    dispatch(removeFeedPost(postId));
    await dispatch(clearDoneUploads([postId]));
    // After a lost response, the post's job is still waiting to retry.
    await dispatch(cancelUpload(postId));
  };
}

export function savePostToGallery(post) {
  return async (dispatch, getState, { services }) => {
    const { fileStore, mediaStore, photoLibrary } = services;
    const path = `downloads/${post.id}.jpg`;
    try {
      await fileStore.writeBytes(path, await mediaStore.download(post.storageKey));
      await photoLibrary.saveToGallery(fileStore.getUri(path));
    } finally {
      await fileStore.remove(path);
    }
  };
}
