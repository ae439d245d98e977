import CircleEllipsis from 'lucide-react-native/icons/circle-ellipsis';
import Copyright from 'lucide-react-native/icons/copyright';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Megaphone from 'lucide-react-native/icons/megaphone';
import MessageCircleWarning from 'lucide-react-native/icons/message-circle-warning';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { REPORT_REASONS } from '../../functions/shared/accounts.js';
import { showErrorToast, showToast } from '../components/Toasts.js';
import { useActionMenu } from './useActionMenu.js';
import { useApi } from './useServices.js';

const REASON_ACTIONS = {
  spam: { label: 'Spam or a scam', icon: Megaphone },
  harassment: { label: 'Bullying or hate', icon: MessageCircleWarning },
  sexual: { label: 'Nudity or sexual content', icon: EyeOff },
  violence: { label: 'Violence or self-harm', icon: TriangleAlert },
  rights: { label: 'Impersonation or stolen work', icon: Copyright },
  other: { label: 'Something else', icon: CircleEllipsis },
};

const PROMPTS = {
  user: {
    title: 'Why are you reporting this person?',
    message:
      'This also blocks them, which ends your friendship and takes you out of each other’s albums. They won’t know who reported them.',
  },
  post: {
    title: 'Why are you reporting this photo?',
    message: 'We’ll hide it from you. Its owner won’t know who reported it.',
  },
  comment: {
    title: 'Why are you reporting this comment?',
    message: 'We’ll hide it from you. Its author won’t know who reported it.',
  },
};

/**
 * Returns `sendReport(targetType, targetId)`, which prompts for a reason and resolves to whether a
 * report was sent. `targetType` is 'user', 'post' or 'comment'.
 */
export function useReport() {
  const api = useApi();
  const showActionMenu = useActionMenu();

  function requestReason(targetType) {
    return new Promise((resolve) => {
      const actions = REPORT_REASONS.map((reason) => ({
        ...REASON_ACTIONS[reason],
        onPress: () => resolve(reason),
      }));
      showActionMenu({ ...PROMPTS[targetType], actions, onCancel: () => resolve(null) });
    });
  }

  return async function sendReport(targetType, targetId) {
    const reason = await requestReason(targetType);
    if (!reason) return false;

    try {
      await api.reports.createReport({ targetType, targetId, reason });
      showToast('Thanks. We’ll review your report.');
      return true;
    } catch (error) {
      showErrorToast(error);
      return false;
    }
  };
}
