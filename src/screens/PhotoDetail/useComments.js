import { useCallback, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import { usePagedSubscription } from '../../hooks/usePagedSubscription.js';
import { useApi } from '../../hooks/useServices.js';
import { useVisibleItems } from '../../hooks/useVisibleItems.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { createId } from '../../utilities/createId.js';

/**
 * Returns a post's live `comments`, oldest first, with the results of `usePagedSubscription`.
 * `sendComment(body)` shows the comment at once; on failure it removes it and rejects.
 */
export function useComments(postId) {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const [pendingComments, setPendingComments] = useState([]);
  const lastFailedComment = useRef(null);

  const { data, ...subscription } = usePagedSubscription(
    useCallback(
      (maxCount, ...listeners) =>
        api.comments.subscribeToComments({ postId, maxCount }, ...listeners),
      [api, postId],
    ),
  );
  const storedComments = useVisibleItems(data, 'authorId');

  const isStored = ({ id }) => storedComments.some((comment) => comment.id === id);
  if (pendingComments.some(isStored)) {
    setPendingComments(pendingComments.filter((comment) => !isStored(comment)));
  }

  async function sendComment(body) {
    // A resent comment keeps its id, so a lost response cannot make a duplicate.
    const id = lastFailedComment.current?.body === body ? lastFailedComment.current.id : createId();
    const comment = { id, authorId: userId, body, isPending: true };
    lastFailedComment.current = null;
    setPendingComments((comments) => [...comments, comment]);
    try {
      await api.comments.createComment({ commentId: id, postId, body });
    } catch (error) {
      lastFailedComment.current = comment;
      setPendingComments((comments) => comments.filter((other) => other !== comment));
      throw error;
    }
  }

  const comments = useMemo(
    () => [...storedComments].reverse().concat(pendingComments),
    [storedComments, pendingComments],
  );
  return { ...subscription, comments, sendComment };
}
