import { useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/sessionSlice.js';
import { AccessDeniedState } from '../AccessDeniedState.js';
import { ErrorState } from '../ErrorState.js';
import { PostSkeleton } from './PostSkeleton.js';

/** What a screen shows while `usePost` has no post; the props are that hook's other results. */
export function PostPlaceholder({ isUnavailable, error, retry }) {
  const isOnline = useSelector(selectIsOnline);
  if (isUnavailable) return <AccessDeniedState itemType="photo" />;
  if (error || !isOnline) return <ErrorState error={error} onRetry={retry} />;
  return <PostSkeleton isPhotoFirst />;
}
