import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { requestConfirmation } from '../components/ConfirmDialog.js';

/**
 * Asks before the screen closes while `hasChanges` is true. Returns `skipPrompt`, to call before
 * closing the screen after a save.
 */
export function useDiscardPrompt(
  hasChanges,
  { title = 'Discard changes?', message = 'Your changes won’t be saved.' } = {},
) {
  const navigation = useNavigation();
  const shouldSkipPrompt = useRef(false);

  usePreventRemove(hasChanges, async ({ data }) => {
    const confirmation = {
      title,
      message,
      confirmLabel: 'Discard',
      cancelLabel: 'Keep editing',
      isDestructive: true,
    };
    if (shouldSkipPrompt.current || (await requestConfirmation(confirmation))) {
      navigation.dispatch(data.action);
    }
  });

  return function skipPrompt() {
    shouldSkipPrompt.current = true;
  };
}
