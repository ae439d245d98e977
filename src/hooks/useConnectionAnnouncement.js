import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/sessionSlice.js';
import { useAnnouncement } from './useAnnouncement.js';

/** Called once for the app, because several mounted screens have an OfflineBanner. */
export function useConnectionAnnouncement() {
  const text = useSelector(selectIsOnline) ? 'You’re back online.' : 'You’re offline.';
  useAnnouncement(text, { isSilentOnMount: true });
}
