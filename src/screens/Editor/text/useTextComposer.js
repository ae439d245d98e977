import { useState } from 'react';

import { withParams } from '../../../store/editSession.js';
import { useEditor } from '../editorContext.js';

/**
 * The state of TextComposer. Typing is previewed on the photo. Closing in any way keeps the text
 * as one undo step, and deletes a bubble that was left empty.
 */
export function useTextComposer() {
  const { operations, previewOperation, cancelPreview, commitOperation, removeOperation } =
    useEditor();
  const [{ operation, isNew, isOpen }, setSession] = useState({ isOpen: false });
  const [text, setText] = useState('');

  function open(textOperation) {
    const isStored = operations.some(({ id }) => id === textOperation.id);
    setSession({ operation: textOperation, isNew: !isStored, isOpen: true });
    setText(textOperation.params.text);
  }

  function changeText(nextText) {
    if (!isOpen) return;
    setText(nextText);
    previewOperation(withParams(operation, { text: nextText.trim() }));
  }

  function close() {
    if (!isOpen) return;
    setSession({ isNew, isOpen: false });
    const trimmedText = text.trim();
    if (trimmedText === operation.params.text) cancelPreview();
    else if (trimmedText === '') removeOperation(operation.id);
    else commitOperation(withParams(operation, { text: trimmedText }));
  }

  return { isOpen, isNew, text, open, changeText, close };
}
