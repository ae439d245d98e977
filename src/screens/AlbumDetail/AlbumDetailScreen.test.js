import { fireEvent, screen } from '@testing-library/react-native';
import { createPostDocument } from '../../../tests/support/fakePostsApi.js';
import { pressControlAndFlush } from '../../../tests/support/pressControlAndFlush.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { AlbumSettingsScreen } from '../AlbumForm/AlbumSettingsScreen.js';
import { AlbumDetailScreen } from './AlbumDetailScreen.js';

const ROUTES = { AlbumDetail: AlbumDetailScreen, AlbumSettings: AlbumSettingsScreen };
const ALBUM = {
  id: 'trails',
  ownerId: 'maya',
  title: 'Trails',
  description: '',
  visibility: 'members',
  contributorMode: 'members',
  lat: null,
  memberCount: 1,
  photoCount: 0,
};

async function renderAlbum(fields, posts = []) {
  const api = {
    albums: {
      subscribeToAlbum: (albumId, onChange) => onChange({ ...ALBUM, ...fields }),
      subscribeToMember: (ids, onChange) => onChange({ role: 'contributor' }),
      subscribeToMembers: (page, onChange) => onChange([]),
      updateAlbum: jest.fn(),
    },
    posts: { subscribeToAlbumPosts: jest.fn((page, onChange) => onChange(posts)) },
    users: { getSummary: async (id) => ({ id, displayName: 'Maya Lind' }) },
  };
  const dependencies = createTestDependencies({ userId: 'maya', api });
  renderScreen(ROUTES, { params: { albumId: ALBUM.id }, dependencies });
  // The owner's initials are the last part of the screen to load.
  await screen.findAllByText('ML', { includeHiddenElements: true });
  return api;
}

it.each([100, 2000])('requests one page to open an album of %i photos', async (photoCount) => {
  const { posts } = await renderAlbum({ photoCount });

  expect(posts.subscribeToAlbumPosts.mock.calls.map(([page]) => page.maxCount)).toEqual([30]);
});

it('gives a screen reader the contributor and the date of a photo without a caption', async () => {
  const createdAt = new Date(2025, 0, 2).getTime();
  await renderAlbum({ ownerId: 'ken' }, [
    createPostDocument(1, { ownerId: 'maya', caption: '', createdAt }),
  ]);

  expect(screen.getByLabelText('Photo')).toHaveProp('accessibilityHint', 'Maya Lind, Jan 2, 2025');
});

it('saves only the settings that were edited', async () => {
  const { albums } = await renderAlbum();
  await pressControlAndFlush('Album settings');

  fireEvent.changeText(screen.getByLabelText('Title'), 'Sunday trails');
  await pressControlAndFlush('Save');

  expect(albums.updateAlbum).toHaveBeenCalledWith('trails', { title: 'Sunday trails' });
});

it('asks for confirmation before it makes the album public', async () => {
  const { albums } = await renderAlbum();
  await pressControlAndFlush('Album settings');

  await pressControlAndFlush('Public');
  await pressControlAndFlush('Save');

  expect(screen.getByText('Show this album to everyone?')).toBeOnTheScreen();
  expect(albums.updateAlbum).not.toHaveBeenCalled();
});
