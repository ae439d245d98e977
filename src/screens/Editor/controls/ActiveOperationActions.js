import Check from 'lucide-react-native/icons/check';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { useServices } from '../../../hooks/useServices.js';
import { useEditor } from '../editorContext.js';
import { ActionButton } from './ActionButton.js';
import { RemoveStepButton } from './RemoveStepButton.js';

/** Removes the active operation, or deactivates it so that the next choice adds another. */
export function ActiveOperationActions() {
  const { activateOperation } = useEditor();
  const { haptics } = useServices();
  const isShortScreen = useIsShortScreen();

  function deactivateOperation() {
    haptics.playSelection();
    activateOperation(null);
  }

  return (
    <>
      <RemoveStepButton />
      <ActionButton
        icon={Check}
        label="Keep & add"
        accessibilityLabel="Keep and add another"
        variant="accent"
        isIconOnly={isShortScreen}
        onPress={deactivateOperation}
      />
    </>
  );
}
