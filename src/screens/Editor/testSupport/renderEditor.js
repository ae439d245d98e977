import { screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { createTestDependencies, renderScreen } from '../../../../tests/support/renderScreen.js';
import { resolveOperations } from '../../../imaging/edit.js';
import { decodePixels } from '../../../imaging/testSupport/testImages.js';
import { selectDraft, startDrafts } from '../../../store/draftsSlice.js';
import { createDraft } from '../../../store/draftThunks.js';
import { EditorScreen } from '../EditorScreen.js';
import { layOutStage } from './editorActions.js';
import { createTwoColorPhoto } from './testPhoto.js';

const PHOTO_PATH = 'photos/source.png';

/** Opens a new draft of `photoBytes` in the Editor. `routes` add or replace screens. */
export async function renderEditor({ photoBytes = createTwoColorPhoto(), routes } = {}) {
  let dependencies = createTestDependencies();
  const { fileStore, keyValueStore } = dependencies.services;
  const { width, height } = decodePixels(photoBytes);
  await fileStore.writeBytes(PHOTO_PATH, photoBytes);
  const { id: draftId } = await dependencies.store.dispatch(
    createDraft({ path: PHOTO_PATH, width, height }),
  );
  const onRender = jest.fn();
  const ProfiledEditor = (props) => (
    <Profiler id="Editor" onRender={onRender}>
      <EditorScreen {...props} />
    </Profiler>
  );
  const renderRoutes = () =>
    renderScreen({ Editor: ProfiledEditor, ...routes }, { params: { draftId }, dependencies });

  const getDraft = () => selectDraft(dependencies.store.getState(), draftId);

  const rendered = renderRoutes();
  await layOutStage();
  return {
    ...rendered,
    draftId,
    /** Called for each React commit that updates a component of the Editor. */
    onRender,
    getDraft,
    getOperations: () => resolveOperations(getDraft()),
    /** Reopens the draft from storage alone, with a new store. */
    async restartEditor() {
      await screen.unmountAsync();
      dependencies = createTestDependencies({ fileStore, keyValueStore });
      await startDrafts(dependencies);
      renderRoutes();
    },
  };
}
