import Heart from 'lucide-react-native/icons/heart';
import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { UserList } from '../../components/people/UserList.js';
import { UserListSkeleton } from '../../components/people/UserListSkeleton.js';
import { UserRow } from '../../components/people/UserRow.js';
import { Screen } from '../../components/Screen.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';
import { useLikes } from './useLikes.js';

const renderLike = ({ item }) => (
  <UserRow userId={item.userId} detail={formatRelativeTime(item.createdAt)} />
);

function LikeList({ postId, onBack }) {
  const { likes, isLoading, error, retry, loadMore } = useLikes(postId);

  if (error) return <ErrorState error={error} onRetry={retry} />;
  if (likes.length === 0 && !isLoading) {
    return (
      <EmptyState
        icon={Heart}
        title="No likes yet"
        message="People who like this photo show up here."
        actions={[{ label: 'Back to photo', onPress: onBack }]}
      />
    );
  }
  return (
    <UserList
      data={likes}
      renderItem={renderLike}
      onEndReached={loadMore}
      ListEmptyComponent={UserListSkeleton}
    />
  );
}

export function LikesScreen({ navigation, route }) {
  return (
    <Screen>
      <AppBar title="Likes" />
      <OfflineBanner />
      <LikeList postId={route.params.postId} onBack={() => navigation.goBack()} />
    </Screen>
  );
}
