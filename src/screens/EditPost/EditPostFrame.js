import { useRoute } from '@react-navigation/native';
import { AppBar } from '../../components/AppBar.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { PostPlaceholder } from '../../components/posts/PostPlaceholder.js';
import { Screen } from '../../components/Screen.js';
import { usePost } from '../../hooks/usePost.js';

/** A screen that loads the route's `postId`, then renders `<Form post />`. */
export function EditPostFrame({ title, Form }) {
  const { post, ...status } = usePost(useRoute().params.postId);
  return (
    <Screen>
      <AppBar title={title} />
      <OfflineBanner message="You’re offline. Connect to save changes." />
      {post ? <Form post={post} /> : <PostPlaceholder {...status} />}
    </Screen>
  );
}
