import { useNavigation } from '@react-navigation/native';
import { memo, useCallback } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { LikeablePhoto } from '../../components/posts/LikeablePhoto.js';
import { PostActions } from '../../components/posts/PostActions.js';
import { PostByline } from '../../components/posts/PostByline.js';
import { PostMenuButton } from '../../components/posts/PostMenuButton.js';
import { PostSkeleton } from '../../components/posts/PostSkeleton.js';
import { useLike } from '../../components/posts/useLike.js';
import { useAlbum } from '../../hooks/useAlbum.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { selectFeedPost } from '../../store/feedSlice.js';
import { subscribeToFeedPost } from '../../store/feedThunks.js';
import { radii, spacing } from '../../styles/tokens.js';

function LoadedCard({ post }) {
  const navigation = useNavigation();
  const { album } = useAlbum(post.albumId);
  const like = useLike(post, post.isLiked);
  const openPost = (params) => navigation.navigate('PhotoDetail', { postId: post.id, ...params });

  return (
    <View testID="feed card" style={styles.card}>
      <View style={styles.header}>
        <PostByline post={post} detail={album?.title} style={styles.byline} />
        <PostMenuButton post={post} album={album} style={styles.menu} />
      </View>
      <LikeablePhoto
        post={post}
        style={styles.photo}
        onPress={openPost}
        onLike={() => like.setIsLiked(true)}
      />
      <PostActions
        post={post}
        like={like}
        onPressComments={() => openPost({ shouldShowComments: true })}
      />
      {Boolean(post.caption) && (
        <AppText numberOfLines={3} style={styles.caption}>
          {post.caption}
        </AppText>
      )}
    </View>
  );
}

/** One post of the feed. It listens to the post only while the list keeps it mounted. */
export const FeedCard = memo(function FeedCard({ postId, isOlderEntry }) {
  const dispatch = useDispatch();
  const post = useSelector((state) => selectFeedPost(state, postId));
  useSubscription(
    useCallback(
      () => dispatch(subscribeToFeedPost(postId, { isOlderEntry })),
      [dispatch, postId, isOlderEntry],
    ),
  );
  return post ? <LoadedCard post={post} /> : <PostSkeleton />;
});

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.lg, paddingTop: 10 },
  header: { flexDirection: 'row', alignItems: 'center' },
  byline: { flex: 1 },
  menu: { marginRight: -10 },
  photo: { marginTop: spacing.sm, borderRadius: radii.photo },
  caption: { marginBottom: 10 },
});
