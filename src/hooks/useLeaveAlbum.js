import { useNavigation } from '@react-navigation/native';
import { requestConfirmation } from '../components/ConfirmDialog.js';
import { showToast } from '../components/Toasts.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useApi } from './useServices.js';

/** Returns `[leaveAlbum, isLeaving]`. Leaving asks first, then returns to the Albums tab. */
export function useLeaveAlbum(albumId) {
  const api = useApi();
  const navigation = useNavigation();
  return useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Leave this album?',
      message:
        'You’ll need a new invitation to rejoin. Your photos stay in it until you take them out.',
      confirmLabel: 'Leave',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.albums.leaveAlbum(albumId);
    showToast('You left the album');
    navigation.popTo('Tabs', { screen: 'Albums' });
  });
}
