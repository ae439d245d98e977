import { useSelector } from 'react-redux';
import { requestConfirmation } from '../components/ConfirmDialog.js';
import { showErrorToast, showToast } from '../components/Toasts.js';
import { selectUserId } from '../store/sessionSlice.js';
import { useApi } from './useServices.js';

function getConsequence(post, userId) {
  if (post.ownerId !== userId) return 'The person who added it keeps the photo.';
  return post.visibility === 'album'
    ? 'The photo stays on your profile, where only you can see it.'
    : 'The photo stays on your profile.';
}

/** Returns `removeFromAlbum(album, post)`, which asks first and resolves to whether it removed. */
export function useRemoveFromAlbum() {
  const api = useApi();
  const userId = useSelector(selectUserId);

  return async function removeFromAlbum(album, post) {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo from the album?',
      message: getConsequence(post, userId),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return false;
    try {
      await api.albums.removePost(album.id, post.id);
      showToast('Removed from the album');
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
