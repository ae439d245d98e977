import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import sharp from 'sharp';
import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { createFakePostsApi } from '../../../tests/support/fakePostsApi.js';
import { pressControl } from '../../../tests/support/pressControl.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { createDraft } from '../../store/draftThunks.js';
import { saveIsWifiOnly } from '../../store/preferencesSlice.js';
import { setAccount } from '../../store/sessionSlice.js';
import { startUploads } from '../../store/uploadsSlice.js';
import { UploadQueueScreen } from '../UploadQueue/UploadQueueScreen.js';
import { EditUploadScreen } from './EditUploadScreen.js';
import { ShareScreen } from './ShareScreen.js';

const PHOTO = { path: 'photos/a.jpg', width: 64, height: 64 };
const THEOS_ALBUM = { id: 'trails', ownerId: 'theo', title: 'Trails', visibility: 'members' };
// Post returns to the tabs or the album. Showing the queue there makes the new job visible.
const ROUTES = {
  Share: ShareScreen,
  Tabs: UploadQueueScreen,
  AlbumDetail: UploadQueueScreen,
  EditUpload: EditUploadScreen,
};

async function renderShare({ userId = 'maya', albumId, location = null } = {}) {
  const { api } = createFakePostsApi({ albums: [THEOS_ALBUM] });
  const dependencies = createTestDependencies({ userId, api });
  const create = { width: PHOTO.width, height: PHOTO.height, channels: 3, background: 'red' };
  await dependencies.services.fileStore.writeBytes(
    PHOTO.path,
    await sharp({ create }).jpeg().toBuffer(),
  );
  const draft = await dependencies.store.dispatch(createDraft({ ...PHOTO, location }));
  await startUploads(dependencies);
  renderScreen(ROUTES, { params: { draftId: draft.id, albumId }, dependencies });
  await act(async () => {});
  return dependencies;
}

const typeCaption = (text) => fireEvent.changeText(screen.getByLabelText('Caption'), text);

async function postAndGetOptions(api) {
  await pressControl('Post');
  await waitFor(() => expect(api.posts.createPost).toHaveBeenCalled());
  return api.posts.createPost.mock.lastCall[1];
}

it('posts to friends, with the location hidden and no outside network, by default', async () => {
  const { api } = await renderShare();

  expect(await postAndGetOptions(api)).toMatchObject({
    visibility: 'friends',
    hideLocation: true,
    networks: [],
    emailRecipients: [],
  });
});

it('names the place where the photo was taken', async () => {
  const location = { lat: 37.7749, lng: -122.4194 };
  const { api } = await renderShare({ location });

  expect((await postAndGetOptions(api)).location).toEqual({
    ...location,
    placeName: 'San Francisco',
  });
});

it('allows a caption of 500 graphemes', async () => {
  await renderShare();
  typeCaption('👍🏽'.repeat(500));

  expect(screen.getByLabelText('Post')).toBeEnabled();
});

it('blocks Post with a counter for a caption of 501 graphemes', async () => {
  await renderShare();
  typeCaption('👍🏽'.repeat(501));

  expect(screen.getByText('501 / 500')).toBeOnTheScreen();
  expect(screen.getByLabelText('Post')).toBeDisabled();
});

it('blocks Post while Album is chosen without an album', async () => {
  await renderShare();
  fireEvent.press(screen.getByRole('radio', { name: 'Album' }));

  expect(screen.getByLabelText('Post')).toBeDisabled();
});

it('starts with the audience of the album that it was opened from', async () => {
  await renderShare({ albumId: THEOS_ALBUM.id });

  expect(screen.getByText('Only the album’s members can see this photo.')).toBeOnTheScreen();
});

it('limits the post to the album visibility that was shown', async () => {
  const { api } = await renderShare({ albumId: THEOS_ALBUM.id });

  expect(await postAndGetOptions(api)).toMatchObject({ maxAlbumVisibility: 'members' });
});

it('takes a photo out of another user’s album after Friends is confirmed', async () => {
  const { api } = await renderShare({ albumId: THEOS_ALBUM.id });
  fireEvent.press(screen.getByLabelText('Friends'));
  await pressControl('Take it out');
  await screen.findByText('Your friends can see this photo.');

  expect(await postAndGetOptions(api)).toMatchObject({ visibility: 'friends', albumId: null });
});

it('closes before the upload has finished', async () => {
  const { services } = await renderShare();
  services.mediaStore.setUploadInterceptor(() => new Promise(() => {}));
  await pressControl('Post');

  expect(await screen.findByText('Uploading · 50%')).toBeOnTheScreen();
});

it('asks for confirmation before using mobile data when Wi-Fi-only is on', async () => {
  const { services, store } = await renderShare();
  await store.dispatch(saveIsWifiOnly(true));
  services.networkMonitor.setState({ isWifi: false });
  await pressControl('Post');
  await screen.findByText('Waiting for Wi-Fi');
  await pressControl('Retry now');
  await pressControl('Upload now');

  expect(await screen.findByText('Posted')).toBeOnTheScreen();
});

it('keeps the caption when the disk is full', async () => {
  const { services } = await renderShare();
  services.fileStore.setDiskFull(true);
  typeCaption('Rain');
  await pressControl('Post');

  await screen.findByText(/storage may be full/);
  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Rain');
});

it('keeps the caption when a newer draft replaces its unedited draft', async () => {
  const { store } = await renderShare();
  typeCaption('Rain');
  await act(() => store.dispatch(createDraft({ ...PHOTO, path: 'photos/b.jpg' })));

  expect(screen.getByLabelText('Caption')).toHaveDisplayValue('Rain');
});

it('keeps a caption that was typed before signing in', async () => {
  const { api, store } = await renderShare({ userId: null });
  typeCaption('Rain');
  store.dispatch(setAccount({ userId: 'maya' }));

  expect(await postAndGetOptions(api)).toMatchObject({ caption: 'Rain' });
});

it('posts a failed upload with changed options', async () => {
  const { api } = await renderShare({ albumId: THEOS_ALBUM.id });
  api.posts.createPost.mockRejectedValueOnce(
    new CodedError(ErrorCode.CANNOT_CONTRIBUTE, 'status 403'),
  );
  await pressControl('Post');
  await pressControl('Change album');
  fireEvent.press(await screen.findByLabelText('Only me'));
  await pressControl('Take it out');
  await screen.findByText('Only you can see this photo.');
  await pressControl('Post');

  await screen.findByText('Posted');
  expect(api.posts.createPost.mock.lastCall[1]).toMatchObject({
    visibility: 'private',
    albumId: null,
  });
});
