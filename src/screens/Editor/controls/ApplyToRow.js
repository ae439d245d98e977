import Brush from 'lucide-react-native/icons/brush';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Toggle } from '../../../components/Toggle.js';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen.js';
import { useEditor } from '../editorContext.js';
import { isInvertedByDefault } from '../maskTarget.js';
import { ActionButton } from './ActionButton.js';
import { PanelRow } from './PanelRow.js';
import { PanelSegments } from './PanelSegments.js';

const TARGET_OPTIONS = [
  { value: 'whole', label: 'Whole' },
  { value: 'selection', label: 'Selection' },
];

/** `onSelectMask(maskOrNull)` replaces the change to the active operation, and hides the switch. */
export function ApplyToRow({ trailing, onSelectMask }) {
  const editor = useEditor();
  const { maskId, isMaskInverted } = editor.maskTarget;
  const isNarrowScreen = useIsNarrowScreen();
  // With any two of these, the row has no room for its label or the edit button's.
  const isCompact = [isNarrowScreen, maskId, trailing].filter(Boolean).length >= 2;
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

  return (
    <View>
      <PanelRow>
        {!isCompact && (
          <AppText variant="caption" color="textSecondary" style={styles.label}>
            Apply to
          </AppText>
        )}
        <PanelSegments
          label="Apply to"
          options={TARGET_OPTIONS}
          value={value}
          onChange={changeTarget}
        />
        {maskId && (
          <ActionButton
            icon={Brush}
            label="Edit"
            accessibilityLabel="Edit selection"
            isIconOnly={isCompact}
            onPress={editSelection}
          />
        )}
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
  switchRow: { justifyContent: 'space-between', minHeight: 36 },
});
