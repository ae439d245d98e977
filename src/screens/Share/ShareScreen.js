import { Image } from 'expo-image';
import Send from 'lucide-react-native/icons/send';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { Screen } from '../../components/Screen.js';
import { CaptionField } from '../../components/sharing/CaptionField.js';
import { OptionsForm } from '../../components/sharing/OptionsForm.js';
import { useOpenSignIn } from '../../hooks/useOpenSignIn.js';
import { useServices } from '../../hooks/useServices.js';
import { selectUnsavedAlbum } from '../../store/albumChoices.js';
import { selectDraft } from '../../store/draftsSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { enqueueUpload } from '../../store/uploadsSlice.js';
import { createShareOptions } from '../../uploads/shareOptions.js';
import { getPlaceName } from '../../utilities/gazetteer.js';
import { ShareFields } from './ShareFields.js';
import { useDraftExport } from './useDraftExport.js';

const DISCARD_PROMPT = {
  title: 'Discard this post?',
  message: 'Your edits are kept. The caption and sharing choices will be lost.',
};

// The coordinates in a photo's metadata have no name.
async function addPlaceName(location, gazetteer) {
  if (!location || location.placeName) return location;
  return { ...location, placeName: getPlaceName(await gazetteer.loadPlaces(), location) };
}

export function ShareScreen({ navigation, route }) {
  const { draftId, albumId = null } = route.params;
  const dispatch = useDispatch();
  const openSignIn = useOpenSignIn();
  const { fileStore, gazetteer, haptics } = useServices();
  const userId = useSelector(selectUserId);
  // A link can open an album over this screen, and editing a photo there deletes an unedited draft.
  const draft = useSelector((state) => selectDraft(state, draftId));
  const newAlbum = useSelector((state) => selectUnsavedAlbum(state, albumId)?.newAlbum ?? null);
  const form = useForm({
    defaultValues: createShareOptions({ albumId, newAlbum, location: draft?.location ?? null }),
  });
  const getExport = useDraftExport(draftId);

  async function postPhoto(options) {
    const location = await addPlaceName(options.location, gazetteer);
    const { path } = await getExport();
    await dispatch(enqueueUpload({ path, shareOptions: { ...options, location } }));
    haptics.playSuccess();
  }

  function showUpload() {
    const isInOriginAlbum = Boolean(albumId) && form.getValues('albumId') === albumId;
    if (isInOriginAlbum) navigation.popTo('AlbumDetail', { albumId });
    else navigation.popTo('Tabs', { screen: 'Feed' });
  }

  const photoUri = draft && fileStore.getUri(draft.thumbnailPath ?? draft.sourcePath);

  return (
    <Screen>
      <AppBar title="Share" />
      <OfflineBanner
        message={userId ? 'You’re offline. It will post when you’re back.' : undefined}
      />
      <OptionsForm
        form={form}
        submitLabel="Post"
        buttonProps={userId ? null : { label: 'Sign in to post', onPress: openSignIn }}
        discardPrompt={DISCARD_PROMPT}
        onSubmit={postPhoto}
        onDone={showUpload}
      >
        <CaptionField
          control={form.control}
          photo={<Image source={photoUri} style={StyleSheet.absoluteFill} />}
        />
        {userId ? (
          <ShareFields form={form} />
        ) : (
          <EmptyState
            icon={Send}
            title="Sign in to share"
            message="Your photo and caption will wait here."
            isScrollable={false}
          />
        )}
      </OptionsForm>
    </Screen>
  );
}
