import { FlatList, StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Sheet } from '../../../components/Sheet.js';
import { spacing } from '../../../styles/tokens.js';
import { useEditor } from '../editorContext.js';
import { StepRow } from './StepRow.js';

export function StepsSheet({ isVisible, onClose }) {
  const { operations, activeOperation, activateOperation, openMaskTool, removeOperation } =
    useEditor();

  function changeStep(operation) {
    onClose();
    activateOperation(operation.id);
  }

  function reselectStep(operation) {
    changeStep(operation);
    openMaskTool(operation);
  }

  return (
    <Sheet isVisible={isVisible} title="Steps" onClose={onClose}>
      <AppText color="textSecondary" style={styles.hint}>
        {operations.length > 0
          ? 'Newest first. Tap a step to change it.'
          : 'No steps yet. Each edit you make is listed here, so you can change it later.'}
      </AppText>
      <FlatList
        data={[...operations].reverse()}
        style={styles.list}
        contentContainerStyle={styles.rows}
        renderItem={({ item: operation }) => (
          <StepRow
            operation={operation}
            isActive={operation === activeOperation}
            onChange={() => changeStep(operation)}
            onReselect={() => reselectStep(operation)}
            onDelete={() => removeOperation(operation.id)}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  hint: { marginBottom: spacing.md },
  list: { flexGrow: 0, maxHeight: 376 },
  rows: { gap: spacing.sm },
});
