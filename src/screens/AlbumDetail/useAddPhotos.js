import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useOpenSignIn } from '../../hooks/useOpenSignIn.js';
import { usePermissionErrorHandler } from '../../hooks/usePermissionErrorHandler.js';
import { useServices } from '../../hooks/useServices.js';
import { addPhotosToAlbum } from '../../store/addPhotosToAlbum.js';
import { selectUserId } from '../../store/sessionSlice.js';

const MAX_PICKED_PHOTO_COUNT = 50;

/**
 * Returns `openAddMenu`, the `progress` of a running import as `{ index, count }`, and the
 * `importErrors` of the photos that the last import left out.
 */
export function useAddPhotos(album) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openSignIn = useOpenSignIn();
  const { photoLibrary } = useServices();
  const userId = useSelector(selectUserId);
  const showActionMenu = useActionMenu();
  const handlePickerError = usePermissionErrorHandler();
  const [progress, setProgress] = useState(null);
  const [importErrors, setImportErrors] = useState([]);

  const [pickPhotos] = useAsyncAction(async () => {
    const pickedPhotos = await photoLibrary.pickPhotos({ maxCount: MAX_PICKED_PHOTO_COUNT });
    try {
      setImportErrors(await dispatch(addPhotosToAlbum(pickedPhotos, album, setProgress)));
    } finally {
      setProgress(null);
    }
  }, handlePickerError);

  function openAddMenu() {
    if (!userId) {
      openSignIn();
      return;
    }
    showActionMenu({
      title: 'Add to this album',
      message: 'Everyone who can see the album will see your photos.',
      actions: [
        {
          label: 'Edit a photo first',
          icon: Sparkles,
          onPress: () => navigation.navigate('LibraryPicker', { albumId: album.id }),
        },
        {
          label: `Add up to ${MAX_PICKED_PHOTO_COUNT} as they are`,
          icon: Images,
          onPress: pickPhotos,
        },
      ],
    });
  }

  return { openAddMenu, progress, importErrors, clearImportErrors: () => setImportErrors([]) };
}
