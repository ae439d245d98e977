import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { AlbumPlaceholder } from '../../components/albums/AlbumPlaceholder.js';
import { AppBar } from '../../components/AppBar.js';
import { Button } from '../../components/Button.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { showToast } from '../../components/Toasts.js';
import { useAlbum } from '../../hooks/useAlbum.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { useApi } from '../../hooks/useServices.js';
import { spacing } from '../../styles/tokens.js';
import { AlbumFields } from './AlbumFields.js';
import { confirmVisibilityChange } from './confirmVisibilityChange.js';

function getFormValues({ title, description, visibility, contributorMode, lat, lng, placeName }) {
  const location = lat === null ? null : { lat, lng, placeName };
  return { title, description, visibility, contributorMode, location };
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

  const [saveAlbum, isSaving] = useAsyncAction(async (fields) => {
    if (!(await confirmVisibilityChange(album, fields.visibility))) return;
    await api.albums.updateAlbum(album.id, fields);
    skipPrompt();
    showToast('Album updated');
    navigation.goBack();
  });

  const [deleteAlbum, isDeleting] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: 'Delete this album?',
      message:
        'Everyone keeps their own photos. Those shared only with this album become private. This can’t be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.albums.deleteAlbum(album.id);
    skipPrompt();
    showToast('Album deleted');
    navigation.popTo('Tabs', { screen: 'Albums' });
  });

  return (
    <FormScrollView contentContainerStyle={styles.form}>
      <AlbumFields control={control} />
      <View style={styles.buttons}>
        <Button
          label="Save"
          isLoading={isSaving}
          isDisabled={isDeleting}
          onPress={handleSubmit(saveAlbum)}
        />
        <Button
          label="Delete album"
          icon={Trash2}
          variant="plain"
          color="error"
          isLoading={isDeleting}
          onPress={deleteAlbum}
        />
      </View>
    </FormScrollView>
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

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  buttons: { marginTop: 'auto' },
});
