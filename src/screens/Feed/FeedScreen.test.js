import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Profiler } from 'react';
import {
  createFakePostsApi,
  createNetworkError,
  createPostDocument,
} from '../../../tests/support/fakePostsApi.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { selectFeedPost, startFeed } from '../../store/feedSlice.js';
import { setAccount, setGrants, setIsOnline } from '../../store/sessionSlice.js';
import { FeedScreen } from './FeedScreen.js';

// The sizes that the Jest setup gives every list.
const ROW_HEIGHT = 200;
const LIST_SIZE = { width: 390, height: 844 };

async function renderFeed({ postCount = 0, userId = 'maya', isOnline = true, ...services } = {}) {
  const posts = Array.from({ length: postCount }, (_, index) => createPostDocument(index));
  const backend = createFakePostsApi({ posts });
  if (!isOnline) {
    backend.api.feed.subscribeToNewestEntries = () => () => {};
    backend.api.posts.subscribeToPost = () => () => {};
  }
  const dependencies = createTestDependencies({ userId, api: backend.api, ...services });
  dependencies.store.dispatch(setIsOnline(isOnline));
  await startFeed(dependencies);

  const onCommit = jest.fn();
  const Feed = () => (
    <Profiler id="feed" onRender={onCommit}>
      <FeedScreen />
    </Profiler>
  );
  renderScreen({ Feed }, { dependencies });
  await act(async () => {});
  return { ...dependencies, backend, onCommit };
}

function scrollToRow(rowIndex) {
  const nativeEvent = {
    contentOffset: { x: 0, y: rowIndex * ROW_HEIGHT },
    contentSize: LIST_SIZE,
    layoutMeasurement: LIST_SIZE,
  };
  return act(async () => fireEvent.scroll(screen.getByTestId('feed'), { nativeEvent }));
}

function readCachedIds({ keyValueStore }) {
  const json = keyValueStore.items.get('feed/posts');
  return json ? JSON.parse(json).posts.map((post) => post.id) : [];
}

it('gives the before-and-after photo the adjustable role', async () => {
  await renderFeed({ userId: null });

  expect(screen.getByRole('adjustable', { name: /before and after/ })).toBeOnTheScreen();
});

describe('live updates', () => {
  it('replaces the empty state with a new post', async () => {
    const { backend } = await renderFeed();
    await screen.findByText('No photos yet — add friends or share your first photo.');
    backend.updateData({ posts: [createPostDocument(0)] });

    expect(await screen.findByText('Caption 0')).toBeOnTheScreen();
  });

  it('offers a new post to a user who has scrolled down', async () => {
    const { backend } = await renderFeed({ postCount: 8 });
    await scrollToRow(2);
    backend.updateData({ posts: [createPostDocument(-1), ...backend.data.posts] });

    expect(await screen.findByText('New photos')).toBeOnTheScreen();
  });

  it('hides a reported post', async () => {
    const { store } = await renderFeed({ postCount: 2 });
    act(() => void store.dispatch(setGrants({ hiddenItemIds: ['post0'] })));

    expect(screen.getAllByText(/^Caption/).map((text) => text.props.children)).toEqual([
      'Caption 1',
    ]);
  });

  it('removes a post on an older page when its feed entry is deleted', async () => {
    const { backend } = await renderFeed({ postCount: 60 });
    await scrollToRow(45);
    await scrollToRow(55);
    await screen.findByText('Caption 56');
    backend.updateData({ mutedIds: ['post56'] });

    await waitFor(() => expect(screen.queryAllByText('Caption 56').length).toBe(0));
  });

  it('keeps at most 40 listeners open while scrolling through 1,000 posts', async () => {
    const { backend } = await renderFeed({ postCount: 1000 });
    const listenerCounts = [];
    for (let rowIndex = 45; rowIndex <= 985; rowIndex += 20) {
      await scrollToRow(rowIndex);
      listenerCounts.push(backend.listeners.size);
    }
    await scrollToRow(996);

    expect(screen.getByText('Caption 999')).toBeOnTheScreen();
    expect(Math.max(...listenerCounts)).toBeLessThanOrEqual(40);
  });
});

