import Mail from 'lucide-react-native/icons/mail';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { ScrollView, StyleSheet } from 'react-native';
import { parseRecipients } from '../../../functions/shared/recipients.js';
import { spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { requestConfirmation } from '../ConfirmDialog.js';
import { Row } from '../Row.js';
import { Sheet } from '../Sheet.js';
import { RecipientsField } from './RecipientsField.js';
import { formatRecipients } from './formatRecipients.js';

/** A Row that edits `value`, the addresses that receive a new post by e-mail. */
export function RecipientsRow({ value, onChange }) {
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit, reset, setFocus } = useForm({
    defaultValues: { recipientsText: '' },
  });

  function openSheet() {
    reset({ recipientsText: value.join(', ') });
    setIsOpen(true);
  }

  function saveRecipients({ recipientsText }) {
    onChange(parseRecipients(recipientsText).recipients);
    setIsOpen(false);
  }

  async function confirmDiscard({ recipientsText: { message } }) {
    const isConfirmed = await requestConfirmation({
      title: 'Discard these addresses?',
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    });
    if (isConfirmed) setIsOpen(false);
  }

  return (
    <>
      <Row
        icon={Mail}
        label="E-mail"
        value={value.length > 0 ? formatRecipients(value) : 'Add people'}
        onPress={openSheet}
      />
      <Sheet
        isVisible={isOpen}
        title="Send by e-mail"
        onOpened={() => setFocus('recipientsText')}
        onClose={handleSubmit(saveRecipients, confirmDiscard)}
      >
        <ScrollView
          style={styles.scrollView}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.form}
        >
          <RecipientsField control={control} />
          <AppText variant="caption" color="textSecondary">
            Each person gets their own copy of the photo and its caption once it’s posted.
          </AppText>
          <Button label="Done" onPress={handleSubmit(saveRecipients)} />
        </ScrollView>
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  scrollView: { flexGrow: 0 },
  form: { gap: spacing.md },
});
