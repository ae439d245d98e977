import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { selectIsOnline, selectUserId } from '../../store/sessionSlice.js';
import { EmptyState } from '../EmptyState.js';
import { ErrorState } from '../ErrorState.js';
import { PostSkeleton } from './PostSkeleton.js';

/** What a screen shows while `usePost` has no post. The props are that hook's other results. */
export function PostFallback({ isUnavailable, error, retry }) {
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const isOnline = useSelector(selectIsOnline);

  if (isUnavailable) {
    const signIn = {
      label: 'Sign in',
      onPress: () => navigation.navigate('SignIn', { shouldReturn: true }),
    };
    const openFeed = {
      label: 'Back to feed',
      onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
    };
    const advice = userId
      ? 'Ask its owner to share it with you.'
      : 'Sign in if it was shared with you.';
    return (
      <EmptyState
        icon={Lock}
        title="You don’t have access"
        message={`This photo is private or was removed. ${advice}`}
        actions={userId ? [openFeed] : [signIn, openFeed]}
      />
    );
  }
  if (error || !isOnline) {
    return <ErrorState error={error ?? { errorCode: ErrorCode.NETWORK }} onRetry={retry} />;
  }
  return <PostSkeleton isPhotoFirst />;
}
