import Check from 'lucide-react-native/icons/check';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import useLatestCallback from 'use-latest-callback';
import { AppText } from '../../../components/AppText.js';
import { requestConfirmation } from '../../../components/ConfirmDialog.js';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen.js';
import { CircleOutlines } from '../canvas/CircleOutlines.js';
import { GestureArea } from '../canvas/GestureArea.js';
import { ActionButton } from '../controls/ActionButton.js';
import { useEditor } from '../editorContext.js';
import { TopBar } from '../TopBar.js';
import { BrushControls } from './BrushControls.js';
import { ColorControls } from './ColorControls.js';
import { getMaskActions } from './getMaskActions.js';
import { Magnifier } from './Magnifier.js';
import { isEmptyMask } from './maskChanges.js';
import { MaskPanel } from './MaskPanel.js';
import { useBrush } from './useBrush.js';
import { useColorPicking } from './useColorPicking.js';
import { useMaskAutosave } from './useMaskAutosave.js';
import { useMaskHistory } from './useMaskHistory.js';
import { useMaskTargets } from './useMaskTargets.js';
import { useSelectionDrawing } from './useSelectionDrawing.js';

const DISCARD_CONFIRMATION = {
  title: 'Discard these changes?',
  message: 'The selection goes back to how it was before you opened it.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep selecting',
  isDestructive: true,
};

export function MaskTool() {
  const { draft, findOperation, finishMaskTool, cancelMaskTool } = useEditor();
  const isNarrowScreen = useIsNarrowScreen();
  const history = useMaskHistory();
  const { mask, getLatestMask, commitMask } = history;
  const { saveMask, restartSaveTimer } = useMaskAutosave(mask);
  const { operationId } = draft.pendingSelection;
  const operation = findOperation(operationId);
  const [mode, setMode] = useState(mask.brushBitmapUri ? 'brush' : 'color');
  const [isOverlayVisible, setIsOverlayVisible] = useState(true);
  const drawSelection = useSelectionDrawing({ mask, operation, isOverlayVisible });
  const modeOptions = { operationId, getLatestMask, commitMask, drawSelection };
  const brush = useBrush({ ...modeOptions, onPaint: restartSaveTimer });
  const picking = useColorPicking({ ...modeOptions, mask });
  const screenReaderTargets = useMaskTargets({ operationId, brush, picking });
  const isBrushMode = mode === 'brush';

  async function finishSelection() {
    if (await saveMask()) finishMaskTool(mask);
  }

  const cancelSelection = useLatestCallback(async () => {
    const hasChanges =
      !isEmptyMask(mask) && mask.id !== (operation?.maskId ?? draft.selectionMaskId);
    if (hasChanges && !(await requestConfirmation(DISCARD_CONFIRMATION))) return;
    cancelMaskTool();
  });

  useFocusEffect(
    useCallback(() => {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        cancelSelection();
        return true;
      });
      return () => subscription.remove();
    }, [cancelSelection]),
  );

  const doneButton = (
    <ActionButton
      label="Done"
      icon={Check}
      variant="primary"
      isIconOnly={isNarrowScreen}
      onPress={finishSelection}
    />
  );

  return (
    <View
      collapsable={false}
      onAccessibilityEscape={cancelSelection}
      style={StyleSheet.absoluteFill}
    >
      <TopBar
        closeLabel="Cancel selection"
        onClose={cancelSelection}
        history={history}
        trailing={doneButton}
      >
        <AppText role="heading" variant="bar" numberOfLines={1}>
          Selection
        </AppText>
      </TopBar>
      <GestureArea
        testID="selection stage"
        handlers={isBrushMode ? brush.handlers : picking.handlers}
        screenReaderTarget={screenReaderTargets[mode]}
      >
        {isBrushMode ? (
          <CircleOutlines circles={brush.outlines} />
        ) : (
          <Magnifier magnifier={picking.magnifier} />
        )}
      </GestureArea>
      <MaskPanel
        mode={mode}
        onModeChange={setMode}
        actions={getMaskActions({ mask, commitMask, isOverlayVisible, setIsOverlayVisible })}
      >
        {isBrushMode ? <BrushControls brush={brush} /> : <ColorControls picking={picking} />}
      </MaskPanel>
    </View>
  );
}
