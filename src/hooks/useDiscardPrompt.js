import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { requestConfirmation } from '../components/ConfirmDialog.js';

const DEFAULT_PROMPT = {
  title: 'Discard changes?',
  message: 'Your changes won’t be saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/**
 * Shows a confirmation before the screen closes while `hasChanges` is true. Returns `skipPrompt`, to
 * call before closing the screen after a save.
 */
export function useDiscardPrompt(hasChanges, prompt) {
  const navigation = useNavigation();
  const shouldSkipPrompt = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const confirmation = { ...DEFAULT_PROMPT, ...prompt };
    if (shouldSkipPrompt.current || (await requestConfirmation(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  return function skipPrompt() {
    shouldSkipPrompt.current = true;
  };
}
