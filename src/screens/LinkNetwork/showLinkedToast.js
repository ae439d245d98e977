import { showToast } from '../../components/Toasts.js';

export function showLinkedToast({ accountName }) {
  showToast(`Linked ${accountName}`);
}
