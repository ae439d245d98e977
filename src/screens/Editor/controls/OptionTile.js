import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/AppText.js';
import { Touchable } from '../../../components/Touchable.js';
import { useIsShortScreen } from '../../../hooks/useIsShortScreen.js';
import { darkColors } from '../../../styles/palette.js';
import { fontFamilies, radii, spacing } from '../../../styles/tokens.js';

export const TILE_SIZE = 56;

/** A labelled square that shows `icon` or `children`. `hasBadge` adds a dot. */
export function OptionTile({
  label,
  accessibilityLabel = label,
  icon: Icon,
  isSelected = false,
  hasBadge = false,
  onPress,
  children,
}) {
  const isShortScreen = useIsShortScreen();
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={onPress}
      style={styles.tile}
    >
      <View>
        <View style={[styles.content, isShortScreen && styles.shortContent]}>
          {Icon ? <Icon size={24} color={darkColors[isSelected ? 'accent' : 'text']} /> : children}
        </View>
        {hasBadge && <View style={styles.badge} />}
        {isSelected && <View style={styles.ring} />}
      </View>
      <AppText
        variant="tab"
        color={isSelected ? 'accent' : 'textSecondary'}
        numberOfLines={1}
        style={isSelected && styles.selectedLabel}
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { alignItems: 'center', gap: 6, paddingTop: spacing.xs },
  content: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TILE_SIZE,
    height: TILE_SIZE,
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: darkColors.fill,
  },
  shortContent: { height: 36 },
  ring: {
    position: 'absolute',
    inset: -spacing.xs,
    borderWidth: 2,
    borderRadius: radii.card,
    borderColor: darkColors.accent,
  },
  badge: {
    position: 'absolute',
    top: 6,
    right: 6,
    width: 7,
    height: 7,
    borderRadius: radii.pill,
    backgroundColor: darkColors.primaryText,
  },
  selectedLabel: { fontFamily: fontFamilies.bold },
});
