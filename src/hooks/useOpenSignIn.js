import { useNavigation } from '@react-navigation/native';

/** Returns `openSignIn()`, which opens Sign-in and returns to the current screen afterwards. */
export function useOpenSignIn() {
  const navigation = useNavigation();
  return () => navigation.navigate('SignIn', { shouldReturn: true });
}
