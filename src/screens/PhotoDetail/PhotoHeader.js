import { useNavigation } from '@react-navigation/native';
import Images from 'lucide-react-native/icons/images';
import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Chip } from '../../components/Chip.js';
import { PlaceChip } from '../../components/location/PlaceChip.js';
import { PostMailStatus } from '../../components/mail/PostMailStatus.js';
import { CrossPostStatus } from '../../components/networks/CrossPostStatus.js';
import { LikeablePhoto } from '../../components/posts/LikeablePhoto.js';
import { PostActions } from '../../components/posts/PostActions.js';
import { PostByline } from '../../components/posts/PostByline.js';
import { VISIBILITY_LABELS } from '../../components/posts/postLabels.js';
import { useLike } from '../../components/posts/useLike.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { selectFeedPost } from '../../store/feedSlice.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';
import { LikedBy } from './LikedBy.js';
import { PhotoViewer } from './PhotoViewer.js';

function useIsLikeStored(postId, userId) {
  const api = useApi();
  const isLikedInFeed = useSelector((state) => Boolean(selectFeedPost(state, postId)?.isLiked));
  const subscribe = useCallback(
    (...listeners) => api.likes.subscribeToIsLiked({ postId, userId }, ...listeners),
    [api, postId, userId],
  );
  return useSubscription(userId ? subscribe : null).data ?? isLikedInFeed;
}

function PostChips({ post, album }) {
  const navigation = useNavigation();
  const hasLocation = Number.isFinite(post.lat);
  if (!hasLocation && !album) return null;

  const openAlbum = () => navigation.push('AlbumDetail', { albumId: album.id });
  return (
    <View style={styles.chips}>
      {hasLocation && <PlaceChip item={post} />}
      {album && <Chip icon={Images} label={album.title} onPress={openAlbum} />}
    </View>
  );
}

/** Everything above the comments. */
export function PhotoHeader({ post, album, onPressComments }) {
  const userId = useSelector(selectUserId);
  const like = useLike(post, useIsLikeStored(post.id, userId));
  const [isViewerVisible, setIsViewerVisible] = useState(false);
  const isOwner = post.ownerId === userId;

  return (
    <>
      <LikeablePhoto
        post={post}
        onPress={() => setIsViewerVisible(true)}
        onLike={() => like.setIsLiked(true)}
      />
      <View style={styles.details}>
        <PostByline post={post} detail={VISIBILITY_LABELS[post.visibility]} />
        {Boolean(post.caption) && <AppText selectable>{post.caption}</AppText>}
        <PostChips post={post} album={album} />
        <View style={styles.actions}>
          <PostActions post={post} like={like} onPressComments={onPressComments} />
        </View>
        {post.likeCount > 0 && <LikedBy post={post} />}
        {isOwner && <CrossPostStatus postId={post.id} />}
        {isOwner && <PostMailStatus postId={post.id} />}
      </View>
      <PhotoViewer
        post={post}
        isVisible={isViewerVisible}
        onClose={() => setIsViewerVisible(false)}
      />
    </>
  );
}

const styles = StyleSheet.create({
  details: { gap: 10, paddingHorizontal: spacing.lg, paddingTop: 10, paddingBottom: spacing.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  actions: { marginVertical: -spacing.sm },
});
