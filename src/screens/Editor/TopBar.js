import Redo2 from 'lucide-react-native/icons/redo-2';
import Undo2 from 'lucide-react-native/icons/undo-2';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { IconButton } from '../../components/IconButton.js';
import { spacing } from '../../styles/tokens.js';

export const TOP_BAR_HEIGHT = 52;

/** `history` is `{ canUndo, canRedo, undoStep, redoStep }`. `children` are the trailing buttons. */
export function TopBar({ title, closeLabel, onClose, history, children }) {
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
      <View style={styles.trailing}>
        {title && (
          <AppText role="heading" variant="bar" numberOfLines={1} style={styles.title}>
            {title}
          </AppText>
        )}
        {children}
      </View>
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
  trailing: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  title: { flex: 1, textAlign: 'center' },
});
