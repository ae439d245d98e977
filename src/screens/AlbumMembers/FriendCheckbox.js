import { StyleSheet } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { Avatar } from '../../components/Avatar.js';
import { CheckboxIndicator } from '../../components/CheckboxIndicator.js';
import { USER_ROW_AVATAR_SIZE } from '../../components/people/UserRow.js';
import { Touchable } from '../../components/Touchable.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { radii, spacing } from '../../styles/tokens.js';

export function FriendCheckbox({ userId, isChecked, onToggle }) {
  const friend = useUserSummary(userId);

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
      <CheckboxIndicator isChecked={isChecked} style={styles.box} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, paddingVertical: spacing.sm },
  name: { flex: 1 },
  box: { width: 26, height: 26, borderRadius: radii.pill },
});
