import { collection } from 'firebase/firestore';
import { queryByPhoto } from './photoQuery.js';
import { subscribeToQuery } from './snapshots.js';

export function createCommentsApi({ firestore, callAction }) {
  return {
    subscribeToComments: (page, onChange, onError) =>
      subscribeToQuery(queryByPhoto(collection(firestore, 'comments'), page), onChange, onError),

    createComment: ({ commentId, postId, body }) =>
      callAction('comments.create', { commentId, postId, body }),

    deleteComment: (commentId) => callAction('comments.delete', { commentId }),
  };
}
