import KeyRound from 'lucide-react-native/icons/key-round';
import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { showToast } from '../../components/Toasts.js';
import { useApi } from '../../hooks/useServices.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { PasswordField } from './PasswordField.js';
import { SignInLayout } from './SignInLayout.js';
import { useAccountForm } from './useAccountForm.js';
import { useSignInFlow } from './useSignInFlow.js';

const RESET_MESSAGE = 'Saving it signs you out on your other devices.';
const REVOKED_MESSAGE =
  'This address hadn’t been confirmed, so to keep the account safe we removed its old password and signed out other devices.';

export function NewPasswordScreen({ route }) {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const { finishSignIn } = useSignInFlow();
  const form = useAccountForm({ password: '' }, async ({ password }) => {
    await api.auth.setPassword(password);
    showToast('Your new password is saved.');
    await finishSignIn(userId);
  });

  return (
    <SignInLayout
      icon={KeyRound}
      title="Choose a new password"
      message={route.params.isPasswordReset ? RESET_MESSAGE : REVOKED_MESSAGE}
      onClose={() => finishSignIn(userId)}
    >
      <PasswordField
        control={form.control}
        label="New password"
        isNew
        enterKeyHint="done"
        onSubmitEditing={form.submitForm}
      />
      <ErrorText message={form.formErrorMessage} />
      <Button label="Save password" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </SignInLayout>
  );
}
