import { useSelector } from 'react-redux';
import { AppBar } from '../../components/AppBar.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { PostPlaceholder } from '../../components/posts/PostPlaceholder.js';
import { PostMenuButton } from '../../components/posts/PostMenuButton.js';
import { Screen } from '../../components/Screen.js';
import { useAlbum } from '../../hooks/useAlbum.js';
import { usePost } from '../../hooks/usePost.js';
import { selectFeedPost } from '../../store/feedSlice.js';
import { PhotoThread } from './PhotoThread.js';

export function PhotoDetailScreen({ navigation, route }) {
  const { postId, shouldShowComments } = route.params;
  const { post: livePost, ...status } = usePost(postId);
  // The feed's copy opens the screen without a request, and offline.
  const cachedPost = useSelector((state) => selectFeedPost(state, postId));
  const post = status.isUnavailable ? undefined : (livePost ?? cachedPost);
  const { album } = useAlbum(post?.albumId ?? null);

  const closeScreen = () => navigation.isFocused() && navigation.goBack();
  const menuButton = post && (
    <PostMenuButton post={post} album={album} color="onPrimary" onRemoved={closeScreen} />
  );

  return (
    <Screen>
      <AppBar title="Photo" trailing={menuButton} />
      <OfflineBanner />
      {post ? (
        <PhotoThread
          key={postId}
          post={post}
          album={album}
          shouldShowComments={shouldShowComments}
        />
      ) : (
        <PostPlaceholder {...status} />
      )}
    </Screen>
  );
}
