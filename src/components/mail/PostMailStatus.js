import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { useTheme } from '../../styles/theme.js';
import { spacing, TOUCH_TARGET_SIZE } from '../../styles/tokens.js';
import { AppText } from '../AppText.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { showErrorToast } from '../Toasts.js';
import { formatCount } from '../../utilities/formatCount.js';
import { formatRecipients } from './formatRecipients.js';

const STATUS_ICONS = {
  pending: { icon: Clock, color: 'textSecondary' },
  sent: { icon: CircleCheck, color: 'success' },
  failed: { icon: CircleAlert, color: 'error' },
};

function getStatusText({ status, recipientCount, unsentRecipients }) {
  if (status === 'failed') return `Couldn’t e-mail ${formatRecipients(unsentRecipients)}`;
  const people = formatCount(recipientCount, 'person', 'people');
  return status === 'sent' ? `E-mailed to ${people}` : `E-mailing ${people}…`;
}

/** The state of the e-mail that the user requested when posting, or nothing if there was none. */
export function PostMailStatus({ postId, style }) {
  const { colors } = useTheme();
  const api = useApi();
  const ownerId = useSelector(selectUserId);
  const { data: mail } = useSubscription(
    useCallback(
      (...listeners) => api.mail.subscribeToMail({ ownerId, mailId: postId }, ...listeners),
      [api, ownerId, postId],
    ),
  );
  const [retryMail, isRetrying] = useAsyncAction(async () => {
    const { failedRecipients } = await api.mail.retryMail(postId);
    if (failedRecipients.length > 0) showErrorToast({ errorCode: ErrorCode.MAIL_FAILED });
  });

  if (!mail) return null;
  const { icon: Icon, color } = STATUS_ICONS[mail.status];
  return (
    <Card style={[styles.card, style]}>
      <Icon size={20} color={colors[color]} />
      <AppText aria-live="polite" numberOfLines={2} style={styles.text}>
        {getStatusText(mail)}
      </AppText>
      {mail.status === 'failed' && (
        <Button
          label="Retry"
          accessibilityLabel="Retry e-mail"
          variant="link"
          size="small"
          isLoading={isRetrying}
          onPress={retryMail}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingVertical: spacing.xs,
  },
  text: { flex: 1, fontSize: 14 },
});
