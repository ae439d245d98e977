import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import { useSelector } from 'react-redux';
import { useOpenSignIn } from '../hooks/useOpenSignIn.js';
import { selectUserId } from '../store/sessionSlice.js';
import { EmptyState } from './EmptyState.js';

const ADVICE = {
  photo: {
    signedIn: 'Ask its owner to share it with you.',
    signedOut: 'Sign in if it was shared with you.',
  },
  album: {
    signedIn: 'Ask the person who sent the link to invite you.',
    signedOut: 'If you were invited, sign in to see it.',
  },
};

/** Shown for a forbidden item and a missing one alike. `itemType` is 'photo' or 'album'. */
export function AccessDeniedState({ itemType }) {
  const navigation = useNavigation();
  const openSignIn = useOpenSignIn();
  const isSignedIn = useSelector(selectUserId) !== null;
  const signInAction = { label: 'Sign in', onPress: openSignIn };
  const feedAction = {
    label: 'Back to feed',
    onPress: () => navigation.popTo('Tabs', { screen: 'Feed' }),
  };
  const { signedIn, signedOut } = ADVICE[itemType];
  return (
    <EmptyState
      icon={Lock}
      title="You don’t have access"
      message={`This ${itemType} is private or was removed. ${isSignedIn ? signedIn : signedOut}`}
      actions={isSignedIn ? [feedAction] : [signInAction, feedAction]}
    />
  );
}
