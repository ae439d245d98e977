import { useSelector } from 'react-redux';
import { useOpenSignIn } from '../../hooks/useOpenSignIn.js';
import { useOptimisticValue } from '../../hooks/useOptimisticValue.js';
import { useApi, useServices } from '../../hooks/useServices.js';
import { selectUserId } from '../../store/sessionSlice.js';

/** Returns `{ isLiked, likeCount, setIsLiked }`, which show a change before the server has it. */
export function useLike(post, isLikeStored) {
  const api = useApi();
  const { haptics } = useServices();
  const openSignIn = useOpenSignIn();
  const userId = useSelector(selectUserId);
  const saveLike = (value) => api.likes.setLike(post.id, value);
  const [isLiked, changeLike] = useOptimisticValue(isLikeStored, saveLike, post.id);

  function setIsLiked(value) {
    if (!userId) {
      openSignIn();
      return;
    }
    if (value) haptics.playImpact();
    if (value !== isLiked) changeLike(value);
  }

  const otherLikeCount = Math.max(0, post.likeCount - Number(isLikeStored));
  return { isLiked, likeCount: otherLikeCount + Number(isLiked), setIsLiked };
}
