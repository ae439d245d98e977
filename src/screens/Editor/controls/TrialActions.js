import Check from 'lucide-react-native/icons/check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { useServices } from '../../../hooks/useServices.js';
import { StageButton } from '../canvas/StageButton.js';
import { useEditor } from '../editorContext.js';

/** Removes the operation being tried, or keeps it so that the next choice is added on top. */
export function TrialActions() {
  const { activeOperation, activateOperation, removeOperation } = useEditor();
  const { haptics } = useServices();
  if (!activeOperation) return null;

  function keepOperation() {
    haptics.playSelection();
    activateOperation(null);
  }

  return (
    <>
      <StageButton
        icon={Trash2}
        label="Remove this step"
        onPress={() => removeOperation(activeOperation.id)}
      />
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
