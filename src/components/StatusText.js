import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';

/** Shows `message`, and announces each change to it. */
export function StatusText({ message, ...textProps }) {
  useAnnouncement(message, { isSilentOnMount: true });
  return <AppText {...textProps}>{message}</AppText>;
}
