import BadgeCheck from 'lucide-react-native/icons/badge-check';
import Mail from 'lucide-react-native/icons/mail';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { Button } from '../../components/Button.js';
import { useOpenSignIn } from '../../hooks/useOpenSignIn.js';
import { useApi } from '../../hooks/useServices.js';
import { useVerificationRequest } from '../../hooks/useVerificationRequest.js';
import { selectAccount } from '../../store/sessionSlice.js';
import { LinkFailure, LinkProgress } from './LinkStates.js';
import { SignInLayout } from './SignInLayout.js';
import { useLinkRedemption } from './useLinkRedemption.js';

const ERROR_MESSAGES = {
  [ErrorCode.SIGN_IN_LINK_INVALID]: 'This confirmation link was already used or isn’t valid.',
  [ErrorCode.SIGN_IN_LINK_EXPIRED]: 'This confirmation link has expired.',
  [ErrorCode.NOT_OWNER]: 'This link is for a different account than the one you’re signed in to.',
};

export function VerifyEmailScreen({ navigation, route }) {
  const openSignIn = useOpenSignIn();
  const api = useApi();
  const account = useSelector(selectAccount);
  const [requestVerification, isRequesting] = useVerificationRequest();
  const { startRedemption, error } = useLinkRedemption(
    () => api.auth.verifyEmail(route.params?.code ?? ''),
    account?.isEmailVerified === false,
  );

  if (!account) {
    return (
      <SignInLayout
        icon={Mail}
        title="Confirm your address"
        message="Sign in first, so we know the account is yours."
      >
        <Button label="Sign in" onPress={openSignIn} />
      </SignInLayout>
    );
  }
  if (account.isEmailVerified) {
    return (
      <SignInLayout
        icon={BadgeCheck}
        title="You’re all set"
        message={`${account.email} is confirmed.`}
      >
        <Button label="Continue" onPress={() => navigation.goBack()} />
      </SignInLayout>
    );
  }
  if (!error) return <LinkProgress title="Confirming your address…" />;
  return (
    <LinkFailure
      error={error}
      message={ERROR_MESSAGES[error.errorCode]}
      action={{ label: 'Send a new link', isLoading: isRequesting, onPress: requestVerification }}
      onRetry={startRedemption}
    />
  );
}
