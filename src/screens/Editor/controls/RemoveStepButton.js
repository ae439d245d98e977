import Trash2 from 'lucide-react-native/icons/trash-2';
import { StageButton } from '../canvas/StageButton.js';
import { useEditor } from '../editorContext.js';

export function RemoveStepButton() {
  const { activeOperation, removeOperation } = useEditor();
  return (
    <StageButton
      icon={Trash2}
      label="Remove this step"
      onPress={() => removeOperation(activeOperation.id)}
    />
  );
}
