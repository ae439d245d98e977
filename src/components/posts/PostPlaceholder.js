import { ItemPlaceholder } from '../ItemPlaceholder.js';
import { PostSkeleton } from './PostSkeleton.js';

/** What a screen shows while `usePost` has no post; the props are that hook's other results. */
export function PostPlaceholder(status) {
  return (
    <ItemPlaceholder itemType="photo" {...status}>
      <PostSkeleton isPhotoFirst />
    </ItemPlaceholder>
  );
}
