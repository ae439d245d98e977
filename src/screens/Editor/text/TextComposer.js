import { useRef } from 'react';
import { StyleSheet } from 'react-native';

import { countGraphemes, truncateGraphemes } from '../../../../functions/shared/text.js';
import { Button } from '../../../components/Button.js';
import { CharacterCounter } from '../../../components/CharacterCounter.js';
import { Sheet } from '../../../components/Sheet.js';
import { TextField } from '../../../components/TextField.js';
import { MAX_BUBBLE_TEXT_LENGTH } from '../../../imaging/tools/objects/text.js';
import { spacing } from '../../../styles/tokens.js';

export function TextComposer({ isOpen, isNew, text, changeText, closeComposer }) {
  const inputRef = useRef(null);

  function changeTextWithinLimit(nextText) {
    const limitedText = truncateGraphemes(nextText, MAX_BUBBLE_TEXT_LENGTH);
    // At the limit, a character typed in the middle must not displace the last one.
    const isRejected = limitedText !== nextText && countGraphemes(text) === MAX_BUBBLE_TEXT_LENGTH;
    if (!isRejected) changeText(limitedText);
  }

  return (
    <Sheet
      isVisible={isOpen}
      title={isNew ? 'Add text' : 'Edit text'}
      onOpened={() => inputRef.current.focus()}
      onClose={closeComposer}
    >
      <TextField
        ref={inputRef}
        label="Bubble text"
        placeholder="Say something…"
        value={text}
        onChangeText={changeTextWithinLimit}
        multiline
        inputStyle={styles.input}
        footer={<CharacterCounter text={text} maxLength={MAX_BUBBLE_TEXT_LENGTH} />}
      />
      <Button label="Done" onPress={closeComposer} style={styles.button} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  input: { height: 80 },
  button: { marginTop: spacing.md },
});
