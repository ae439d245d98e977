import Heart from 'lucide-react-native/icons/heart';
import { AppBar } from '../../components/AppBar.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { UserList } from '../../components/people/UserList.js';
import { UserRow } from '../../components/people/UserRow.js';
import { Screen } from '../../components/Screen.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';
import { useLikes } from './useLikes.js';

const renderLike = ({ item }) => (
  <UserRow userId={item.userId} detail={formatRelativeTime(item.createdAt)} />
);

function LikeList({ postId, onBack }) {
  const { likes, isLoading, error, retry, loadMore } = useLikes(postId);

  return (
    <UserList
      data={likes}
      renderItem={renderLike}
      onEndReached={loadMore}
      isLoading={isLoading}
      error={error}
      onRetry={retry}
      emptyState={{
        icon: Heart,
        title: 'No likes yet',
        message: 'People who like this photo show up here.',
        actions: [{ label: 'Back to photo', onPress: onBack }],
      }}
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
