import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { NotificationType } from '../../../functions/shared/activity.js';
import { AlbumCover } from '../../components/albums/AlbumCover.js';
import { AppText } from '../../components/AppText.js';
import { Avatar } from '../../components/Avatar.js';
import { FriendRequestButtons } from '../../components/people/FriendRequestButtons.js';
import { USER_ROW_AVATAR_SIZE } from '../../components/people/UserRow.js';
import { PostImage } from '../../components/posts/PostImage.js';
import { Touchable } from '../../components/Touchable.js';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { radii, spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';
import { getActivityPredicate, getActivityRoute } from './describeActivity.js';

const NARROW_IMAGE_SIZE = 32;

export function ActivityRow({ item }) {
  const navigation = useNavigation();
  const { album, post, previewPosts } = item;
  const actor = useUserSummary(item.actorId);
  const actorName = actor?.displayName ?? 'Someone';
  const predicate = getActivityPredicate(item);
  const route = getActivityRoute(item);
  const relativeTime = formatRelativeTime(item.createdAt);
  const imageSize = useIsNarrowScreen() ? NARROW_IMAGE_SIZE : USER_ROW_AVATAR_SIZE;
  const thumbnailStyle = { width: imageSize, height: imageSize, borderRadius: imageSize / 4 };
  const hasPreviews = previewPosts.length > 0;

  return (
    <View style={styles.item}>
      <Touchable
        label={[actorName, predicate, album?.title].filter(Boolean).join(' ')}
        accessibilityHint={relativeTime}
        style={styles.row}
        onPress={() => navigation.navigate(route.name, route.params)}
      >
        <Avatar user={actor} size={imageSize} />
        <View style={styles.body}>
          <AppText>
            <AppText variant="bodyBold">{actorName}</AppText> {predicate}
            {album && <AppText variant="bodyBold"> {album.title}</AppText>}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {relativeTime}
          </AppText>
          {hasPreviews && (
            <View style={styles.previews}>
              {previewPosts.map((previewPost) => (
                <PostImage
                  key={previewPost.id}
                  post={previewPost}
                  rendition="thumbnail"
                  style={styles.preview}
                />
              ))}
            </View>
          )}
        </View>
        {post && <PostImage post={post} rendition="thumbnail" style={thumbnailStyle} />}
        {album && !hasPreviews && <AlbumCover album={album} style={thumbnailStyle} />}
      </Touchable>
      {item.type === NotificationType.FRIEND_REQUEST && (
        <View style={{ marginLeft: imageSize + spacing.md }}>
          <FriendRequestButtons key={item.actorId} userId={item.actorId} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { gap: spacing.sm, paddingVertical: spacing.sm },
  row: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.md,
    minHeight: TOUCH_TARGET_SIZE,
  },
  body: { flex: 1, alignSelf: 'center' },
  previews: { flexDirection: 'row', gap: 6, marginTop: 6 },
  preview: { width: '23%', aspectRatio: 1, borderRadius: radii.input },
});
