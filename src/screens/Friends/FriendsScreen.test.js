import { screen } from '@testing-library/react-native';
import { createNetworkError } from '../../../tests/support/fakePostsApi.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { ProfileScreen } from '../Profile/ProfileScreen.js';
import { FriendsScreen } from './FriendsScreen.js';

const SUMMARIES = [
  { id: 'ken', displayName: 'Ken Sato' },
  { id: 'walt', displayName: 'Walt Lind' },
];
const FRIENDSHIPS = SUMMARIES.map(({ id }, index) => ({
  requesterId: 'maya',
  addresseeId: id,
  status: 'accepted',
  createdAt: index,
}));

async function renderFriendNames(listFriends) {
  const api = {
    activity: { subscribeToActivity: () => () => {} },
    friendships: { subscribeToFriendships: (userId, onChange) => onChange(FRIENDSHIPS) },
    users: { listFriends, getSummary: async (userId) => SUMMARIES.find(({ id }) => id === userId) },
  };
  const dependencies = createTestDependencies({ userId: 'maya', api });
  renderScreen({ Friends: FriendsScreen }, { dependencies });
  for (const { displayName } of SUMMARIES) await screen.findByText(displayName);
  return screen.getAllByText(/Sato|Lind/).map((text) => text.props.children);
}

it('lists friends by name', async () => {
  expect(await renderFriendNames(async () => SUMMARIES)).toEqual(['Ken Sato', 'Walt Lind']);
});

it('lists friends newest first when the request for their names fails', async () => {
  const listFriends = () => Promise.reject(createNetworkError());

  expect(await renderFriendNames(listFriends)).toEqual(['Walt Lind', 'Ken Sato']);
});

it('does not offer Add friend on a profile when the friendship fails to load', async () => {
  const api = {
    friendships: {
      subscribeToFriendship: (userId, otherUserId, onChange, onError) =>
        onError(createNetworkError()),
    },
    users: {
      getProfile: () => Promise.reject(createNetworkError()),
      getSummary: async () => SUMMARIES[0],
    },
  };
  const dependencies = createTestDependencies({ userId: 'maya', api });

  renderScreen({ Profile: ProfileScreen }, { dependencies, params: { userId: 'ken' } });

  await screen.findByText('Ken Sato');
  expect(screen.queryByText('Add friend')).toBeNull();
});
