import { describeAudience } from './describeAudience.js';

const PUBLIC_ALBUM = { id: 'trails', ownerId: 'theo', visibility: 'public' };

function describeContribution(albumId) {
  const post = { albumId, maxAlbumVisibility: 'members' };
  return describeAudience({ visibility: 'album', album: PUBLIC_ALBUM, post, userId: 'maya' });
}

it('names the earlier audience of a post whose album was widened', () => {
  expect(describeContribution('trails')).toBe('Only the album’s members can see this photo.');
});

it('names the current audience of the album that a post moves to', () => {
  expect(describeContribution('other')).toBe(
    'Anyone can see this photo, because the album is public.',
  );
});

it('suggests Album when some readers of the album will not see the post', () => {
  const album = { ...PUBLIC_ALBUM, ownerId: 'maya' };

  expect(describeAudience({ visibility: 'friends', album, userId: 'maya' })).toMatch(
    /Choose Album/,
  );
});
