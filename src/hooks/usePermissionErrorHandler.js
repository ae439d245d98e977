import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { requestConfirmation } from '../components/ConfirmDialog.js';
import { showErrorToast } from '../components/Toasts.js';
import { getErrorMessage } from '../utilities/errorMessages.js';
import { useServices } from './useServices.js';

const PROMPT_TITLES = {
  [ErrorCode.LIBRARY_PERMISSION_DENIED]: 'Dapple can’t see your photos',
  [ErrorCode.GALLERY_PERMISSION_DENIED]: 'Dapple can’t save photos',
};

/** Returns `handleError(error)`: "Open settings" for a refused permission, and otherwise a toast. */
export function usePermissionErrorHandler() {
  const { system } = useServices();

  return async function handleError(error) {
    const title = PROMPT_TITLES[error.errorCode];
    if (!title) {
      showErrorToast(error);
      return;
    }
    const prompt = { title, message: getErrorMessage(error), confirmLabel: 'Open settings' };
    if (await requestConfirmation(prompt)) system.openSettings();
  };
}
