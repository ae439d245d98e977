import { useNavigation } from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import Download from 'lucide-react-native/icons/download';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Flag from 'lucide-react-native/icons/flag';
import ImageMinus from 'lucide-react-native/icons/image-minus';
import MapPin from 'lucide-react-native/icons/map-pin';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import Trash from 'lucide-react-native/icons/trash';
import Users from 'lucide-react-native/icons/users';
import { useDispatch, useSelector } from 'react-redux';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useBlock } from '../../hooks/useBlock.js';
import { usePermissionErrorHandler } from '../../hooks/usePermissionErrorHandler.js';
import { useRemoveFromAlbum } from '../../hooks/useRemoveFromAlbum.js';
import { useReport } from '../../hooks/useReport.js';
import { useSendMenu } from '../../hooks/useSendMenu.js';
import { useServices } from '../../hooks/useServices.js';
import { deletePost, savePostToGallery } from '../../store/postThunks.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { requestConfirmation } from '../ConfirmDialog.js';
import { IconButton } from '../IconButton.js';
import { showErrorToast, showToast } from '../Toasts.js';

const DELETE_CONFIRMATION = {
  title: 'Delete this photo?',
  message:
    'The photo, its comments and its likes will be gone for everyone. Copies already sent to other networks or by e-mail stay there.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Opens a post's menu. `onRemoved` runs when an action deletes the post or hides it from the user. */
export function PostMenuButton({ post, album, onRemoved, ...buttonProps }) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { haptics } = useServices();
  const userId = useSelector(selectUserId);
  const showActionMenu = useActionMenu();
  const { openPostSendMenu } = useSendMenu();
  const removeFromAlbum = useRemoveFromAlbum();
  const sendReport = useReport();
  const blockUser = useBlock();
  const handleSaveError = usePermissionErrorHandler();

  const isOwnPost = post.ownerId === userId;
  const openScreen = (routeName) => navigation.navigate(routeName, { postId: post.id });
  const notifyIfRemoved = (isRemoved) => isRemoved && onRemoved?.();

  async function saveToGallery() {
    await dispatch(savePostToGallery(post));
    haptics.playSuccess();
    showToast('Saved to your gallery');
  }

  async function confirmDeletion() {
    if (!(await requestConfirmation(DELETE_CONFIRMATION))) return;
    const deletion = dispatch(deletePost(post.id));
    // Leaving first keeps the screen from showing the post as unavailable.
    onRemoved?.();
    await deletion;
    showToast('Photo deleted');
  }

  const sendAction = {
    label: 'Share by e-mail or link',
    icon: Share,
    onPress: () => openPostSendMenu(post),
  };
  const removeAction = {
    label: 'Remove from album',
    icon: ImageMinus,
    // Another person's post can become unreadable once it is out of the album.
    onPress: () => removeFromAlbum(post, isOwnPost ? undefined : onRemoved),
  };
  const ownerActions = [
    { label: 'Edit caption', icon: Pencil, onPress: () => openScreen('EditCaption') },
    { label: 'Edit location', icon: MapPin, onPress: () => openScreen('EditLocation') },
    { label: 'Change sharing', icon: Users, onPress: () => openScreen('ChangeSharing') },
    sendAction,
    {
      label: 'Save to gallery',
      icon: Download,
      onPress: () => saveToGallery().catch(handleSaveError),
    },
    post.albumId && removeAction,
    {
      label: 'Delete photo',
      icon: Trash,
      isDestructive: true,
      onPress: () => confirmDeletion().catch(showErrorToast),
    },
  ];
  const viewerActions = [
    sendAction,
    album?.ownerId === userId && removeAction,
    userId && {
      label: 'Report photo',
      icon: Flag,
      isDestructive: true,
      onPress: () => sendReport('post', post.id).then(notifyIfRemoved),
    },
    userId && {
      label: 'Block this person',
      icon: Ban,
      isDestructive: true,
      onPress: () => blockUser(post.ownerId).then(notifyIfRemoved),
    },
  ];

  const actions = isOwnPost ? ownerActions : viewerActions;
  return (
    <IconButton
      icon={Ellipsis}
      label="Photo options"
      onPress={() => showActionMenu({ actions })}
      {...buttonProps}
    />
  );
}
