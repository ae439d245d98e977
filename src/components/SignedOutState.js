import { useNavigation } from '@react-navigation/native';
import { EmptyState } from './EmptyState.js';

/** An EmptyState whose action opens Sign-in and returns to the current screen. */
export function SignedOutState(stateProps) {
  const navigation = useNavigation();
  const openSignIn = () => navigation.navigate('SignIn', { shouldReturn: true });
  return <EmptyState actions={[{ label: 'Sign in', onPress: openSignIn }]} {...stateProps} />;
}