describe('cache', () => {
  it('holds the newest 50 posts', async () => {
    const { services, backend } = await renderFeed({ postCount: 70 });

    expect(readCachedIds(services)).toEqual(backend.data.posts.slice(0, 50).map(({ id }) => id));
  });

  it('is shown with a banner when the app starts offline', async () => {
    const { keyValueStore } = (await renderFeed({ postCount: 1 })).services;
    screen.unmount();
    await renderFeed({ keyValueStore, isOnline: false });

    expect(screen.getByText('Caption 0')).toBeOnTheScreen();
    expect(screen.getByText('You’re offline. You can still edit photos.')).toBeOnTheScreen();
  });

  it('is not shown to another user', async () => {
    const { keyValueStore } = (await renderFeed({ postCount: 1 })).services;
    screen.unmount();
    await renderFeed({ keyValueStore, isOnline: false, userId: 'ken' });

    expect(screen.queryByText('Caption 0')).toBeNull();
  });

  it('drops a post that is no longer readable', async () => {
    const { services, backend } = await renderFeed({ postCount: 2 });
    backend.updateData({ posts: backend.data.posts.slice(1) });

    await waitFor(() => expect(readCachedIds(services)).toEqual(['post1']));
  });

  it('drops the copy of an off-screen post that leaves the feed', async () => {
    const { store, backend } = await renderFeed({ postCount: 30 });
    await act(async () => backend.updateData({ posts: backend.data.posts.slice(0, 29) }));

    expect(selectFeedPost(store.getState(), 'post29')).toBeUndefined();
  });

  it('is cleared with the image cache on sign-out', async () => {
    const { services, store } = await renderFeed({ postCount: 2 });
    await act(async () => store.dispatch(setAccount(null)));

    expect(readCachedIds(services)).toEqual([]);
    expect(services.system.clearImageCache).toHaveBeenCalled();
  });
});

describe('likes', () => {
  it('likes a post once however often it is double-tapped', async () => {
    const { api } = await renderFeed({ postCount: 1 });
    for (let tapCount = 0; tapCount < 4; tapCount += 1) {
      fireEvent.press(screen.getByLabelText('Photo: Caption 0'));
    }
    await act(async () => {});

    expect(screen.getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
    expect(api.likes.setLike.mock.calls).toEqual([['post0', true]]);
  });

  it('shows a like before the server has stored it', async () => {
    const { api } = await renderFeed({ postCount: 1 });
    api.likes.setLike.mockReturnValue(new Promise(() => {}));
    fireEvent.press(screen.getByLabelText('Like, 0 likes'));

    expect(screen.getByLabelText('Unlike, 1 like')).toBeOnTheScreen();
  });

  it('rolls a like back when the request fails', async () => {
    const { api } = await renderFeed({ postCount: 1 });
    api.likes.setLike.mockRejectedValue(createNetworkError());
    fireEvent.press(screen.getByLabelText('Like, 0 likes'));

    await screen.findByText(/Can’t reach the server/);
    expect(screen.getByLabelText('Like, 0 likes')).toBeOnTheScreen();
  });

  it('renders only the liked card, in at most two commits', async () => {
    const { onCommit } = await renderFeed({ postCount: 50 });
    const getCardProps = () => screen.getAllByTestId('feed card').map((card) => card.props);
    const propsBeforeLike = getCardProps();
    onCommit.mockClear();
    fireEvent.press(screen.getAllByLabelText('Like, 0 likes')[0]);
    await act(async () => {});

    expect(getCardProps().filter((props) => !propsBeforeLike.includes(props))).toHaveLength(1);
    expect(onCommit.mock.calls.length).toBeLessThanOrEqual(2);
  });
});
