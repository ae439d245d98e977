import { useNavigation } from '@react-navigation/native';
import Globe from 'lucide-react-native/icons/globe';
import Images from 'lucide-react-native/icons/images';
import UsersRound from 'lucide-react-native/icons/users-round';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AlbumGridSkeleton } from '../../components/albums/AlbumGrid.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { SignedOutState } from '../../components/SignedOutState.js';
import { Skeleton } from '../../components/Skeleton.js';
import { selectIsOnline, selectUserId } from '../../store/sessionSlice.js';

const EMPTY_STATES = {
  own: {
    icon: Images,
    title: 'No albums yet',
    message: 'Keep a trip or a project together, just for you or with friends.',
    action: { label: 'Create an album', routeName: 'NewAlbum' },
  },
  shared: {
    icon: UsersRound,
    title: 'Nothing shared yet',
    message: 'When a friend invites you to an album, it shows up here.',
    action: { label: 'Find friends', routeName: 'Friends' },
  },
  public: {
    icon: Globe,
    title: 'No public albums yet',
    message: 'Start one that anyone can add photos to.',
    action: {
      label: 'Start a public album',
      routeName: 'NewAlbum',
      params: { visibility: 'public' },
    },
  },
};

export function AlbumListPlaceholder({ listName, list: { hasLoaded, error, retry } }) {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const isOnline = useSelector(selectIsOnline);

  if (!userId && listName !== 'public') {
    return (
      <SignedOutState
        icon={Images}
        title="Collect photos together"
        message="Sign in to make albums and see the ones friends share with you."
      />
    );
  }
  if (hasLoaded) {
    const { action, ...stateProps } = EMPTY_STATES[listName];
    const onPress = () => navigation.navigate(action.routeName, action.params);
    return <EmptyState {...stateProps} actions={[{ label: action.label, onPress }]} />;
  }
  if (error || !isOnline) return <ErrorState error={error} onRetry={retry} />;
  return (
    <View style={styles.skeletons}>
      <Skeleton style={styles.heading} />
      <AlbumGridSkeleton />
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { paddingHorizontal: 10 },
  heading: { width: 96, height: 20, marginHorizontal: 6, marginVertical: 14 },
});
