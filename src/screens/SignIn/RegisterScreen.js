import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { DisplayNameField } from '../../components/people/DisplayNameField.js';
import { showErrorToast, showToast } from '../../components/Toasts.js';
import { useApi } from '../../hooks/useServices.js';
import { EmailField } from './EmailField.js';
import { PasswordField } from './PasswordField.js';
import { SignInLayout } from './SignInLayout.js';
import { TermsField } from './TermsField.js';
import { useAccountForm } from './useAccountForm.js';
import { useSignInFlow } from './useSignInFlow.js';

export function RegisterScreen({ navigation, route }) {
  const api = useApi();
  const { finishRegistration } = useSignInFlow();

  async function createAccount({ email, password, ...profileValues }) {
    await api.auth.register({ email, password });
    try {
      await finishRegistration(profileValues.displayName);
      showToast('Welcome to Dapple! Check your inbox to confirm your e-mail.');
    } catch (error) {
      // The login now exists, so only the profile step can be repeated.
      showErrorToast(error);
      navigation.replace('FinishProfile', profileValues);
    }
  }

  const form = useAccountForm(
    { displayName: '', email: route.params?.email ?? '', password: '', hasAcceptedTerms: false },
    createAccount,
  );

  return (
    <SignInLayout title="Create your account" hasBackButton>
      <DisplayNameField control={form.control} {...form.getNextKeyProps('email')} />
      <EmailField control={form.control} {...form.getNextKeyProps('password')} />
      <PasswordField control={form.control} isNew enterKeyHint="done" />
      <TermsField control={form.control} />
      <ErrorText message={form.formErrorMessage} />
      <Button label="Create account" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </SignInLayout>
  );
}
