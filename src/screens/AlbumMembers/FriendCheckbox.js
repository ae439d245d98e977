import Check from 'lucide-react-native/icons/check';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Avatar } from '../../components/Avatar.js';
import { USER_ROW_AVATAR_SIZE } from '../../components/people/UserRow.js';
import { Touchable } from '../../components/Touchable.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';

export function FriendCheckbox({ userId, isChecked, onToggle }) {
  const { colors } = useTheme();
  const friend = useUserSummary(userId);
  const boxColors = isChecked
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { borderColor: colors.textSecondary };

  return (
    <Touchable
      role="checkbox"
      label={friend?.displayName}
      aria-checked={isChecked}
      style={styles.row}
      onPress={() => onToggle(userId)}
    >
      <Avatar user={friend} size={USER_ROW_AVATAR_SIZE} />
      <AppText variant="bodyBold" style={styles.name}>
        {friend?.displayName}
      </AppText>
      <View style={[styles.box, boxColors]}>
        {isChecked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  name: { flex: 1 },
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    width: 26,
    height: 26,
    borderWidth: 1.5,
    borderRadius: radii.pill,
  },
});
