import Brush from 'lucide-react-native/icons/brush';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { Touchable } from '../../../components/Touchable.js';
import { useIsNarrowScreen } from '../../../hooks/useIsNarrowScreen.js';
import { darkColors } from '../../../styles/palette.js';
import { radii, spacing } from '../../../styles/tokens.js';
import { findRailForTool } from '../rails.js';

function getAreaLabel({ maskId, isMaskInverted }) {
  if (!maskId) return 'Whole photo';
  return isMaskInverted ? 'Outside selection' : 'Selection';
}

export function StepRow({ operation, isActive, onChange, onReselect, onDelete }) {
  const rail = findRailForTool(operation.tool);
  const label = rail.toolLabels[operation.tool];
  const detail = rail.getStepDetail?.(operation) ?? `Strength\u00A0${operation.params.strength}`;
  // A crop has no mask of its own; its panel fits the box to a selection.
  const isMaskable = operation.tool !== 'crop';
  const separator = useIsNarrowScreen() ? '\n' : ' · ';

  return (
    <View style={[styles.row, isActive && styles.activeRow]}>
      <Touchable
        label={`Change ${label}`}
        accessibilityHint={detail}
        aria-selected={isActive}
        onPress={onChange}
        style={styles.summary}
      >
        <rail.icon size={22} color={darkColors[isActive ? 'accent' : 'text']} />
        <View style={styles.texts}>
          <AppText variant="bodyBold" numberOfLines={1}>
            {label}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={2}>
            {isMaskable ? `${getAreaLabel(operation)}${separator}${detail}` : detail}
          </AppText>
        </View>
      </Touchable>
      {isMaskable && (
        <IconButton
          icon={Brush}
          iconSize={20}
          label={`Select area for ${label}`}
          onPress={onReselect}
        />
      )}
      <IconButton icon={Trash2} iconSize={20} label={`Delete ${label}`} onPress={onDelete} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.xs,
    borderRadius: radii.card,
    backgroundColor: darkColors.fill,
  },
  activeRow: { backgroundColor: darkColors.accentSubtle },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.lg,
  },
  texts: { flex: 1 },
});
