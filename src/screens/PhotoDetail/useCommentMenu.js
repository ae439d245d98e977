import Ban from 'lucide-react-native/icons/ban';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Trash from 'lucide-react-native/icons/trash';
import { useSelector } from 'react-redux';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { showErrorToast, showToast } from '../../components/Toasts.js';
import { useActionMenu } from '../../hooks/useActionMenu.js';
import { useBlock } from '../../hooks/useBlock.js';
import { useReport } from '../../hooks/useReport.js';
import { useApi, useServices } from '../../hooks/useServices.js';
import { selectUserId } from '../../store/sessionSlice.js';

const DELETE_CONFIRMATION = {
  title: 'Delete this comment?',
  message: 'It will be gone for everyone.',
  confirmLabel: 'Delete',
  isDestructive: true,
};

/** Returns `openCommentMenu(comment)` for the comments on a post of `postOwnerId`. */
export function useCommentMenu(postOwnerId) {
  const api = useApi();
  const { systemShare } = useServices();
  const userId = useSelector(selectUserId);
  const showActionMenu = useActionMenu();
  const sendReport = useReport();
  const blockUser = useBlock();

  async function copyText(text) {
    await systemShare.copyText(text);
    showToast('Copied');
  }

  async function confirmDeletion(commentId) {
    if (await requestConfirmation(DELETE_CONFIRMATION)) await api.comments.deleteComment(commentId);
  }

  return function openCommentMenu({ id, authorId, body }) {
    const canDelete = [authorId, postOwnerId].includes(userId);
    const canReport = Boolean(userId) && authorId !== userId;
    showActionMenu({
      actions: [
        { label: 'Copy text', icon: Copy, onPress: () => copyText(body).catch(showErrorToast) },
        canDelete && {
          label: 'Delete comment',
          icon: Trash,
          isDestructive: true,
          onPress: () => confirmDeletion(id).catch(showErrorToast),
        },
        canReport && {
          label: 'Report comment',
          icon: Flag,
          isDestructive: true,
          onPress: () => sendReport('comment', id),
        },
        canReport && {
          label: 'Block this person',
          icon: Ban,
          isDestructive: true,
          onPress: () => blockUser(authorId),
        },
      ],
    });
  };
}
