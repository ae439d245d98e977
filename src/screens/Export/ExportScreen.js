import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Images from 'lucide-react-native/icons/images';
import Send from 'lucide-react-native/icons/send';
import Share from 'lucide-react-native/icons/share';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';

import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { Screen } from '../../components/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useServices } from '../../hooks/useServices.js';
import { getGeometry } from '../../imaging/outputGeometry.js';
import { selectDraft } from '../../store/draftsSlice.js';
import { DarkTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { ExportPreview } from './ExportPreview.js';
import { ExportStatus } from './ExportStatus.js';
import { useGalleryExport } from './useGalleryExport.js';

export function ExportScreen({ navigation, route }) {
  const { draftId, albumId } = route.params;
  const insets = useSafeAreaInsets();
  const hasIcons = !useIsNarrowScreen();
  const { fileStore, systemShare } = useServices();
  const draft = useSelector((state) => selectDraft(state, draftId));
  const galleryExport = useGalleryExport(draftId);
  const { photo, isSaved, error } = galleryExport;
  // Leaving the screen cancels the export, so only Back is available until it ends.
  const isBusy = !isSaved && !error;
  const [sendToAnotherApp] = useAsyncAction(() => systemShare.shareFile(photo.uri));
  const output = getGeometry(draft, { width: draft.width, height: draft.height });

  function finishEditing() {
    if (albumId) navigation.popTo('AlbumDetail', { albumId });
    else navigation.popToTop();
  }

  return (
    <DarkTheme>
      <Screen hasBottomInset style={{ paddingTop: insets.top }}>
        <View style={styles.bar}>
          <IconButton icon={ArrowLeft} label="Back" onPress={() => navigation.goBack()} />
          <Button label="Done" variant="plain" isDisabled={isBusy} onPress={finishEditing} />
        </View>
        <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          <ExportPreview
            uri={photo?.uri ?? fileStore.getUri(draft.thumbnailPath ?? draft.sourcePath)}
            aspectRatio={output.width / output.height}
            isPending={!photo}
          />
          <ExportStatus {...galleryExport} />
          <View style={styles.actions}>
            <Button
              label="Share on Dapple"
              icon={hasIcons && Send}
              isDisabled={isBusy}
              onPress={() => navigation.navigate('Share', { draftId, albumId })}
            />
            <Button
              label="Send with another app"
              icon={hasIcons && Share}
              variant="secondary"
              isDisabled={!photo}
              onPress={sendToAnotherApp}
            />
            <Button
              label="Edit another photo"
              icon={hasIcons && Images}
              variant="plain"
              isDisabled={isBusy}
              onPress={() => navigation.popTo('LibraryPicker', { albumId })}
            />
          </View>
        </ScrollView>
      </Screen>
    </DarkTheme>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: 6,
    paddingRight: spacing.md,
  },
  content: { flexGrow: 1, gap: spacing.xl, paddingHorizontal: 20, paddingVertical: spacing.sm },
  actions: { gap: spacing.md },
});
