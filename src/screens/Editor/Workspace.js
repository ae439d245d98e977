import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { PictureView } from './canvas/PictureView.js';
import { useCanvas } from './canvas/useCanvas.js';
import { useScene } from './canvas/useScene.js';
import { useZoom } from './canvas/useZoom.js';
import { EditorContext, ViewportContext } from './editorContext.js';
import { EditorTopBar } from './EditorTopBar.js';
import { MaskTool } from './mask/MaskTool.js';
import { StepsSheet } from './steps/StepsSheet.js';
import { ToolRail } from './ToolRail.js';
import { TOP_BAR_HEIGHT } from './TopBar.js';
import { useEditState } from './useEditState.js';
import { useSelectionActions } from './useSelectionActions.js';

/** The canvas has a fixed size and lies behind the open tool, whose Stage decides the photo's fit. */
export function Workspace({ draft, renderer, onClose, onSave, onShare }) {
  const [areStepsVisible, setAreStepsVisible] = useState(false);
  const [isComparing, setIsComparing] = useState(false);
  const zoom = useZoom();
  const { liveZoom, resetZoom } = zoom;
  const { canvas, picture, transform } = useCanvas(renderer, liveZoom);
  const editState = useEditState({ draft, canvas, resetZoom });
  const { rail, operations } = editState;
  const selectionActions = useSelectionActions({ draft, editState, resetZoom });
  const { isMaskToolOpen } = selectionActions;
  const viewport = useScene({ canvas, draft, operations, rail, zoom });
  const openSteps = () => setAreStepsVisible(true);
  const workspace = { draft, renderer, canvas, openSteps, isComparing, setIsComparing };

  useLayoutEffect(() => canvas.setIsOriginal(isComparing), [canvas, isComparing]);

  return (
    <EditorContext value={{ ...workspace, ...editState, ...selectionActions }}>
      <ViewportContext value={viewport}>
        <View style={styles.fill}>
          <View style={styles.canvas}>
            <PictureView picture={picture} transform={transform} />
          </View>
          <View
            aria-hidden={isMaskToolOpen}
            collapsable={false}
            style={[styles.fill, isMaskToolOpen && styles.hidden]}
          >
            <EditorTopBar onClose={onClose} onSave={onSave} onShare={onShare} />
            <rail.Tool railId={rail.id} />
            <ToolRail />
          </View>
          {isMaskToolOpen && <MaskTool />}
        </View>
        <StepsSheet isVisible={areStepsVisible} onClose={() => setAreStepsVisible(false)} />
      </ViewportContext>
    </EditorContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  canvas: { position: 'absolute', top: TOP_BAR_HEIGHT, right: 0, bottom: 0, left: 0 },
  hidden: { opacity: 0, pointerEvents: 'none' },
});
