import KeyRound from 'lucide-react-native/icons/key-round';
import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { useApi } from '../../hooks/useServices.js';
import { EmailField } from './EmailField.js';
import { SignInLayout } from './SignInLayout.js';
import { useAccountForm } from './useAccountForm.js';

export function ResetPasswordScreen({ navigation, route }) {
  const api = useApi();
  const form = useAccountForm({ email: route.params.email }, async ({ email }) => {
    const linkRequest = { email, isPasswordReset: true };
    await api.auth.requestSignInLink(linkRequest);
    navigation.replace('CheckInbox', linkRequest);
  });

  return (
    <SignInLayout
      icon={KeyRound}
      title="Reset your password"
      message="We’ll e-mail you a link to choose a new one."
      hasBackButton
    >
      <EmailField control={form.control} enterKeyHint="send" onSubmitEditing={form.submitForm} />
      <ErrorText message={form.formErrorMessage} />
      <Button label="Send reset link" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </SignInLayout>
  );
}
