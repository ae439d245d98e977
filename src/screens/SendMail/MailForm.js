import { useNavigation } from '@react-navigation/native';
import Send from 'lucide-react-native/icons/send';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { MAX_MAIL_NOTE_LENGTH } from '../../../functions/shared/limits.js';
import { parseRecipients } from '../../../functions/shared/recipients.js';
import { FormWithSubmitBar } from '../../components/FormWithSubmitBar.js';
import { formatRecipients } from '../../components/mail/formatRecipients.js';
import { RecipientsField } from '../../components/mail/RecipientsField.js';
import { OptionalTextField } from '../../components/OptionalTextField.js';
import { showToast } from '../../components/Toasts.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { useMailSender } from './useMailSender.js';

const IN_PROGRESS_MESSAGE = 'This e-mail is still being sent. Check again in a moment.';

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
  const skipPrompt = useDiscardPrompt(formState.isDirty);

  async function sendForm({ recipientsText, note }) {
    Keyboard.dismiss();
    const { recipients } = parseRecipients(recipientsText);
    const { failedRecipients, isInProgress } = await sendMail({ kind, itemId, note, recipients });
    if (isInProgress) {
      setFailureMessage(IN_PROGRESS_MESSAGE);
      return;
    }
    if (failedRecipients.length > 0) {
      setValue('recipientsText', failedRecipients.join(', '));
      setFailureMessage(describeFailure(recipients, failedRecipients));
      return;
    }
    skipPrompt();
    showToast(`Sent to ${formatRecipients(recipients)}`);
    if (navigation.isFocused()) navigation.goBack();
  }

  const [submitForm, isSending] = useAsyncAction(sendForm, (error) =>
    setFailureMessage(getErrorMessage(error)),
  );

  return (
    <FormWithSubmitBar
      label={failureMessage ? 'Retry' : 'Send'}
      icon={Send}
      errorMessage={isSending ? null : failureMessage}
      isLoading={isSending}
      onPress={handleSubmit(submitForm)}
    >
      {children}
      <RecipientsField control={control} isRequired />
      <OptionalTextField
        control={control}
        name="note"
        label="Message"
        maxLength={MAX_MAIL_NOTE_LENGTH}
      />
    </FormWithSubmitBar>
  );
}
