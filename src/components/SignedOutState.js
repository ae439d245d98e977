import { useOpenSignIn } from '../hooks/useOpenSignIn.js';
import { EmptyState } from './EmptyState.js';

/** An EmptyState whose action opens Sign-in and returns to the current screen. */
export function SignedOutState(stateProps) {
  const openSignIn = useOpenSignIn();
  return <EmptyState actions={[{ label: 'Sign in', onPress: openSignIn }]} {...stateProps} />;
}
