import Check from 'lucide-react-native/icons/check';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import useLatestCallback from 'use-latest-callback';
import { Button } from '../../../components/Button.js';
import { requestConfirmation } from '../../../components/ConfirmDialog.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { spacing } from '../../../styles/tokens.js';
import { CircleOutlines } from '../canvas/CircleOutlines.js';
import { GestureArea } from '../canvas/GestureArea.js';
import { ToolPanel } from '../controls/ToolPanel.js';
import { useEditor } from '../editorContext.js';
import { TopBar } from '../TopBar.js';
import { useIsNarrowScreen } from '../useIsNarrowScreen.js';
import { BrushControls } from './BrushControls.js';
import { ColorControls } from './ColorControls.js';
import { Magnifier } from './Magnifier.js';
import { MaskActions } from './MaskActions.js';
import { isEmptyMask } from './maskChanges.js';
import { useBrush } from './useBrush.js';
import { useColorPicking } from './useColorPicking.js';
import { useMaskAutosave } from './useMaskAutosave.js';
import { useMaskHistory } from './useMaskHistory.js';
import { useSelectionDrawing } from './useSelectionDrawing.js';

const MODES = [
  { value: 'brush', label: 'Brush' },
  { value: 'color', label: 'Color' },
];

const DISCARD_CONFIRMATION = {
  title: 'Discard these changes?',
  message: 'The selection goes back to how it was before you opened it.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep selecting',
  isDestructive: true,
};

export function MaskTool() {
  const { draft, findOperation, finishMaskTool, cancelMaskTool } = useEditor();
  const insets = useSafeAreaInsets();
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

  return (
    <View style={StyleSheet.absoluteFill}>
      <TopBar
        title="Selection"
        closeLabel="Cancel selection"
        onClose={cancelSelection}
        history={history}
      >
        <Button
          label="Done"
          icon={isNarrowScreen ? undefined : Check}
          size="small"
          onPress={finishSelection}
        />
      </TopBar>
      <GestureArea
        testID="selection stage"
        handlers={isBrushMode ? brush.handlers : picking.handlers}
      >
        {isBrushMode ? (
          <CircleOutlines circles={brush.outlines} />
        ) : (
          <Magnifier magnifier={picking.magnifier} />
        )}
      </GestureArea>
      <ToolPanel style={{ paddingBottom: Math.max(insets.bottom, spacing.sm) }}>
        <SegmentedControl
          label="Selection mode"
          options={MODES}
          value={mode}
          onChange={setMode}
          trackColor="background"
          style={styles.modes}
        />
        {isBrushMode ? <BrushControls brush={brush} /> : <ColorControls picking={picking} />}
        <MaskActions
          mask={mask}
          commitMask={commitMask}
          isOverlayVisible={isOverlayVisible}
          setIsOverlayVisible={setIsOverlayVisible}
        />
      </ToolPanel>
    </View>
  );
}

const styles = StyleSheet.create({
  modes: { marginTop: spacing.xs, marginHorizontal: spacing.lg },
});
