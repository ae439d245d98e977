import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Eye from 'lucide-react-native/icons/eye';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import UserRoundMinus from 'lucide-react-native/icons/user-round-minus';
import { ROLE_LABELS } from '../../components/albums/albumLabels.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { IconButton } from '../../components/IconButton.js';
import { UserRow } from '../../components/people/UserRow.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useOptimisticValue } from '../../hooks/useOptimisticValue.js';
import { useApi } from '../../hooks/useServices.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';

export function MemberRow({ member, canManage }) {
  const { albumId, userId } = member;
  const api = useApi();
  const showActionMenu = useActionMenu();
  const name = useUserSummary(userId)?.displayName ?? 'this member';
  const [role, changeRole] = useOptimisticValue(
    member.role,
    (newRole) => api.albums.setMemberRole(albumId, userId, newRole),
    userId,
  );

  const [removeMember] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Remove ${name}?`,
      message: 'They’ll stop being a member. The photos they added stay in the album.',
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) await api.albums.removeMember(albumId, userId);
  });

  function openMenu() {
    showActionMenu({
      title: name,
      actions: [
        role === 'viewer'
          ? { label: 'Make contributor', icon: ImagePlus, onPress: () => changeRole('contributor') }
          : { label: 'Make viewer', icon: Eye, onPress: () => changeRole('viewer') },
        {
          label: 'Remove from album',
          icon: UserRoundMinus,
          isDestructive: true,
          onPress: removeMember,
        },
      ],
    });
  }

  const menuButton = <IconButton icon={Ellipsis} label={`Manage ${name}`} onPress={openMenu} />;
  return (
    <UserRow
      userId={userId}
      detail={ROLE_LABELS[role]}
      trailing={canManage && role !== 'owner' && menuButton}
    />
  );
}
