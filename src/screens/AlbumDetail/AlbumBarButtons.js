import { useNavigation } from '@react-navigation/native';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import LogOut from 'lucide-react-native/icons/log-out';
import Settings2 from 'lucide-react-native/icons/settings-2';
import Share from 'lucide-react-native/icons/share';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useSelector } from 'react-redux';
import { IconButton } from '../../components/IconButton.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useIsAlbumMember } from '../../hooks/useAlbumMembers.js';
import { useLeaveAlbum } from '../../hooks/useLeaveAlbum.js';
import { useSendMenu } from '../../hooks/useSendMenu.js';
import { selectUserId } from '../../store/sessionSlice.js';

export function AlbumBarButtons({ album }) {
  const navigation = useNavigation();
  const isOwner = useSelector(selectUserId) === album.ownerId;
  const isMember = useIsAlbumMember(album);
  const showActionMenu = useActionMenu();
  const { openAlbumSendMenu } = useSendMenu();
  const [leaveAlbum] = useLeaveAlbum(album.id);
  const openRoute = (routeName) => navigation.navigate(routeName, { albumId: album.id });

  function openMemberMenu() {
    showActionMenu({
      actions: [
        { label: 'See members', icon: UsersRound, onPress: () => openRoute('AlbumMembers') },
        { label: 'Leave album', icon: LogOut, isDestructive: true, onPress: leaveAlbum },
      ],
    });
  }

  return (
    <>
      <IconButton
        icon={Share}
        label="Send album"
        color="onPrimary"
        onPress={() => openAlbumSendMenu(album)}
      />
      {isOwner && (
        <IconButton
          icon={Settings2}
          label="Album settings"
          color="onPrimary"
          onPress={() => openRoute('AlbumSettings')}
        />
      )}
      {isMember && !isOwner && (
        <IconButton
          icon={Ellipsis}
          label="Album options"
          color="onPrimary"
          onPress={openMemberMenu}
        />
      )}
    </>
  );
}
