import { useState } from 'react';

import { withParams } from '../../../store/editSession.js';
import { useEditor, useViewport } from '../editorContext.js';
import { moveOntoPhoto } from '../objects/objectTransforms.js';
import { useObjectLayout } from '../objects/useObjectLayout.js';

/**
 * The state of TextComposer. Typing is previewed on the photo. Closing in any way keeps the text
 * as one undo step, and deletes a bubble that was left empty.
 */
export function useTextComposer() {
  const { operations, previewOperation, cancelPreview, commitOperation, removeOperation } =
    useEditor();
  const viewport = useViewport();
  const getLayout = useObjectLayout();
  const [{ operation, isNew, isOpen }, setSession] = useState({ isOpen: false });
  const [text, setText] = useState('');

  function getOperationWithText(nextText) {
    const nextOperation = withParams(operation, { text: nextText.trim() });
    if (!isNew) return nextOperation;
    return withParams(nextOperation, moveOntoPhoto(getLayout(nextOperation), viewport));
  }

  function openComposer(textOperation) {
    const isStored = operations.some(({ id }) => id === textOperation.id);
    setSession({ operation: textOperation, isNew: !isStored, isOpen: true });
    setText(textOperation.params.text);
  }

  function changeText(nextText) {
    if (!isOpen) return;
    setText(nextText);
    previewOperation(getOperationWithText(nextText));
  }

  function closeComposer() {
    if (!isOpen) return;
    setSession({ isNew, isOpen: false });
    const trimmedText = text.trim();
    if (trimmedText === operation.params.text) cancelPreview();
    else if (trimmedText === '') removeOperation(operation.id);
    else commitOperation(getOperationWithText(text));
  }

  return { isOpen, isNew, text, openComposer, changeText, closeComposer };
}
