import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import { Button } from '../../components/Button.js';
import { IconButton } from '../../components/IconButton.js';
import { canRedo, canUndo } from '../../store/editSession.js';
import { useEditor } from './editorContext.js';
import { TopBar } from './TopBar.js';
import { useIsNarrowScreen } from './useIsNarrowScreen.js';

export function EditorTopBar({ onClose, onSave, onShare }) {
  const { draft, undoStep, redoStep } = useEditor();
  const isNarrowScreen = useIsNarrowScreen();
  const history = { canUndo: canUndo(draft), canRedo: canRedo(draft), undoStep, redoStep };

  return (
    <TopBar closeLabel="Close editor" onClose={onClose} history={history}>
      {isNarrowScreen ? (
        <IconButton label="Save" icon={Download} isFilled onPress={onSave} />
      ) : (
        <Button label="Save" icon={Download} variant="secondary" size="small" onPress={onSave} />
      )}
      <Button label="Share" icon={Send} size="small" onPress={onShare} />
    </TopBar>
  );
}
