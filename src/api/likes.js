import { collection, doc } from 'firebase/firestore';
import { getLikeId } from '../../functions/shared/ids.js';
import { queryByPhoto } from './photoQuery.js';
import { subscribeToDocument, subscribeToQuery } from './snapshots.js';

export function createLikesApi({ firestore, callAction }) {
  return {
    subscribeToLikes: (page, onChange, onError) =>
      subscribeToQuery(queryByPhoto(collection(firestore, 'likes'), page), onChange, onError),

    subscribeToIsLiked({ postId, userId }, onChange, onError) {
      const reference = doc(firestore, 'likes', getLikeId(postId, userId));
      return subscribeToDocument(reference, (like) => onChange(Boolean(like)), onError);
    },

    setLike: (postId, isLiked) => callAction('posts.setLike', { postId, isLiked }),
  };
}
