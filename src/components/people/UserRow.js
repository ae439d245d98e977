import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { spacing } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Avatar } from '../Avatar.js';
import { Skeleton } from '../Skeleton.js';
import { Touchable } from '../Touchable.js';

export const USER_ROW_AVATAR_SIZE = 46;

/** Loads the name and avatar unless `user` has them. Opens the profile unless `onPress` is given. */
export function UserRow({ userId, user, detail, trailing, onPress, style }) {
  const navigation = useNavigation();
  const loadedUser = useUserSummary(user ? null : userId);
  const summary = user ?? loadedUser;

  function openProfile() {
    // A double tap would otherwise push the profile twice.
    if (navigation.isFocused()) navigation.push('Profile', { userId });
  }

  return (
    <View style={[styles.row, style]}>
      <Touchable
        label={[summary?.displayName, detail].filter(Boolean).join(', ')}
        style={styles.person}
        onPress={onPress ?? openProfile}
      >
        <Avatar user={summary} size={USER_ROW_AVATAR_SIZE} />
        <View style={styles.labels}>
          {summary ? (
            <AppText variant="bodyBold" numberOfLines={2}>
              {summary.displayName}
            </AppText>
          ) : (
            <Skeleton style={styles.nameSkeleton} />
          )}
          {Boolean(detail) && (
            <AppText variant="caption" color="textSecondary">
              {detail}
            </AppText>
          )}
        </View>
      </Touchable>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  // Buttons that would leave the name too little width wrap onto a second line.
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.sm,
  },
  person: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 140,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  labels: { flex: 1 },
  nameSkeleton: { width: '60%', height: 14, marginVertical: 3.5 },
});
