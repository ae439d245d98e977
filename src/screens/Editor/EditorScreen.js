import { useIsFocused } from '@react-navigation/native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useSelector } from 'react-redux';
import { ConfirmDialogHost } from '../../components/ConfirmDialog.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Screen } from '../../components/Screen.js';
import { showErrorToast } from '../../components/Toasts.js';
import { selectDraft } from '../../store/draftsSlice.js';
import { DarkTheme } from '../../styles/theme.js';
import { EditorSkeleton } from './EditorSkeleton.js';
import { TopBar } from './TopBar.js';
import { useRenderer } from './useRenderer.js';
import { Workspace } from './Workspace.js';

export function EditorScreen({ navigation, route }) {
  const { draftId, albumId } = route.params;
  const draft = useSelector((state) => selectDraft(state, draftId));
  const { renderer, updateThumbnail, error, retry } = useRenderer(draftId);
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const closeEditor = () => navigation.goBack();
  const errorActions = [
    { label: 'Retry', onPress: retry },
    {
      label: 'Choose another photo',
      onPress: () => navigation.popTo('LibraryPicker', { albumId }),
    },
  ];

  function openScreen(routeName) {
    updateThumbnail().catch(showErrorToast);
    navigation.navigate(routeName, { draftId, albumId });
  }

  return (
    <DarkTheme>
      {/* The app's own host would show a dialog in the system's theme. */}
      <ConfirmDialogHost isActive={isFocused}>
        <Screen style={{ paddingTop: insets.top }}>
          {draft && renderer ? (
            <Workspace
              draft={draft}
              renderer={renderer}
              onClose={closeEditor}
              onSave={() => openScreen('Export')}
              onShare={() => openScreen('Share')}
            />
          ) : (
            <>
              <TopBar closeLabel="Close editor" onClose={closeEditor} />
              {error ? <ErrorState error={error} actions={errorActions} /> : <EditorSkeleton />}
            </>
          )}
        </Screen>
      </ConfirmDialogHost>
    </DarkTheme>
  );
}
