import { StyleSheet } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Touchable } from '../../../components/Touchable.js';
import { darkColors } from '../../../styles/palette.js';
import { radii, spacing } from '../../../styles/tokens.js';
import { STAGE_FILL_COLOR } from './StageLabel.js';

/** A pill that stays legible over a zoomed photo. `label` is for screen readers; `text` is shown. */
export function StageButton({ icon: Icon, text, isAccented = false, ...touchableProps }) {
  const color = isAccented ? 'onAccent' : 'text';
  return (
    <Touchable
      hitSlop={spacing.xs}
      style={[styles.button, text && styles.withText, isAccented && styles.accented]}
      {...touchableProps}
    >
      <Icon size={18} color={darkColors[color]} />
      {text && (
        <AppText variant="captionBold" color={color} numberOfLines={1} selectable={false}>
          {text}
        </AppText>
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minWidth: 44,
    height: 36,
    borderRadius: radii.pill,
    backgroundColor: STAGE_FILL_COLOR,
  },
  withText: { paddingHorizontal: spacing.md },
  accented: { backgroundColor: darkColors.accent },
});
