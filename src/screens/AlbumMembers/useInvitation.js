import { useNavigation } from '@react-navigation/native';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { showToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { formatCount } from '../../utilities/formatCount.js';

const VISIBILITY_CONFIRMATION = {
  title: 'Open this album to members?',
  message: 'Only you can see it now. Inviting someone changes it to Members.',
  confirmLabel: 'Change and invite',
};

/** Returns `[inviteFriends(userIds, role), isInviting]`. A successful invitation closes the screen. */
export function useInvitation(album) {
  const api = useApi();
  const navigation = useNavigation();
  const isPrivate = album.visibility === 'private';
  const [inviteFriends, isInviting] = useAsyncAction(async (userIds, role) => {
    if (isPrivate) await api.albums.updateAlbum(album.id, { visibility: 'members' });
    await api.albums.inviteMembers(album.id, userIds, role);
    showToast(`Invited ${formatCount(userIds.length, 'friend')}`);
    if (navigation.isFocused()) navigation.goBack();
  });

  async function confirmInvitation(userIds, role) {
    const isConfirmed = !isPrivate || (await requestConfirmation(VISIBILITY_CONFIRMATION));
    if (isConfirmed) await inviteFriends(userIds, role);
  }

  return [confirmInvitation, isInviting];
}
