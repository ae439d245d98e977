import { useStore } from 'react-redux';
import { requestConfirmation } from '../components/ConfirmDialog.js';
import { showErrorToast, showToast } from '../components/Toasts.js';
import { selectUserSummary } from '../store/userSummariesSlice.js';
import { useApi } from './useServices.js';

/** Returns `blockUser(userId)`, which shows a confirmation and resolves to whether it blocked. */
export function useBlock() {
  const api = useApi();
  const store = useStore();

  return async function blockUser(userId) {
    const name = selectUserSummary(store.getState(), userId)?.displayName ?? 'this person';
    const isConfirmed = await requestConfirmation({
      title: `Block ${name}?`,
      message:
        'You won’t see each other in Dapple. This ends your friendship, and takes each of you and your photos out of the other’s albums. We won’t notify them.',
      confirmLabel: 'Block',
      isDestructive: true,
    });
    if (!isConfirmed) return false;

    try {
      await api.friendships.blockUser(userId);
      showToast(`You blocked ${name}.`);
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
