import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { showErrorToast } from '../../components/Toasts.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { addPhotosToAlbum } from '../../store/addPhotosToAlbum.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';

const MAX_PICKED_PHOTO_COUNT = 50;

/**
 * Returns `openAddMenu`, the `progress` of a running import as `{ index, count }`, and the
 * `importErrors` of the photos that the last import left out.
 */
export function useAddPhotos(albumId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const { photoLibrary, system } = useServices();
  const userId = useSelector(selectUserId);
  const showActionMenu = useActionMenu();
  const [progress, setProgress] = useState(null);
  const [importErrors, setImportErrors] = useState([]);

  async function reportPickerError(error) {
    if (error.errorCode !== ErrorCode.LIBRARY_PERMISSION_DENIED) {
      showErrorToast(error);
      return;
    }
    const shouldOpenSettings = await requestConfirmation({
      title: 'Dapple can’t see your photos',
      message: getErrorMessage(error),
      confirmLabel: 'Open settings',
    });
    if (shouldOpenSettings) system.openSettings();
  }

  const [pickPhotos] = useAsyncAction(async () => {
    const pickedPhotos = await photoLibrary.pickPhotos({ maxCount: MAX_PICKED_PHOTO_COUNT });
    try {
      setImportErrors(await dispatch(addPhotosToAlbum(pickedPhotos, albumId, setProgress)));
    } finally {
      setProgress(null);
    }
  }, reportPickerError);

  function openAddMenu() {
    if (!userId) {
      navigation.navigate('SignIn', { shouldReturn: true });
      return;
    }
    showActionMenu({
      title: 'Add to this album',
      message: 'Everyone who can see the album will see your photos.',
      actions: [
        {
          label: 'Edit a photo first',
          icon: Sparkles,
          onPress: () => navigation.navigate('LibraryPicker', { albumId }),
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
