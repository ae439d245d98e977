import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { AppText } from './AppText.js';

/** Shows and announces `message`. It renders nothing without one. */
export function ErrorText({ message, ...textProps }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText role="alert" variant="caption" color="error" {...textProps}>
      {message}
    </AppText>
  );
}
