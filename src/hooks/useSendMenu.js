import { useNavigation } from '@react-navigation/native';
import Link from 'lucide-react-native/icons/link';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import { useSelector } from 'react-redux';
import { getAlbumPath, getPhotoPath, getWebLink } from '../../functions/shared/links.js';
import { showErrorToast, showToast } from '../components/Toasts.js';
import { selectUserId } from '../store/sessionSlice.js';
import { describeLinkAudience } from '../utilities/linkAudience.js';
import { useActionMenu } from './useActionMenu.js';
import { useServices } from './useServices.js';

/** Returns functions that open the menu for sending a post or an album by link or by e-mail. */
export function useSendMenu() {
  const navigation = useNavigation();
  const { config, systemShare } = useServices();
  const userId = useSelector(selectUserId);
  const showActionMenu = useActionMenu();

  function openSendMenu({ title, item, path, mailParams }) {
    const url = getWebLink(config.webUrl, path);
    showActionMenu({
      title,
      message: describeLinkAudience(item, userId),
      actions: [
        {
          label: 'Copy link',
          icon: Link,
          onPress: () =>
            systemShare.copyText(url).then(() => showToast('Link copied'), showErrorToast),
        },
        {
          label: 'Share link',
          icon: Share,
          onPress: () => systemShare.shareLink(url).catch(showErrorToast),
        },
        {
          label: 'Send by e-mail',
          icon: Mail,
          onPress: () => navigation.navigate('SendMail', mailParams),
        },
      ],
    });
  }

  return {
    openPostSendMenu: (post) =>
      openSendMenu({
        title: 'Send this photo',
        item: post,
        path: getPhotoPath(post.id),
        mailParams: { post },
      }),
    openAlbumSendMenu: (album) =>
      openSendMenu({
        title: 'Send this album',
        item: album,
        path: getAlbumPath(album.id),
        mailParams: { album },
      }),
  };
}
