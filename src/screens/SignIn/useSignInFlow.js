import { useNavigation, useRoute } from '@react-navigation/native';
import { showToast } from '../../components/Toasts.js';
import { useApi } from '../../hooks/useServices.js';

/** The steps that the sign-in screens share. */
export function useSignInFlow() {
  const api = useApi();
  const navigation = useNavigation();
  const route = useRoute();
  // The user can close the screen while a request is pending.
  const isScreenClosed = () => !navigation.getState().routes.some(({ key }) => key === route.key);

  /** Returns to the screen that opened SignIn with `shouldReturn`, or else opens the Feed. */
  function leaveFlow() {
    if (isScreenClosed()) return;
    const { routes } = navigation.getState();
    const signInIndex = routes.findIndex(
      ({ name, params }) => name === 'SignIn' && params?.shouldReturn,
    );
    if (signInIndex === -1) navigation.popTo('Tabs', { screen: 'Feed' });
    else navigation.pop(routes.length - signInIndex);
  }

  async function finishSignIn(userId, { toastText } = {}) {
    // If this read fails, useProfileGate repeats the check once the server responds.
    const summary = await api.users.getSummary(userId).catch(() => undefined);
    if (summary === null && !isScreenClosed()) {
      // SignIn stays on the stack because leaveFlow reads its parameters.
      if (route.name === 'SignIn') navigation.navigate('FinishProfile');
      else navigation.replace('FinishProfile');
      return;
    }
    leaveFlow();
    if (toastText) showToast(toastText);
  }

  async function finishRegistration(displayName) {
    await api.users.createProfile(displayName);
    // The account works unverified, and Settings can send the message again.
    api.auth.requestVerification().catch(() => {
      showToast('We couldn’t send your confirmation e-mail. Try again from Settings.');
    });
    leaveFlow();
  }

  return { leaveFlow, finishSignIn, finishRegistration };
}
