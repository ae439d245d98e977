import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Touchable } from '../../components/Touchable.js';
import { UserAvatar } from '../../components/UserAvatar.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { useTheme } from '../../styles/theme.js';
import { spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';
import { useLikes } from './useLikes.js';

const AVATAR_COUNT = 3;
const HIT_SLOP = { top: 4, bottom: 12 };

function describeLikes(name, likeCount) {
  if (!name) return `Liked by ${formatCount(likeCount, 'person', 'people')}`;
  if (likeCount === 1) return `Liked by ${name}`;
  return `Liked by ${name} and ${formatCount(likeCount - 1, 'other')}`;
}

/** The latest people who liked a post. It opens the full list. */
export function LikedBy({ post }) {
  const { colors } = useTheme();
  const navigation = useNavigation();
  const userId = useSelector(selectUserId);
  const { likes } = useLikes(post.id, AVATAR_COUNT);
  const latestUser = useUserSummary(likes[0]?.userId);
  const label = describeLikes(
    latestUser?.id === userId ? 'you' : latestUser?.displayName,
    post.likeCount,
  );
  const avatarStyle = [styles.avatar, { borderColor: colors.background }];

  return (
    <Touchable
      label={label}
      hitSlop={HIT_SLOP}
      style={styles.row}
      onPress={() => navigation.push('Likes', { postId: post.id })}
    >
      {likes.length > 0 && (
        <View style={styles.avatars}>
          {likes.map((like) => (
            <UserAvatar key={like.id} userId={like.userId} size={28} hasRing style={avatarStyle} />
          ))}
        </View>
      )}
      <AppText variant="caption" color="textSecondary" style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', minHeight: 28 },
  avatars: { flexDirection: 'row', marginLeft: -2, marginRight: 14 },
  avatar: { marginRight: -spacing.sm },
  label: { flex: 1 },
});
