import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '../../components/IconButton.js';
import { spacing } from '../../styles/tokens.js';
import { ButtonGroup } from './controls/ButtonGroup.js';

export const TOP_BAR_HEIGHT = 52;

/** `history` is `{ canUndo, canRedo, undoStep, redoStep }`. `trailing` holds ActionButtons. */
export function TopBar({ closeLabel, onClose, history, trailing, children }) {
  return (
    <View style={styles.bar}>
      <IconButton icon={X} label={closeLabel} onPress={onClose} />
      {history && (
        <>
          <IconButton
            icon={Undo2}
            label="Undo"
            isDisabled={!history.canUndo}
            onPress={history.undoStep}
          />
          <IconButton
            icon={Redo2}
            label="Redo"
            isDisabled={!history.canRedo}
            onPress={history.redoStep}
          />
        </>
      )}
      <View style={styles.middle}>{children}</View>
      <ButtonGroup>{trailing}</ButtonGroup>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: TOP_BAR_HEIGHT,
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
  },
  middle: { flex: 1, flexDirection: 'row', justifyContent: 'center', paddingRight: spacing.xs },
});
