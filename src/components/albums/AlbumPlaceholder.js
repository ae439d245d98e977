import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { selectIsOnline, selectUserId } from '../../store/sessionSlice.js';
import { radii, spacing } from '../../styles/tokens.js';
import { EmptyState } from '../EmptyState.js';
import { ErrorState } from '../ErrorState.js';
import { Skeleton } from '../Skeleton.js';

function AccessDeniedState() {
  const navigation = useNavigation();
  const isSignedIn = useSelector(selectUserId) !== null;
  const signInAction = {
    label: 'Sign in',
    onPress: () => navigation.navigate('SignIn', { shouldReturn: true }),
  };
  const feedAction = {
    label: 'Back to feed',
    onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
  };
  const advice = isSignedIn
    ? 'Ask the person who sent the link to invite you.'
    : 'If you were invited, sign in to see it.';
  return (
    <EmptyState
      icon={Lock}
      title="You don’t have access"
      message={`This album is private or was removed. ${advice}`}
      actions={isSignedIn ? [feedAction] : [signInAction, feedAction]}
    />
  );
}

/** What a screen shows while `useAlbum` has no album; the props are that hook's result. */
export function AlbumPlaceholder({ isUnavailable, error, retry }) {
  const isOnline = useSelector(selectIsOnline);
  if (isUnavailable) return <AccessDeniedState />;
  if (error || !isOnline)
    return <ErrorState error={error ?? { errorCode: ErrorCode.NETWORK }} onRetry={retry} />;
  return (
    <View accessible role="progressbar" aria-label="Loading the album" style={styles.skeletons}>
      <Skeleton style={styles.title} />
      <Skeleton style={styles.description} />
      <Skeleton style={styles.button} />
      <View style={styles.photos}>
        <Skeleton style={styles.photo} />
        <Skeleton style={styles.photo} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  skeletons: { gap: spacing.md, padding: spacing.lg },
  title: { width: '55%', height: 30 },
  description: { width: '80%', height: 16 },
  button: { height: 48, borderRadius: radii.pill },
  photos: { flexDirection: 'row', gap: spacing.md },
  photo: { flex: 1, aspectRatio: 1, borderRadius: radii.photo },
});
