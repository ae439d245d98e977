import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/sessionSlice.js';
import { AccessDeniedState } from './AccessDeniedState.js';
import { ErrorState } from './ErrorState.js';

/** Shows why a photo or an album cannot load, or the skeleton in `children` while it loads. */
export function ItemPlaceholder({ itemType, isUnavailable, error, retry, children }) {
  const isOnline = useSelector(selectIsOnline);
  if (isUnavailable) return <AccessDeniedState itemType={itemType} />;
  if (error || !isOnline) return <ErrorState error={error} onRetry={retry} />;
  return children;
}
