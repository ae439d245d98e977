import { useNavigation } from '@react-navigation/native';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import { useCallback } from 'react';
import { ScrollView } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { Logo } from '../../components/Logo.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { PostSkeleton } from '../../components/posts/PostSkeleton.js';
import { Screen } from '../../components/Screen.js';
import { TabAppBar } from '../../components/TabAppBar.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { selectFeedEntries } from '../../store/feedSlice.js';
import { subscribeToFeed } from '../../store/feedThunks.js';
import { selectIsOnline, selectUserId } from '../../store/sessionSlice.js';
import { FeedList } from './FeedList.js';
import { UploadStrip } from './UploadStrip.js';
import { Welcome } from './Welcome.js';

function EmptyFeed() {
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ImagePlus}
      title="Your feed starts here"
      message="No photos yet — add friends or share your first photo."
      actions={[
        { label: 'Share a photo', onPress: () => navigation.navigate('LibraryPicker') },
        { label: 'Find friends', onPress: () => navigation.navigate('Friends') },
      ]}
    />
  );
}

function SignedInFeed() {
  const dispatch = useDispatch();
  const entries = useSelector(selectFeedEntries);
  const isOnline = useSelector(selectIsOnline);
  const { error, retry } = useSubscription(
    useCallback((onChange, onError) => dispatch(subscribeToFeed(onChange, onError)), [dispatch]),
  );
  const isServerUnreachable = isOnline && error?.errorCode === ErrorCode.NETWORK;

  function renderContent() {
    if (entries?.length > 0) {
      return <FeedList entries={entries} isOffline={!isOnline || isServerUnreachable} />;
    }
    if (entries || !isOnline) return <EmptyFeed />;
    if (error) return <ErrorState error={error} onRetry={retry} />;
    return (
      <ScrollView scrollEnabled={false}>
        <PostSkeleton />
        <PostSkeleton />
      </ScrollView>
    );
  }

  return (
    <>
      {isServerUnreachable && entries?.length > 0 && (
        <OfflineBanner isForced message="Can’t reach the server. Showing saved photos." />
      )}
      <UploadStrip />
      {renderContent()}
    </>
  );
}

export function FeedScreen() {
  const userId = useSelector(selectUserId);
  return (
    <Screen>
      <TabAppBar title={<Logo />} />
      <OfflineBanner />
      {userId ? <SignedInFeed /> : <Welcome />}
    </Screen>
  );
}
