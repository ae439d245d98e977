import Lock from 'lucide-react-native/icons/lock';
import UsersRound from 'lucide-react-native/icons/users-round';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { UserList } from '../../components/people/UserList.js';
import { UserRowWithFriendButton } from '../../components/people/UserRowWithFriendButton.js';
import { Screen } from '../../components/Screen.js';
import { useFriendSummaries } from '../../hooks/useFriendSummaries.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { getFirstName } from '../../utilities/getFirstName.js';

function FriendList({ userId, onBack }) {
  const { data: friends, error, isLoading, retry } = useFriendSummaries(userId);
  const actions = [{ label: 'Back to profile', onPress: onBack }];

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
  return (
    <UserList
      data={friends}
      renderItem={({ item }) => <UserRowWithFriendButton user={item} />}
      isLoading={isLoading}
      error={error}
      onRetry={retry}
      emptyState={{
        icon: UsersRound,
        title: 'No friends yet',
        message: 'New friends will be listed here.',
        actions,
      }}
    />
  );
}

export function FriendListScreen({ navigation, route }) {
  const { userId } = route.params;
  const user = useUserSummary(userId);
  return (
    <Screen>
      <AppBar title={user ? `${getFirstName(user.displayName)}’s friends` : 'Friends'} />
      <OfflineBanner />
      <FriendList userId={userId} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
