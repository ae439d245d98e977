import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { UserList } from '../../components/people/UserList.js';
import { UserListSkeleton } from '../../components/people/UserListSkeleton.js';
import { UserRow } from '../../components/people/UserRow.js';
import { Screen } from '../../components/Screen.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { useProfile } from './useProfile.js';

function FriendList({ userId, onBack }) {
  const { profile, error, isLoading, retry } = useProfile(userId);
  const actions = [{ label: 'Back to profile', onPress: onBack }];

  if (isLoading) return <UserListSkeleton isPadded />;
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (!profile.friendIds) {
    return (
      <EmptyState
        icon={Lock}
        title="This list is private"
        message="Its owner chooses who can see it."
        actions={actions}
      />
    );
  }
  if (profile.friendIds.length === 0) {
    return (
      <EmptyState
        icon={UsersRound}
        title="No friends yet"
        message="New friends will be listed here."
        actions={actions}
      />
    );
  }
  return (
    <UserList
      data={profile.friendIds}
      keyExtractor={(friendId) => friendId}
      renderItem={({ item }) => <UserRow userId={item} />}
    />
  );
}

export function FriendListScreen({ navigation, route }) {
  const { userId } = route.params;
  const user = useUserSummary(userId);
  return (
    <Screen>
      <AppBar title={user ? `Friends of ${user.displayName}` : 'Friends'} />
      <FriendList userId={userId} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
