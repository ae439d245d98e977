import Layers from 'lucide-react-native/icons/layers';
import SquareSplitHorizontal from 'lucide-react-native/icons/square-split-horizontal';
import { useLayoutEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../styles/tokens.js';
import { formatCount } from '../../../utilities/formatCount.js';
import { useEditor } from '../editorContext.js';
import { BUTTON_ROW_HEIGHT, useButtonRowOverlap } from './buttonRow.js';
import { GestureArea } from './GestureArea.js';
import { StageButton } from './StageButton.js';
import { StageLabel } from './StageLabel.js';

/** A tool's GestureArea, above a row with the steps button, `actions` and the compare button. */
export function Stage({ padding, hasButtons = true, actions, children, ...handlers }) {
  const { operations, canvas, isMaskToolOpen, openSteps } = useEditor();
  const [isComparing, setIsComparing] = useState(false);
  const buttonRowOverlap = useButtonRowOverlap();

  useLayoutEffect(() => {
    if (!isComparing) return undefined;
    canvas.setIsOriginal(true);
    return () => canvas.setIsOriginal(false);
  }, [canvas, isComparing]);

  return (
    <View style={styles.stage}>
      <GestureArea testID="stage" isActive={!isMaskToolOpen} padding={padding} handlers={handlers}>
        {isComparing ? <StageLabel>Original</StageLabel> : children}
      </GestureArea>
      {hasButtons && (
        <View style={[styles.buttons, { marginTop: -buttonRowOverlap }]}>
          <StageButton
            icon={Layers}
            label={formatCount(operations.length, 'step')}
            text={String(operations.length)}
            onPress={openSteps}
          />
          <View style={styles.actions}>{actions}</View>
          <StageButton
            icon={SquareSplitHorizontal}
            label="Hold to compare with the original"
            onPressIn={() => setIsComparing(true)}
            onPressOut={() => setIsComparing(false)}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1 },
  buttons: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    height: BUTTON_ROW_HEIGHT,
    paddingHorizontal: spacing.md,
    pointerEvents: 'box-none',
  },
  actions: { flexDirection: 'row', gap: spacing.sm, paddingVertical: spacing.xs },
});
