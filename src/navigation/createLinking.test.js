import { getStateFromPath } from '@react-navigation/native';
import fc from 'fast-check';
import { ALBUM_PATH_PATTERN, PHOTO_PATH_PATTERN } from '../../functions/shared/links.js';
import { createLinking } from './createLinking.js';

const ROUTES = {
  PhotoDetail: { path: PHOTO_PATH_PATTERN },
  AlbumDetail: { path: ALBUM_PATH_PATTERN },
  AlbumSettings: {},
};
const { config } = createLinking(
  { config: { webUrl: 'https://dapple.example' }, system: {} },
  ROUTES,
);

function getLinkedRoutes(path) {
  return getStateFromPath(path, config)?.routes;
}

it('puts the tabs under the linked screen', () => {
  expect(getLinkedRoutes('photos/post-1')).toMatchObject([
    { name: 'Tabs' },
    { name: 'PhotoDetail', params: { postId: 'post-1' } },
  ]);
});

it('passes the link that launched the app to onInitialUrl', async () => {
  const system = { getInitialUrl: async () => 'dapple://network-link?code=1' };
  const onInitialUrl = jest.fn();

  await createLinking({ config: {}, system }, ROUTES, onInitialUrl).getInitialURL();

  expect(onInitialUrl.mock.calls).toEqual([['dapple://network-link?code=1']]);
});

it.each(['/', '.', ').', '%20', '#top', '?utm_source=chat', '?albumId=other'])(
  'opens the album when %s follows its id',
  (suffix) => {
    expect(getLinkedRoutes(`albums/album-1${suffix}`)[1].params.albumId).toBe('album-1');
  },
);

it.each(['AlbumSettings', 'network-link?code=1', 'albums', 'photos/%E0%A4%A'])(
  'ignores the path %s',
  (path) => {
    expect(getLinkedRoutes(path)).toBeUndefined();
  },
);

it('passes only a valid document id to a screen, for any path', () => {
  const fragment = fc.oneof(
    fc.constantFrom(
      'a',
      '/',
      '%2F',
      '%',
      '%00',
      '..',
      '__id__',
      '?',
      '&',
      '#',
      'postId=',
      'x'.repeat(2000),
    ),
    fc.string({ unit: 'binary', maxLength: 3 }),
  );
  const property = fc.property(fc.string({ unit: fragment }), (text) => {
    const routes = getLinkedRoutes(`photos/${text}`);
    fc.pre(routes !== undefined);
    expect(routes[1].params.postId).toMatch(/^[A-Za-z0-9-]{1,64}$/);
  });
  fc.assert(property, { seed: 20270109, numRuns: 1000 });
});
