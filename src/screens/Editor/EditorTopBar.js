import Download from 'lucide-react-native/icons/download';
import Send from 'lucide-react-native/icons/send';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useIsShortScreen } from '../../hooks/useIsShortScreen.js';
import { canRedo, canUndo } from '../../store/editSession.js';
import { ActionButton } from './controls/ActionButton.js';
import { CompareButton } from './controls/CompareButton.js';
import { useEditor } from './editorContext.js';
import { StepsButton } from './steps/StepsButton.js';
import { TopBar } from './TopBar.js';

export function EditorTopBar({ onClose, onSave, onShare }) {
  const { draft, undoStep, redoStep } = useEditor();
  const isNarrowScreen = useIsNarrowScreen();
  const isShortScreen = useIsShortScreen();
  const history = { canUndo: canUndo(draft), canRedo: canRedo(draft), undoStep, redoStep };

  const actions = (
    <>
      <ActionButton
        label="Save"
        icon={Download}
        isIconOnly={isNarrowScreen || isShortScreen}
        onPress={onSave}
      />
      <ActionButton
        label="Share"
        icon={Send}
        variant="primary"
        isIconOnly={isShortScreen}
        onPress={onShare}
      />
    </>
  );

  return (
    <TopBar closeLabel="Close editor" onClose={onClose} history={history} trailing={actions}>
      {isShortScreen && (
        <>
          <StepsButton isCompact />
          <CompareButton />
        </>
      )}
    </TopBar>
  );
}
