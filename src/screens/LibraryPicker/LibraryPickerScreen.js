import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorNotice } from '../../components/ErrorNotice.js';
import { Grid } from '../../components/Grid.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useServices } from '../../hooks/useServices.js';
import { selectDrafts } from '../../store/draftsSlice.js';
import { spacing } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { DraftTile } from './DraftTile.js';
import { isPermissionError, PermissionRefusedState } from './PermissionRefusedState.js';
import { SourceCard } from './SourceCard.js';
import { useOpenPhoto } from './useOpenPhoto.js';

const SOURCE_CARDS = {
  library: {
    icon: Images,
    label: 'Library',
    detail: 'Choose a photo',
    fillColor: 'primary',
    color: 'onPrimary',
  },
  camera: {
    icon: Camera,
    label: 'Camera',
    detail: 'Take a new one',
    fillColor: 'accent',
    color: 'onAccent',
  },
};

export function LibraryPickerScreen({ navigation, route }) {
  const albumId = route.params?.albumId;
  const { photoLibrary } = useServices();
  const drafts = useSelector(selectDrafts);
  const openPhoto = useOpenPhoto(albumId);
  const [lastSource, setLastSource] = useState(null);
  const [error, setError] = useState(null);

  const [choosePhoto, isChoosing] = useAsyncAction(async (source) => {
    setError(null);
    setLastSource(source);
    const isFromCamera = source === 'camera';
    const [photo] = isFromCamera
      ? [await photoLibrary.takePhoto()]
      : await photoLibrary.pickPhotos({ maxCount: 1 });
    if (photo) await openPhoto(photo, { isFromCamera });
  }, setError);

  function openDraft(draftId) {
    setError(null);
    navigation.navigate('Editor', { draftId, albumId });
  }

  const header = (
    <View style={styles.header}>
      <View style={styles.sources}>
        {Object.entries(SOURCE_CARDS).map(([source, card]) => (
          <SourceCard
            key={source}
            {...card}
            isLoading={isChoosing && source === lastSource}
            onPress={() => choosePhoto(source)}
          />
        ))}
      </View>
      {error && <ErrorNotice message={getErrorMessage(error)} />}
      {drafts.length > 0 && <SectionTitle style={styles.title}>Keep editing</SectionTitle>}
    </View>
  );

  const isPermissionDenied = error !== null && isPermissionError(error);
  // Grid adds the bottom inset to its own content.
  const hasGrid = drafts.length > 0 && !isPermissionDenied;

  function renderContent() {
    if (isPermissionDenied) {
      return <PermissionRefusedState error={error} onDismiss={() => setError(null)} />;
    }
    if (hasGrid) {
      return (
        <Grid
          data={drafts}
          keyExtractor={({ id }) => id}
          header={header}
          renderCell={(draft) => <DraftTile draft={draft} onOpen={() => openDraft(draft.id)} />}
        />
      );
    }
    return (
      <ScrollView contentContainerStyle={styles.emptyContent}>
        {header}
        <EmptyState
          icon={Sparkles}
          title="Start with a photo"
          message="Your edits are kept here as you go."
          isScrollable={false}
        />
      </ScrollView>
    );
  }

  return (
    <Screen hasBottomInset={!hasGrid}>
      <AppBar title="New photo" leading="close" />
      {renderContent()}
    </Screen>
  );
}

const styles = StyleSheet.create({
  emptyContent: { flexGrow: 1, paddingHorizontal: spacing.lg },
  header: { gap: spacing.md, paddingTop: spacing.lg, paddingBottom: spacing.xs },
  sources: { flexDirection: 'row', gap: spacing.md },
  title: { marginTop: spacing.md },
});
