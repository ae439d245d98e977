import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { ErrorText } from '../../components/ErrorText.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useApi } from '../../hooks/useServices.js';
import { spacing } from '../../styles/tokens.js';
import { EmailField } from './EmailField.js';
import { PasswordField } from './PasswordField.js';
import { SignInLayout } from './SignInLayout.js';
import { useAccountForm } from './useAccountForm.js';
import { useSignInFlow } from './useSignInFlow.js';

const SIGN_IN_TEXTS = { title: 'Welcome back' };
const CONFIRMATION_TEXTS = {
  title: 'Confirm it’s you',
  message: 'Sign in again, and then you can delete your account.',
};

/** With the `confirmEmail` parameter, the signed-in owner of that address signs in again. */
export function SignInScreen({ navigation, route }) {
  const { shouldReturn, confirmEmail } = route.params ?? {};
  const api = useApi();
  const isNarrowScreen = useIsNarrowScreen();
  const { finishSignIn } = useSignInFlow();
  const form = useAccountForm({ email: confirmEmail ?? '', password: '' }, async (credentials) =>
    finishSignIn(await api.auth.signIn(credentials)),
  );
  const openWithEmail = (routeName) =>
    navigation.navigate(routeName, { email: form.getValues('email') });

  const [sendLink, isSendingLink] = useAsyncAction(async () => {
    form.clearErrors();
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    await api.auth.requestSignInLink({ email: form.getValues('email') });
    openWithEmail('CheckInbox');
  }, form.showError);

  const editButton = (
    <Button
      label={shouldReturn ? 'Not now' : 'Edit without an account'}
      variant="plain"
      onPress={() => (shouldReturn ? navigation.goBack() : navigation.replace('LibraryPicker'))}
    />
  );

  return (
    <SignInLayout {...(confirmEmail ? CONFIRMATION_TEXTS : SIGN_IN_TEXTS)} footer={editButton}>
      <EmailField
        control={form.control}
        readOnly={Boolean(confirmEmail)}
        {...form.getNextKeyProps('password')}
      />
      <PasswordField
        control={form.control}
        enterKeyHint="go"
        onSubmitEditing={form.submitForm}
        action={{ label: 'Forgot it?', onPress: () => openWithEmail('ResetPassword') }}
      />
      <ErrorText message={form.formErrorMessage} />
      <Button label="Sign in" isLoading={form.isSubmitting} onPress={form.submitForm} />
      <Button
        label={isNarrowScreen ? 'E-mail me a link' : 'E-mail me a sign-in link'}
        icon={WandSparkles}
        variant="secondary"
        style={styles.linkButton}
        isLoading={isSendingLink}
        onPress={sendLink}
      />
      {!confirmEmail && (
        <View style={styles.registerRow}>
          <AppText color="textSecondary" style={styles.registerPrompt}>
            New here?
          </AppText>
          <Button
            label="Create an account"
            variant="link"
            size="small"
            onPress={() => openWithEmail('Register')}
          />
        </View>
      )}
    </SignInLayout>
  );
}

const styles = StyleSheet.create({
  linkButton: { paddingHorizontal: spacing.md },
  registerRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  registerPrompt: { fontSize: 14 },
});
