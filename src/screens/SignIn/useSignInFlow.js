import { useNavigation, useRoute } from '@react-navigation/native';
import { showToast } from '../../components/Toasts.js';
import { useApi } from '../../hooks/useServices.js';

/** The steps that the sign-in screens share. */
export function useSignInFlow() {
  const api = useApi();
  const navigation = useNavigation();
  const route = useRoute();

  /** Returns to the screen that opened SignIn with `shouldReturn`, or else opens the Feed. */
  function leaveFlow() {
    const { routes } = navigation.getState();
    const wasClosedByUser = !routes.some(({ key }) => key === route.key);
    if (wasClosedByUser) return;

    const signInIndex = routes.findIndex(
      ({ name, params }) => name === 'SignIn' && params?.shouldReturn,
    );
    if (signInIndex === -1) navigation.popTo('Tabs', { screen: 'Feed' });
    else navigation.pop(routes.length - signInIndex);
  }

  async function finishSignIn(userId, { toastText } = {}) {
    // If this read fails, useProfileGate repeats the check once the server answers.
    const summary = await api.users.getSummary(userId).catch(() => undefined);
    if (summary === null) {
      navigation.navigate('FinishProfile');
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
