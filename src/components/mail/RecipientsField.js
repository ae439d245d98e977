import { StyleSheet } from 'react-native';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { MAX_RECIPIENTS_PER_MESSAGE } from '../../../functions/shared/limits.js';
import { parseRecipients } from '../../../functions/shared/recipients.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { AppText } from '../AppText.js';
import { FormField } from '../FormField.js';

function validateRecipients(text, isRequired) {
  const { recipients, invalidEntries } = parseRecipients(text);
  if (invalidEntries.length > 0) return `“${invalidEntries[0]}” isn’t an e-mail address.`;
  if (recipients.length > MAX_RECIPIENTS_PER_MESSAGE) {
    return getErrorMessage({ errorCode: ErrorCode.RECIPIENT_LIMIT });
  }
  return !isRequired || recipients.length > 0 || 'Enter at least one e-mail address.';
}

/** The form field `recipientsText`, whose value `parseRecipients` reads. */
export function RecipientsField({ isRequired = false, ...fieldProps }) {
  return (
    <FormField
      name="recipientsText"
      rules={{ validate: (text) => validateRecipients(text, isRequired) }}
      label="To"
      isLabelVisible
      placeholder="name@example.com"
      multiline
      inputMode="email"
      autoCapitalize="none"
      autoCorrect={false}
      inputStyle={styles.input}
      footer={
        <AppText variant="caption" color="textSecondary">
          {`Up to ${MAX_RECIPIENTS_PER_MESSAGE} people`}
        </AppText>
      }
      {...fieldProps}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 68, maxHeight: 130 },
});
