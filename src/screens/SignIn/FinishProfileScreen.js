import { useSelector } from 'react-redux';
import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { DisplayNameField } from '../../components/people/DisplayNameField.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { selectAccount } from '../../store/sessionSlice.js';
import { SignInLayout } from './SignInLayout.js';
import { TermsField } from './TermsField.js';
import { useAccountForm } from './useAccountForm.js';
import { useSignInFlow } from './useSignInFlow.js';

/** Completes a login that has no profile. Closing it signs out, as the terms are not accepted. */
export function FinishProfileScreen({ route }) {
  const api = useApi();
  const account = useSelector(selectAccount);
  const { finishRegistration, leaveFlow } = useSignInFlow();
  const form = useAccountForm(
    { displayName: '', hasAcceptedTerms: false, ...route.params },
    ({ displayName }) => finishRegistration(displayName),
  );
  const [signOut] = useAsyncAction(async () => {
    await api.auth.signOut();
    leaveFlow();
  });

  return (
    <SignInLayout
      title="Finish your profile"
      message={
        account && `You’re signing up as ${account.email}. Friends will find you by this name.`
      }
      onClose={signOut}
    >
      <DisplayNameField control={form.control} enterKeyHint="done" />
      <TermsField control={form.control} />
      <ErrorText message={form.formErrorMessage} />
      <Button label="Start sharing" isLoading={form.isSubmitting} onPress={form.submitForm} />
    </SignInLayout>
  );
}
