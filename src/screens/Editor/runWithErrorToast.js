import { CodedError } from '../../../functions/shared/errorCodes.js';
import { showErrorToast } from '../../components/Toasts.js';

/** Gesture, frame and timer callbacks run outside the error boundary, so they report their own. */
export function runWithErrorToast(callback) {
  try {
    callback();
  } catch (error) {
    if (!(error instanceof CodedError)) throw error;
    showErrorToast(error);
  }
}
