import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useSelector } from 'react-redux';
import {
  DEFAULT_ALBUM_VISIBILITY,
  getDefaultContributorMode,
} from '../../components/albums/albumForm.js';
import { AppBar } from '../../components/AppBar.js';
import { FormWithSubmitBar } from '../../components/FormWithSubmitBar.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { SignedOutState } from '../../components/SignedOutState.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { useApi } from '../../hooks/useServices.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { createId } from '../../utilities/createId.js';
import { AlbumFields } from './AlbumFields.js';

function NewAlbumForm({ initialVisibility = DEFAULT_ALBUM_VISIBILITY }) {
  const api = useApi();
  const navigation = useNavigation();
  // One id for every attempt, so that a retry after a lost response creates no second album.
  const [albumId] = useState(createId);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: {
      title: '',
      description: '',
      visibility: initialVisibility,
      contributorMode: getDefaultContributorMode(initialVisibility),
      location: null,
    },
  });
  const skipPrompt = useDiscardPrompt(formState.isDirty);
  const [createAlbum, isCreating] = useAsyncAction(async (fields) => {
    await api.albums.createAlbum(albumId, fields);
    skipPrompt();
    if (navigation.isFocused()) navigation.replace('AlbumDetail', { albumId });
  });

  return (
    <FormWithSubmitBar
      label="Create album"
      isLoading={isCreating}
      onPress={handleSubmit(createAlbum)}
    >
      <AlbumFields
        control={control}
        onVisibilityChange={(visibility) =>
          setValue('contributorMode', getDefaultContributorMode(visibility))
        }
      />
    </FormWithSubmitBar>
  );
}

export function NewAlbumScreen({ route }) {
  const userId = useSelector(selectUserId);
  return (
    <Screen>
      <AppBar title="New album" />
      <OfflineBanner message="You’re offline. You can still start an album when you share a photo." />
      {userId ? (
        <NewAlbumForm initialVisibility={route.params?.visibility} />
      ) : (
        <SignedOutState
          icon={Images}
          title="Start an album"
          message="Sign in to make an album and invite friends."
        />
      )}
    </Screen>
  );
}
