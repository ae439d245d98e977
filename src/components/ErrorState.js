import { useIsFocused } from '@react-navigation/native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { useAnnouncement } from '../hooks/useAnnouncement.js';
import { getErrorMessage } from '../utilities/errorMessages.js';
import { EmptyState } from './EmptyState.js';

const NETWORK_ERROR = { errorCode: ErrorCode.NETWORK };

/** Without an `error`, it shows a network error. `Layout` takes the props of EmptyState. */
export function ErrorState({ error: reportedError, onRetry, Layout = EmptyState, ...stateProps }) {
  const error = reportedError ?? NETWORK_ERROR;
  const isNetworkError = error.errorCode === ErrorCode.NETWORK;
  const message = getErrorMessage(error);
  useAnnouncement(useIsFocused() && message);
  return (
    <Layout
      icon={isNetworkError ? WifiOff : CircleAlert}
      title={isNetworkError ? 'No connection' : 'That didn’t load'}
      message={message}
      actions={[{ label: 'Retry', onPress: onRetry }]}
      {...stateProps}
    />
  );
}
