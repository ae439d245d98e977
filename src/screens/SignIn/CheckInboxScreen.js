import MailCheck from 'lucide-react-native/icons/mail-check';
import { normalizeEmail } from '../../../functions/shared/accounts.js';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '../../../functions/shared/limits.js';
import { Button } from '../../components/Button.js';
import { showToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { SignInLayout } from './SignInLayout.js';

export function CheckInboxScreen({ route }) {
  const { email, isPasswordReset } = route.params;
  const api = useApi();
  const [resendLink, isResending] = useAsyncAction(async () => {
    await api.auth.requestSignInLink({ email, isPasswordReset });
    showToast('We sent a new link. Check your spam folder too.');
  });

  return (
    <SignInLayout
      icon={MailCheck}
      title="Check your inbox"
      message={`We sent a link to ${normalizeEmail(email)}. Open it on this phone within ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.`}
      hasBackButton
    >
      <Button
        label="Send it again"
        variant="secondary"
        isLoading={isResending}
        onPress={resendLink}
      />
    </SignInLayout>
  );
}
