import Layers from 'lucide-react-native/icons/layers';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { IconButton } from '../../../components/IconButton.js';
import { darkColors } from '../../../styles/palette.js';
import { radii, spacing } from '../../../styles/tokens.js';
import { formatCount } from '../../../utilities/formatCount.js';
import { ActionButton } from '../controls/ActionButton.js';
import { useEditor } from '../editorContext.js';

/** Shows the step count beside its icon, or on a badge when `isCompact`. */
export function StepsButton({ isCompact = false }) {
  const { operations, openSteps } = useEditor();
  const stepCount = operations.length;
  const label = formatCount(stepCount, 'step');

  if (!isCompact) {
    return (
      <ActionButton
        icon={Layers}
        label={String(stepCount)}
        accessibilityLabel={label}
        onPress={openSteps}
      />
    );
  }
  return (
    <IconButton icon={Layers} label={label} onPress={openSteps}>
      {stepCount > 0 && (
        <View style={styles.badge}>
          <AppText variant="tab" color="onAccent" allowFontScaling={false}>
            {stepCount}
          </AppText>
        </View>
      )}
    </IconButton>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: 2,
    right: 0,
    alignItems: 'center',
    minWidth: 16,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
    backgroundColor: darkColors.accent,
  },
});
