import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { chooseMenuAction } from '../support/actionMenu.js';
import { backend } from '../support/emulatorBackend.js';
import {
  createJpeg,
  createTestAlbum,
  createTestComment,
  createTestFriends,
  createTestPost,
} from '../support/factories.js';
import { pressControl } from '../support/pressControl.js';
import { renderApp } from '../support/renderApp.js';

const CAPTION = 'Rain on Market Street';
const PHOTO_LABEL = `Photo: ${CAPTION}`;
const EMPTY_FEED_TEXT = 'No photos yet — add friends or share your first photo.';

let owner;
let friend;

beforeEach(async () => {
  [owner, friend] = await createTestFriends(backend);
});

it('check 5: a photo posted offline waits, then reaches the Feed when the network returns', async () => {
  const { networkMonitor, photoLibrary } = await renderApp({ user: owner });
  networkMonitor.setState({ isConnected: false, isWifi: false });
  photoLibrary.setNextPhotos([{ bytes: await createJpeg() }]);
  for (const label of ['New photo', 'Library', 'Share']) await pressControl(label);
  fireEvent.changeText(await screen.findByLabelText('Caption'), CAPTION);
  await pressControl('Post');
  await pressControl('Uploads: 1 photo waiting to post');
  await screen.findByText('Waiting for network');

  networkMonitor.setState({ isConnected: true });

  await screen.findByLabelText(`${CAPTION}, posted`, {}, { timeout: 30_000 });
  await pressControl('Back');
  expect(await screen.findByLabelText(PHOTO_LABEL)).toBeOnTheScreen();
});

// A random point in the Southern Ocean keeps other tests' photos off the map.
function createRemotePosition() {
  return { lat: -60 + Math.random() * 5, lng: Math.random() * 170 };
}

it('check 12: a deleted photo with comments leaves the Feed, the album and the Map', async () => {
  const position = createRemotePosition();
  const albumId = await createTestAlbum(owner, { visibility: 'friends' });
  const postId = await createTestPost(owner, {
    albumId,
    caption: CAPTION,
    location: position,
    hideLocation: false,
  });
  await createTestComment(friend, postId, 'Lovely light');

  async function expectFriendViews({ albumText, feedText, mapText }) {
    const locationState = { permission: 'granted', position };
    await renderApp({ user: friend, initialUrl: `dapple://albums/${albumId}`, locationState });
    await screen.findByText(albumText);
    await pressControl('Back');
    await screen.findByText(feedText);
    await pressControl('Map');
    expect(await screen.findByText(mapText)).toBeOnTheScreen();
  }
  await expectFriendViews({
    albumText: /1 photo/,
    feedText: CAPTION,
    mapText: '1 photo within 5 km',
  });

  await renderApp({ user: owner });
  await pressControl(PHOTO_LABEL);
  await screen.findByText('Lovely light');
  await pressControl('Photo options');
  await chooseMenuAction('Delete photo');
  await pressControl('Delete');
  await screen.findByText('Photo deleted');

  expect(screen.getByText(EMPTY_FEED_TEXT)).toBeOnTheScreen();
  await expectFriendViews({
    albumText: 'No photos yet',
    feedText: EMPTY_FEED_TEXT,
    mapText: 'No photos within 5 km',
  });
});

it.each([
  ['check 12: a deleted photo', 'posts.delete', {}],
  [
    'a photo whose location is hidden',
    'posts.updateSharing',
    { visibility: 'friends', hideLocation: true },
  ],
])('%s leaves the Map that a friend has open', async (_, action, input) => {
  const position = createRemotePosition();
  const postId = await createTestPost(owner, { location: position, hideLocation: false });
  await renderApp({ user: friend, locationState: { permission: 'granted', position } });
  await pressControl('Map');
  await screen.findByTestId('map pin');

  await owner.call(action, { postId, ...input });

  await screen.findByText('No photos within 5 km');
  expect(screen.queryByTestId('map pin')).toBeNull();
});

it.each([
  [
    'making a post private',
    (postId) => owner.call('posts.updateSharing', { postId, visibility: 'private' }),
  ],
  ['unfriending', () => owner.call('friendships.unfriend', { userId: friend.id })],
])(
  '%s removes the post from an open Photo detail and Feed, and denies its image',
  async (_, revokeAccess) => {
    const postId = await createTestPost(owner, { caption: CAPTION });
    const { mediaStore } = await renderApp({ user: friend });
    const downloadImage = () => mediaStore.download(`posts/${owner.id}/${postId}`);
    await pressControl(PHOTO_LABEL);
    await screen.findByText(/^No comments yet/);
    await downloadImage();

    await revokeAccess(postId);

    await expect(downloadImage()).rejects.toMatchObject({ errorCode: 'notFound' });
    await screen.findByText('You don’t have access');
    await waitFor(() =>
      expect(screen.queryAllByText(CAPTION, { includeHiddenElements: true }).length).toBe(0),
    );
  },
);
