import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { chooseMenuAction } from '../../../tests/support/actionMenu.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { createMapApi } from '../../api/map.js';
import { observeActions } from '../../api/observeActions.js';
import { setGrants, setIsOnline } from '../../store/sessionSlice.js';
import { MapScreen } from './MapScreen.js';

const POSITION = { lat: 50, lng: 10 };

function createPost(id, lngOffset = 0) {
  return { id, storageKey: `posts/owner/${id}`, lat: 50, lng: 10 + lngOffset, distanceKm: 1 };
}

function renderMap({ permission = 'granted', posts = [], isTruncated = false, params } = {}) {
  const searchNearby = jest.fn(async () => ({ posts, isTruncated }));
  const subscribeToStalePostIds = jest.fn(() => jest.fn());
  const client = observeActions(async () => {});
  const locationState = { permission, position: POSITION };
  const dependencies = createTestDependencies({
    locationState,
    api: {
      map: {
        ...createMapApi(client),
        searchNearby,
        subscribeToStalePostIds,
        downloadThumbnail: async () => null,
      },
    },
  });
  const { navigation, store } = renderScreen(
    { Map: MapScreen, Other: () => null },
    { dependencies, params },
  );
  return {
    searchNearby,
    subscribeToStalePostIds,
    callAction: client.callAction,
    locationState,
    navigation,
    store,
  };
}

/** Shows the pin of post "a". Later searches stay pending. */
async function renderMapWithPin() {
  const context = renderMap({ posts: [createPost('a')] });
  await screen.findByTestId('map pin');
  context.searchNearby.mockReturnValue(new Promise(() => {}));
  return context;
}

function reopenMap(navigation) {
  act(() => navigation.navigate('Other'));
  act(() => navigation.goBack());
}

it('searches around the position only after the user requests it', async () => {
  const { searchNearby } = renderMap({ permission: 'undetermined' });
  const locateButton = await screen.findByText('Use my location');
  expect(searchNearby).not.toHaveBeenCalled();

  fireEvent.press(locateButton);

  await waitFor(() => expect(searchNearby).toHaveBeenCalledWith(POSITION, 5));
});

it('prompts for a typed place when location services are off', async () => {
  renderMap({ permission: 'servicesOff' });

  expect(await screen.findByText(/Turn on location services, or type a place/)).toBeOnTheScreen();
});

it('searches around the center that another screen passes', async () => {
  const center = { lat: -20, lng: 30 };
  const { searchNearby } = renderMap({ params: { center } });

  await screen.findByText('No photos within 5 km');

  expect(searchNearby.mock.calls).toEqual([[center, 5]]);
});

it('keeps the center that another screen passed when the params are cleared', async () => {
  const { navigation } = renderMap({ permission: 'denied', params: { center: POSITION } });
  await screen.findByText('No photos within 5 km');

  act(() => navigation.setParams({ center: undefined }));

  expect(screen.getByText('No photos within 5 km')).toBeOnTheScreen();
});

it('searches again with a new radius', async () => {
  const { searchNearby } = renderMap();

  fireEvent.press(await screen.findByRole('radio', { name: '25 km' }));

  await screen.findByText('No photos within 25 km');
  expect(searchNearby).toHaveBeenLastCalledWith(POSITION, 25);
});

describe('on a 320×568 screen', () => {
  const regularWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...regularWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: regularWindow }));

  it('searches again with a radius from the menu in the search field', async () => {
    const { searchNearby } = renderMap();
    fireEvent.press(await screen.findByRole('button', { name: '5 km' }));

    await chooseMenuAction('1 km');

    await screen.findByText('No photos within 1 km');
    expect(searchNearby).toHaveBeenLastCalledWith(POSITION, 1);
  });
});

it('does not offer "Search this area" before a pan', async () => {
  renderMap();

  await screen.findByText('No photos within 5 km');

  expect(screen.queryByText('Search this area')).toBeNull();
});

