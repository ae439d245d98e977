import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect } from 'react';
import { useDispatch } from 'react-redux';

import { showErrorToast } from '../../components/Toasts.js';
import { useServices } from '../../hooks/useServices.js';
import { createDraft } from '../../store/draftThunks.js';
import { importPhoto } from '../../store/importPhoto.js';
import { createId } from '../../utilities/createId.js';

/** Returns `openPhoto(pickedPhoto, { isFromCamera })`, which opens a new draft in the Editor. */
export function useOpenPhoto(albumId) {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  return useCallback(
    async (pickedPhoto, { isFromCamera }) => {
      const photo = await dispatch(importPhoto(pickedPhoto, `photos/${createId()}.jpg`));
      const draft = await dispatch(createDraft({ ...photo, isFromCamera }));
      if (navigation.isFocused()) navigation.navigate('Editor', { draftId: draft.id, albumId });
    },
    [albumId, dispatch, navigation],
  );
}

/** Opens the photo that was being taken when Android destroyed the app, which has no other copy. */
export function usePendingPhoto() {
  const { photoLibrary } = useServices();
  const openPhoto = useOpenPhoto();
  useEffect(() => {
    photoLibrary
      .getPendingPhoto()
      .then((photo) => photo && openPhoto(photo, { isFromCamera: true }))
      .catch(showErrorToast);
  }, [openPhoto, photoLibrary]);
}
