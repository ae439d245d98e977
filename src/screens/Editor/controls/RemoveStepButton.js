import Trash2 from 'lucide-react-native/icons/trash-2';
import { useEditor } from '../editorContext.js';
import { ActionButton } from './ActionButton.js';

export function RemoveStepButton() {
  const { activeOperation, removeOperation } = useEditor();
  return (
    <ActionButton
      icon={Trash2}
      label="Remove this step"
      isIconOnly
      onPress={() => removeOperation(activeOperation.id)}
    />
  );
}
