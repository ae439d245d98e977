import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { MAX_COMMENT_LENGTH } from '../../../functions/shared/limits.js';
import { countGraphemes } from '../../../functions/shared/text.js';
import { CharacterCounter } from '../../components/CharacterCounter.js';
import { ErrorText } from '../../components/ErrorText.js';
import { IconButton } from '../../components/IconButton.js';
import { TextField } from '../../components/TextField.js';
import { useDiscardPrompt } from '../../hooks/useDiscardPrompt.js';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { getLengthError } from '../../utilities/getLengthError.js';

const COUNTER_THRESHOLD = MAX_COMMENT_LENGTH * 0.8;
const DISCARD_PROMPT = { title: 'Discard your comment?', message: 'It hasn’t been sent yet.' };

const SENDING_PROMPT = {
  title: 'Your comment is still sending',
  message: 'If you leave and it doesn’t go through, its text will be lost.',
  confirmLabel: 'Leave',
  cancelLabel: 'Stay',
};

export function CommentComposer({ inputRef, onSend }) {
  const [text, setText] = useState('');
  const [sendError, setSendError] = useState(null);
  const [sendingCount, setSendingCount] = useState(0);
  const body = text.trim();
  const lengthError = getLengthError(body, MAX_COMMENT_LENGTH);
  const errorMessage = lengthError ?? (sendError && `Not sent. ${getErrorMessage(sendError)}`);
  useDiscardPrompt(body !== '' || sendingCount > 0, body ? DISCARD_PROMPT : SENDING_PROMPT);

  function changeText(value) {
    setText(value);
    setSendError(null);
  }

  async function sendText() {
    changeText('');
    setSendingCount((count) => count + 1);
    try {
      await onSend(body);
    } catch (error) {
      setText((newerText) => (newerText ? `${body}\n${newerText}` : body));
      setSendError(error);
    }
    setSendingCount((count) => count - 1);
  }

  const isCounterVisible = countGraphemes(body) > COUNTER_THRESHOLD;
  return (
    <>
      <ErrorText message={errorMessage} />
      <View style={styles.row}>
        <TextField
          ref={inputRef}
          label="Add a comment"
          placeholder="Add a comment…"
          multiline
          value={text}
          onChangeText={changeText}
          footer={
            isCounterVisible && <CharacterCounter text={body} maxLength={MAX_COMMENT_LENGTH} />
          }
          style={styles.field}
          fieldStyle={styles.pill}
          inputStyle={styles.input}
        />
        <IconButton
          icon={ArrowUp}
          label="Send comment"
          color="onPrimary"
          isFilled
          fillColor="primary"
          isDisabled={body === '' || Boolean(lengthError)}
          style={styles.send}
          onPress={sendText}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.sm },
  field: { flex: 1 },
  pill: { borderRadius: radii.sheet },
  input: {
    minHeight: TOUCH_TARGET_SIZE,
    maxHeight: 120,
    paddingHorizontal: 14,
  },
  send: { marginBottom: 1.5, padding: 0 },
});
