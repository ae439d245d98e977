import UserRound from 'lucide-react-native/icons/user-round';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { useApi } from '../../hooks/useServices.js';
import { selectAccount } from '../../store/sessionSlice.js';
import { LinkFailure, LinkProgress } from './LinkStates.js';
import { SignInLayout } from './SignInLayout.js';
import { useLinkRedemption } from './useLinkRedemption.js';
import { useSignInFlow } from './useSignInFlow.js';

export function SignInLinkScreen({ navigation, route }) {
  const api = useApi();
  const account = useSelector(selectAccount);
  const { finishSignIn } = useSignInFlow();
  // A link that another user sent must not silently move a signed-in user to the sender's account.
  const [isUnsolicited] = useState(
    () =>
      account !== null && !navigation.getState().routes.some(({ name }) => name === 'CheckInbox'),
  );
  // A login restored at launch ends a moment later if it was revoked.
  const needsConfirmation = isUnsolicited && account !== null;

  async function redeemLink() {
    const result = await api.auth.redeemSignInLink(route.params?.code ?? '');
    if (result.isPasswordReset || result.isPasswordRevoked) {
      navigation.replace('NewPassword', { isPasswordReset: result.isPasswordReset });
    } else {
      await finishSignIn(result.userId, { toastText: `Signed in as ${result.email}` });
    }
  }

  const { startRedemption, isRedeeming, error } = useLinkRedemption(redeemLink, !needsConfirmation);

  if (error) {
    const openSignIn = () => navigation.popTo('SignIn', undefined, { merge: true });
    return (
      <LinkFailure
        error={error}
        action={{ label: 'Get a new link', onPress: openSignIn }}
        onRetry={startRedemption}
      />
    );
  }
  if (!needsConfirmation || isRedeeming) return <LinkProgress title="Signing you in…" />;
  return (
    <SignInLayout
      icon={UserRound}
      title="Use this sign-in link?"
      message={`You’re already signed in as ${account.email}. Continue only if you asked for this link.`}
    >
      <Button label="Continue" onPress={startRedemption} />
      <Button label="Cancel" variant="secondary" onPress={() => navigation.goBack()} />
    </SignInLayout>
  );
}
