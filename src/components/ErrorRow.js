import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { getErrorMessage } from '../utilities/errorMessages.js';
import { Button } from './Button.js';
import { Row } from './Row.js';

/** Replaces the rows that failed to load. `subject` is a plural noun, such as "settings". */
export function ErrorRow({ subject, error, onRetry }) {
  const retryButton = (
    <Button
      variant="link"
      size="small"
      label="Retry"
      accessibilityLabel={`Retry loading ${subject}`}
      onPress={onRetry}
    />
  );
  return (
    <Row
      icon={CircleAlert}
      label={`Your ${subject} didn’t load`}
      detail={getErrorMessage(error)}
      trailing={retryButton}
    />
  );
}
