import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import MapPinned from 'lucide-react-native/icons/map-pinned';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useServices } from '../../hooks/useServices.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';

/** Explains why the map asks for the location or, with an `error`, why it does not have it. */
export function LocationPrompt({ error, onLocate, onTypePlace }) {
  const { system } = useServices();
  const typePlaceAction = { label: 'Type a place', onPress: onTypePlace };

  if (!error) {
    return (
      <EmptyState
        icon={MapPinned}
        title="See photos near you"
        message="Dapple uses your location only to find them. No one else sees where you are."
        actions={[{ label: 'Use my location', onPress: onLocate }, typePlaceAction]}
      />
    );
  }

  const recoveryAction =
    error.errorCode === ErrorCode.LOCATION_PERMISSION_DENIED
      ? { label: 'Open settings', onPress: () => system.openSettings() }
      : { label: 'Try again', onPress: onLocate };
  return (
    <EmptyState
      icon={MapPinOff}
      title="Where shall we look?"
      message={getErrorMessage(error)}
      actions={[typePlaceAction, recoveryAction]}
    />
  );
}
