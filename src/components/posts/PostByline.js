import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';
import { AppText } from '../AppText.js';
import { Avatar } from '../Avatar.js';
import { Skeleton } from '../Skeleton.js';
import { Touchable } from '../Touchable.js';
import { useCurrentTime } from './useCurrentTime.js';

/** The owner and age of a post, followed by `detail`. It opens the owner's profile. */
export function PostByline({ post, detail, style }) {
  const navigation = useNavigation();
  const owner = useUserSummary(post.ownerId);
  const age = formatRelativeTime(post.createdAt, useCurrentTime());
  const subtitle = detail ? `${age} · ${detail}` : age;

  return (
    <Touchable
      label={`${owner?.displayName ?? 'Profile'}, ${subtitle}`}
      style={[styles.row, style]}
      onPress={() => navigation.navigate('Profile', { userId: post.ownerId })}
    >
      <Avatar user={owner} />
      <View style={styles.texts}>
        {owner ? (
          <AppText variant="bodyBold">{owner.displayName}</AppText>
        ) : (
          <Skeleton style={styles.nameSkeleton} />
        )}
        <AppText variant="caption" color="textSecondary" numberOfLines={1}>
          {subtitle}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  texts: { flex: 1 },
  nameSkeleton: { width: 110, height: 13, marginVertical: spacing.xs },
});
