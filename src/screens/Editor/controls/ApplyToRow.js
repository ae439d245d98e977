import Brush from 'lucide-react-native/icons/brush';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Chip } from '../../../components/Chip.js';
import { IconButton } from '../../../components/IconButton.js';
import { SegmentedControl } from '../../../components/SegmentedControl.js';
import { Toggle } from '../../../components/Toggle.js';
import { useEditor } from '../editorContext.js';
import { isInvertedByDefault } from '../maskTarget.js';
import { useIsNarrowScreen } from '../useIsNarrowScreen.js';
import { PanelRow } from './PanelRow.js';

const OPTIONS = [
  { value: 'whole', label: 'Whole' },
  { value: 'selection', label: 'Selection' },
];

/** `onSelectMask(maskOrNull)` replaces the change to the active operation, and hides the switch. */
export function ApplyToRow({ trailing, onSelectMask }) {
  const editor = useEditor();
  const { maskId, isMaskInverted } = editor.maskTarget;
  const isCompact = useIsNarrowScreen() || Boolean(trailing);
  const value = maskId ? 'selection' : 'whole';
  const switchLabel = isInvertedByDefault(editor.activeOperation?.tool)
    ? 'Keep selection in color'
    : 'Apply outside selection';

  function changeTarget(nextValue) {
    if (nextValue === value) return;
    if (nextValue === 'whole') editor.chooseWhole(onSelectMask);
    else editor.chooseSelection(onSelectMask);
  }

  function editSelection() {
    editor.openMaskTool(editor.activeOperation, onSelectMask);
  }

  const editButton = isCompact ? (
    <IconButton icon={Brush} label="Edit selection" isFilled onPress={editSelection} />
  ) : (
    <Chip icon={Brush} label="Edit" accessibilityLabel="Edit selection" onPress={editSelection} />
  );

  return (
    <View>
      <PanelRow>
        <AppText
          variant="caption"
          color="textSecondary"
          numberOfLines={1}
          style={isCompact ? styles.compactLabel : styles.label}
        >
          Apply to
        </AppText>
        <SegmentedControl
          label="Apply to"
          options={OPTIONS}
          value={value}
          onChange={changeTarget}
          trackColor="background"
          style={styles.control}
        />
        {maskId && editButton}
        {trailing}
      </PanelRow>
      {maskId && !onSelectMask && (
        <PanelRow style={styles.switchRow}>
          <AppText variant="caption">{switchLabel}</AppText>
          <Toggle label={switchLabel} value={isMaskInverted} onChange={editor.setMaskInverted} />
        </PanelRow>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  label: { minWidth: 62 },
  compactLabel: { flexShrink: 1 },
  control: { flex: 1, minWidth: 160 },
  switchRow: { justifyContent: 'space-between', minHeight: 36 },
});
