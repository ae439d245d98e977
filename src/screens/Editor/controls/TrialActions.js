import Check from 'lucide-react-native/icons/check';
import { useServices } from '../../../hooks/useServices.js';
import { StageButton } from '../canvas/StageButton.js';
import { useEditor } from '../editorContext.js';
import { RemoveStepButton } from './RemoveStepButton.js';

/** Removes the operation being tried, or keeps it so that the next choice is added on top. */
export function TrialActions() {
  const { activeOperation, activateOperation } = useEditor();
  const { haptics } = useServices();
  if (!activeOperation) return null;

  function keepOperation() {
    haptics.playSelection();
    activateOperation(null);
  }

  return (
    <>
      <RemoveStepButton />
      <StageButton
        icon={Check}
        label="Keep and add another"
        text="Keep & add"
        isAccented
        onPress={keepOperation}
      />
    </>
  );
}
