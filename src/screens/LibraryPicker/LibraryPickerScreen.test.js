import { screen, waitFor } from '@testing-library/react-native';
import { Text } from 'react-native';

import { chooseMenuAction } from '../../../tests/support/actionMenu.js';
import { pressControlAndFlush } from '../../../tests/support/pressControlAndFlush.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { encodeQuadrants } from '../../imaging/testSupport/colorAssertions.js';
import { selectDraft } from '../../store/draftsSlice.js';
import { LibraryPickerScreen } from './LibraryPickerScreen.js';
import { usePendingPhoto } from './useOpenPhoto.js';

const PHOTO = { bytes: encodeQuadrants(96, 64), location: { lat: 60.1, lng: 24.9 } };
const EditorStandIn = () => <Text>Editor</Text>;

function renderPicker(nextPhoto = PHOTO) {
  const rendered = renderScreen({ LibraryPicker: LibraryPickerScreen, Editor: EditorStandIn });
  rendered.services.photoLibrary.setNextPhotos([nextPhoto]);
  return rendered;
}

async function renderPickerWithDraft() {
  const rendered = renderPicker();
  await pressControlAndFlush('Camera');
  await screen.findByText('Editor');
  rendered.navigation.goBack();
  return rendered;
}

it.each(['Library', 'Camera'])(
  'opens a photo from the %s as a draft in the Editor',
  async (source) => {
    const { navigation, store } = renderPicker();

    await pressControlAndFlush(source);

    await screen.findByText('Editor');
    const draft = selectDraft(store.getState(), navigation.getCurrentRoute().params.draftId);
    expect(draft).toMatchObject({ width: 96, height: 64, location: PHOTO.location });
  },
);

it.each(['Library', 'Camera'])(
  'offers the settings when %s permission is refused',
  async (source) => {
    const { services } = renderPicker();
    services.photoLibrary.setPermission(source.toLowerCase(), false);
    await pressControlAndFlush(source);

    await pressControlAndFlush('Open settings');

    expect(services.system.openSettings).toHaveBeenCalled();
  },
);

it.each([
  ['an empty file', new Uint8Array(0), /damaged/],
  ['a truncated file', PHOTO.bytes.subarray(0, 100), /damaged/],
  ['a 32 px photo', encodeQuadrants(32, 32), /at least 64 pixels/],
])('names the cause for %s', async (_, bytes, message) => {
  renderPicker({ bytes });

  await pressControlAndFlush('Library');

  expect(await screen.findByRole('alert')).toHaveTextContent(message);
  expect(screen.getByLabelText('Library')).not.toBeBusy();
});

it('reopens a draft', async () => {
  await renderPickerWithDraft();

  await pressControlAndFlush(/^Draft, /);

  expect(await screen.findByText('Editor')).toBeOnTheScreen();
});

it('deletes a draft with its files after confirmation', async () => {
  const { services } = await renderPickerWithDraft();
  await pressControlAndFlush('Draft options');
  await chooseMenuAction('Delete draft');

  await pressControlAndFlush('Delete');

  await screen.findByText('Start with a photo');
  await waitFor(() => expect(services.fileStore.files.size).toBe(0));
});

it('opens a capture that was pending at launch', async () => {
  const dependencies = createTestDependencies();
  dependencies.services.photoLibrary.setPendingPhoto(PHOTO);
  const LaunchScreen = () => usePendingPhoto();

  renderScreen({ Tabs: LaunchScreen, Editor: EditorStandIn }, { dependencies });

  expect(await screen.findByText('Editor')).toBeOnTheScreen();
});
