import { showToast } from '../components/Toasts.js';
import { useAsyncAction } from './useAsyncAction.js';
import { useApi } from './useServices.js';

/** Returns `[requestVerification, isRequesting]`, which mails a new confirmation link. */
export function useVerificationRequest() {
  const api = useApi();
  return useAsyncAction(async () => {
    await api.auth.requestVerification();
    showToast('We sent you a confirmation link. Open it on this phone.');
  });
}
