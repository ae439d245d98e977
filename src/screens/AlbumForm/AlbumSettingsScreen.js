import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { AlbumPlaceholder } from '../../components/albums/AlbumPlaceholder.js';
import { AppBar } from '../../components/AppBar.js';
import { Button } from '../../components/Button.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { FormWithSubmitBar } from '../../components/FormWithSubmitBar.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/Toasts.js';
import { useAlbum } from '../../hooks/useAlbum.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { useApi } from '../../hooks/useServices.js';
import { AlbumFields } from './AlbumFields.js';
import { confirmVisibilityChange } from './confirmVisibilityChange.js';

const DELETION_CONFIRMATION = {
  title: 'Delete this album?',
  message:
    'Everyone keeps their own photos. Those shared only with this album become private. This can’t be undone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

function getFormValues({ title, description, visibility, contributorMode, lat, lng, placeName }) {
  const location = lat === null ? null : { lat, lng, placeName };
  return { title, description, visibility, contributorMode, location };
}

/** An unedited value is not sent: it can be older than the server's, and undo a later change. */
function getChangedValues(album, values) {
  const storedValues = getFormValues(album);
  const isChanged = ([name, value]) => JSON.stringify(value) !== JSON.stringify(storedValues[name]);
  return Object.fromEntries(Object.entries(values).filter(isChanged));
}

function AlbumSettingsForm({ album }) {
  const api = useApi();
  const navigation = useNavigation();
  // `album` can start as the device's older copy; the server's then updates the unedited fields.
  const { control, formState, handleSubmit } = useForm({
    values: getFormValues(album),
    resetOptions: { keepDirtyValues: true },
  });
  const skipPrompt = useDiscardPrompt(formState.isDirty);

  const [saveAlbum, isSaving] = useAsyncAction(async (values) => {
    await api.albums.updateAlbum(album.id, getChangedValues(album, values));
    skipPrompt();
    showToast('Album updated');
    if (navigation.isFocused()) navigation.goBack();
  });

  const [deleteAlbum, isDeleting] = useAsyncAction(async () => {
    await api.albums.deleteAlbum(album.id);
    skipPrompt();
    showToast('Album deleted');
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Albums' });
  });

  async function confirmSave(values) {
    if (await confirmVisibilityChange(album, values.visibility)) await saveAlbum(values);
  }

  async function confirmDeletion() {
    if (await requestConfirmation(DELETION_CONFIRMATION)) await deleteAlbum();
  }

  return (
    <FormWithSubmitBar
      label="Save"
      isLoading={isSaving}
      isDisabled={isDeleting}
      onPress={handleSubmit(confirmSave)}
    >
      <AlbumFields control={control} />
      <Button
        label="Delete album"
        icon={Trash2}
        variant="plain"
        color="error"
        isLoading={isDeleting}
        onPress={confirmDeletion}
      />
    </FormWithSubmitBar>
  );
}

export function AlbumSettingsScreen({ route }) {
  const { album, ...albumStatus } = useAlbum(route.params.albumId);
  // A deleted album disappears before its call returns; the form stays until then.
  const [shownAlbum, setShownAlbum] = useState(album);
  if (album && album !== shownAlbum) setShownAlbum(album);

  return (
    <Screen>
      <AppBar title="Album settings" />
      <OfflineBanner message="You’re offline. Connect to save changes." />
      {shownAlbum ? (
        <AlbumSettingsForm album={shownAlbum} />
      ) : (
        <AlbumPlaceholder {...albumStatus} />
      )}
    </Screen>
  );
}
