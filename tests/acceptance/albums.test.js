import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { chooseMenuAction } from '../support/actionMenu.js';
import { backend } from '../support/emulatorBackend.js';
import {
  addAlbumMember,
  createJpeg,
  createTestAlbum,
  createTestComment,
  createTestPost,
  createTestUser,
} from '../support/factories.js';
import { pressControl } from '../support/pressControl.js';
import { renderApp } from '../support/renderApp.js';

const ACCESS_DENIED_TITLE = 'You don’t have access';

let owner;
let otherUser;

function openAlbumLink(albumId, options) {
  return renderApp({ initialUrl: `dapple://albums/${albumId}`, ...options });
}

async function createSharedAlbum(fields) {
  const albumId = await createTestAlbum(owner, fields);
  await addAlbumMember(owner, albumId, otherUser);
  return albumId;
}

async function confirmDialog(label) {
  fireEvent.press(within(await screen.findByTestId('confirm dialog')).getByLabelText(label));
}

beforeEach(async () => {
  [owner, otherUser] = await Promise.all([
    createTestUser(backend, { displayName: 'Maya Lind' }),
    createTestUser(backend, { displayName: 'Ken Sato' }),
  ]);
});

it('check 9: a non-friend adds a photo to a public album, and it appears there', async () => {
  const albumId = await createTestAlbum(owner, { visibility: 'public', contributorMode: 'anyone' });
  const services = await openAlbumLink(albumId, { user: otherUser });
  services.photoLibrary.setNextPhotos([{ bytes: await createJpeg() }]);

  await pressControl('Add photo');
  await chooseMenuAction('Add up to 50 as they are');

  expect(await screen.findByText(/^Public · 1 photo/)).toBeOnTheScreen();
  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
});

it('check 10: a non-member who opens the link to a private album is denied access', async () => {
  const albumId = await createTestAlbum(owner, { visibility: 'private', title: 'Surprise party' });

  await openAlbumLink(albumId, { user: otherUser });

  expect(await screen.findByText(ACCESS_DENIED_TITLE)).toBeOnTheScreen();
  expect(screen.queryByText('Surprise party')).toBeNull();
});

it('check 12: a deleted photo with comments leaves the album that another member has open', async () => {
  const albumId = await createSharedAlbum();
  const postId = await createTestPost(owner, { albumId, caption: 'Red umbrella' });
  await createTestComment(otherUser, postId);
  await openAlbumLink(albumId, { user: otherUser });
  await screen.findByLabelText(/Red umbrella/);

  await owner.call('posts.delete', { postId });

  expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
});

it('shows a missing album as a forbidden one, when the link reaches the running app', async () => {
  const services = await renderApp();

  act(() => services.system.emitUrl(`${services.config.webUrl}/albums/${randomUUID()}`));

  expect(await screen.findByText(ACCESS_DENIED_TITLE)).toBeOnTheScreen();
});

describe('a contribution that the album’s owner removes', () => {
  let albumId;
  let postId;

  beforeEach(async () => {
    albumId = await createSharedAlbum();
    postId = await createTestPost(otherUser, { albumId, caption: 'Red umbrella' });
    await openAlbumLink(albumId, { user: owner });
    fireEvent(await screen.findByLabelText(/Red umbrella/), 'longPress');
    await confirmDialog('Remove');
    await screen.findByText('Removed from the album');
  });

  it('stays out of the album after a restart', async () => {
    await openAlbumLink(albumId, { user: owner });

    expect(await screen.findByText('No photos yet')).toBeOnTheScreen();
  });

  it('stays with its contributor', async () => {
    await renderApp({ user: otherUser, initialUrl: `dapple://photos/${postId}` });

    expect(await screen.findByText('Red umbrella')).toBeOnTheScreen();
  });
});

it('takes an album out of Shared with me when the member leaves it', async () => {
  const albumId = await createSharedAlbum();
  await openAlbumLink(albumId, { user: otherUser });

  await pressControl('Album options');
  await chooseMenuAction('Leave album');
  await confirmDialog('Leave');

  await pressControl('Shared with me');
  expect(await screen.findByText('Nothing shared yet')).toBeOnTheScreen();
});

it('removes an album from the open Activity screen when it becomes private', async () => {
  const albumId = await createSharedAlbum({ title: 'Surprise party' });
  await renderApp({ user: otherUser });
  await pressControl('Activity, unread');
  await screen.findByLabelText('Maya Lind invited you to Surprise party');

  await owner.call('albums.update', { albumId, visibility: 'private' });

  await waitFor(() => expect(screen.queryAllByText(/Surprise party/).length).toBe(0));
  expect(screen.getByLabelText('Maya Lind is now your friend')).toBeOnTheScreen();
});

it('keeps an album that was made offline open when the server saves it', async () => {
  const { networkMonitor, photoLibrary } = await renderApp({ user: owner });
  act(() => networkMonitor.setState({ isConnected: false }));
  photoLibrary.setNextPhotos([{ bytes: await createJpeg() }]);
  for (const label of ['New photo', 'Library', 'Share', 'Album, None', 'New album']) {
    await pressControl(label);
  }
  fireEvent.changeText(await screen.findByLabelText('Album title'), 'Camping');
  await pressControl('Create album');
  await screen.findByLabelText('Album, Camping');
  for (const label of ['Post', 'Albums', 'Camping, Members · Pending']) await pressControl(label);
  await screen.findByLabelText('Your photo, Waiting for network');

  act(() => networkMonitor.setState({ isConnected: true }));

  expect(await screen.findByLabelText('Photo')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Invite')).toBeOnTheScreen();
});
