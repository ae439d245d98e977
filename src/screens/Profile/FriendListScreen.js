import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { UserList } from '../../components/people/UserList.js';
import { UserListSkeleton } from '../../components/people/UserListSkeleton.js';
import { UserRow } from '../../components/people/UserRow.js';
import { Screen } from '../../components/Screen.js';
import { useFriendSummaries } from '../../hooks/useFriendSummaries.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';

function FriendList({ userId, onBack }) {
  const { data: friends, error, isLoading, retry } = useFriendSummaries(userId);
  const actions = [{ label: 'Back to profile', onPress: onBack }];

  if (isLoading) return <UserListSkeleton isPadded />;
  if (error?.errorCode === ErrorCode.NOT_FOUND) {
    return (
      <EmptyState
        icon={Lock}
        title="This list is private"
        message="Its owner chooses who can see it."
        actions={actions}
      />
    );
  }
  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (friends.length === 0) {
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
      data={friends}
      keyExtractor={(friend) => friend.id}
      renderItem={({ item }) => <UserRow userId={item.id} user={item} />}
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
