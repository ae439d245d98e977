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

/** Returns `removeFromAlbum(post, onConfirmed?)`, which shows a confirmation first. */
export function useRemoveFromAlbum() {
  const api = useApi();
  const userId = useSelector(selectUserId);

  return async function removeFromAlbum(post, onConfirmed) {
    const isConfirmed = await requestConfirmation({
      title: 'Remove this photo from the album?',
      message: getConsequence(post, userId),
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    onConfirmed?.();
    await api.albums
      .removePost(post.albumId, post.id)
      .then(() => showToast('Removed from the album'), showErrorToast);
  };
}
