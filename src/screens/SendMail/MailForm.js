import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { MAX_MAIL_NOTE_LENGTH } from '../../../functions/shared/mail.js';
import { parseRecipients } from '../../../functions/shared/recipients.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { CharacterCounter } from '../../components/CharacterCounter.js';
import { FormField } from '../../components/FormField.js';
import { FormScrollView } from '../../components/FormScrollView.js';
import { formatRecipients } from '../../components/mail/formatRecipients.js';
import { RecipientsField } from '../../components/mail/RecipientsField.js';
import { showToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { spacing } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { getLengthError } from '../../utilities/getLengthError.js';
import { useMailSender } from './useMailSender.js';

const NOTE_RULES = { validate: (text) => getLengthError(text, MAX_MAIL_NOTE_LENGTH) };

function describeFailure(recipients, failedRecipients) {
  const failure = `Couldn’t send to ${failedRecipients.join(', ')}.`;
  return failedRecipients.length < recipients.length ? `${failure} Everyone else has it.` : failure;
}

/** `children` describe the item above the fields. */
export function MailForm({ kind, itemId, children }) {
  const navigation = useNavigation();
  const sendMail = useMailSender();
  const [failureMessage, setFailureMessage] = useState(null);
  const { control, formState, handleSubmit, setValue } = useForm({
    defaultValues: { recipientsText: '', note: '' },
  });
  const note = useWatch({ control, name: 'note' });
  const skipPrompt = useDiscardPrompt(formState.isDirty);

  async function sendForm({ recipientsText }) {
    Keyboard.dismiss();
    const { recipients } = parseRecipients(recipientsText);
    const failedRecipients = await sendMail({ kind, itemId, note, recipients });
    if (failedRecipients.length > 0) {
      setValue('recipientsText', failedRecipients.join(', '));
      setFailureMessage(describeFailure(recipients, failedRecipients));
      return;
    }
    skipPrompt();
    showToast(`Sent to ${formatRecipients(recipients)}`);
    navigation.goBack();
  }

  const [submitForm, isSending] = useAsyncAction(sendForm, (error) =>
    setFailureMessage(getErrorMessage(error)),
  );

  return (
    <FormScrollView contentContainerStyle={styles.form}>
      {children}
      <RecipientsField control={control} isRequired />
      <FormField
        control={control}
        name="note"
        rules={NOTE_RULES}
        label="Message"
        isLabelVisible
        placeholder="Optional"
        multiline
        inputStyle={styles.note}
        footer={<CharacterCounter text={note} maxLength={MAX_MAIL_NOTE_LENGTH} />}
      />
      <View style={styles.footer}>
        {failureMessage && !isSending && (
          <AppText
            role="alert"
            aria-live="polite"
            variant="label"
            color="error"
            style={styles.failure}
          >
            {failureMessage}
          </AppText>
        )}
        <Button
          label={failureMessage ? 'Retry' : 'Send'}
          icon={Send}
          isLoading={isSending}
          onPress={handleSubmit(submitForm)}
        />
      </View>
    </FormScrollView>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.lg },
  note: { minHeight: 68 },
  footer: { marginTop: 'auto', gap: spacing.md },
  failure: { textAlign: 'center' },
});
