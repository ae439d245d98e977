import CameraOff from 'lucide-react-native/icons/camera-off';
import ImageOff from 'lucide-react-native/icons/image-off';

import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { EmptyState } from '../../components/EmptyState.js';
import { useServices } from '../../hooks/useServices.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';

const REFUSED_STATES = {
  [ErrorCode.LIBRARY_PERMISSION_DENIED]: { icon: ImageOff, title: 'Dapple can’t see your photos' },
  [ErrorCode.CAMERA_PERMISSION_DENIED]: { icon: CameraOff, title: 'Dapple can’t use the camera' },
};

export function isPermissionError(error) {
  return error.errorCode in REFUSED_STATES;
}

export function PermissionRefusedState({ error, onDismiss }) {
  const { system } = useServices();

  function openSettings() {
    system.openSettings();
    onDismiss();
  }

  return (
    <EmptyState
      {...REFUSED_STATES[error.errorCode]}
      message={getErrorMessage(error)}
      actions={[
        { label: 'Open settings', onPress: openSettings },
        { label: 'Not now', onPress: onDismiss },
      ]}
    />
  );
}