it('searches the panned area on request', async () => {
  const { searchNearby } = renderMap();
  const center = { lat: 51, lng: 11 };
  fireEvent(await screen.findByTestId('map'), 'viewportChange', { center, zoom: 12 });

  fireEvent.press(screen.getByText('Search this area'));

  await screen.findByText('No photos within 5 km');
  expect(searchNearby).toHaveBeenLastCalledWith({ lat: expect.closeTo(51, 1), lng: 11 }, 5);
});

it('searches within 100 m of the center of a map that is zoomed in', async () => {
  const { searchNearby } = renderMap();
  const center = { lat: 51, lng: 11 };
  fireEvent(await screen.findByTestId('map'), 'viewportChange', { center, zoom: 18 });

  fireEvent.press(screen.getByText('Search this area'));

  await screen.findByText('No photos within 5 km');
  expect(searchNearby).toHaveBeenLastCalledWith({ lat: expect.closeTo(51, 3), lng: 11 }, 5);
});

it('shows a notice when the result is truncated', async () => {
  renderMap({ posts: [createPost('a')], isTruncated: true });

  expect(await screen.findByText(/only some of the photos/)).toBeOnTheScreen();
});

it('splits a cluster when the map zooms in', async () => {
  renderMap({ posts: [createPost('a'), createPost('b', 0.002)] });
  await screen.findByLabelText('Group of 2 photos');

  fireEvent(screen.getByTestId('map'), 'viewportChange', { center: POSITION, zoom: 17 });

  await waitFor(() => expect(screen.getAllByTestId('map pin')).toHaveLength(2));
});

it('lists the photos of a cluster that no zoom can split', async () => {
  renderMap({ posts: [createPost('a'), createPost('b'), createPost('c', 0.06)] });

  fireEvent.press(await screen.findByLabelText('Group of 2 photos'));

  expect(screen.getByText('2 photos at this spot')).toBeOnTheScreen();
});

it('uses a permission that was given while the map was not shown', async () => {
  const { locationState, navigation } = renderMap({ permission: 'denied' });
  fireEvent.press(await screen.findByText('Use my location'));
  await screen.findByText('Open settings');

  locationState.permission = 'granted';
  reopenMap(navigation);

  expect(await screen.findByText('No photos within 5 km')).toBeOnTheScreen();
});

it.each(['posts.delete', 'posts.updateLocation', 'posts.updateSharing'])(
  'removes the pins as soon as %s succeeds',
  async (action) => {
    const { callAction } = await renderMapWithPin();

    await act(() => callAction(action, { postId: 'a' }));

    expect(screen.queryByTestId('map pin')).toBeNull();
  },
);

it('removes the pin of a post that another user deletes', async () => {
  const { subscribeToStalePostIds } = await renderMapWithPin();
  const [, reportStaleIds] = subscribeToStalePostIds.mock.lastCall;

  act(() => reportStaleIds(['a']));

  expect(screen.queryByTestId('map pin')).toBeNull();
});

it('stops listening to its posts while another screen is shown', async () => {
  const { subscribeToStalePostIds, navigation } = await renderMapWithPin();

  act(() => navigation.navigate('Other'));

  const unsubscribeFunctions = subscribeToStalePostIds.mock.results.map(({ value }) => value);
  expect(unsubscribeFunctions.at(-1)).toHaveBeenCalled();
});

it('removes the pin of a reported post before the next result', async () => {
  const { store } = await renderMapWithPin();

  act(() => store.dispatch(setGrants({ hiddenItemIds: ['a'] })));

  expect(screen.queryByTestId('map pin')).toBeNull();
});

it('searches again when the map is reopened', async () => {
  const { searchNearby, navigation } = await renderMapWithPin();
  searchNearby.mockResolvedValue({ posts: [] });

  reopenMap(navigation);

  expect(await screen.findByText('No photos within 5 km')).toBeOnTheScreen();
});

it('runs a search requested offline when the network returns', async () => {
  const { store } = renderMap();
  act(() => store.dispatch(setIsOnline(false)));
  await screen.findByText('Waiting for a connection');

  act(() => store.dispatch(setIsOnline(true)));

  expect(await screen.findByText('No photos within 5 km')).toBeOnTheScreen();
});
