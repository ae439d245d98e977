import { useNavigation } from '@react-navigation/native';
import { requestConfirmation } from '../components/ConfirmDialog.js';
import { showToast } from '../components/Toasts.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useApi } from './useServices.js';

const CONFIRMATION = {
  title: 'Leave this album?',
  message:
    'You’ll need a new invitation to rejoin. Your photos stay in it until you take them out.',
  confirmLabel: 'Leave',
  isDestructive: true,
};

/** Returns `[leaveAlbum, isLeaving]`. Leaving shows a confirmation, then opens the Albums tab. */
export function useLeaveAlbum(albumId) {
  const api = useApi();
  const navigation = useNavigation();
  const [leaveAlbum, isLeaving] = useAsyncAction(async () => {
    await api.albums.leaveAlbum(albumId);
    showToast('You left the album');
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Albums' });
  });

  async function confirmLeaving() {
    if (await requestConfirmation(CONFIRMATION)) await leaveAlbum();
  }

  return [confirmLeaving, isLeaving];
}
