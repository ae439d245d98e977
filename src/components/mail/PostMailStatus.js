import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';
import { formatCount } from '../../utilities/formatCount.js';
import { Button } from '../Button.js';
import { Card } from '../Card.js';
import { DeliveryStatusRow } from '../DeliveryStatusRow.js';
import { showErrorToast } from '../Toasts.js';
import { formatRecipients } from './formatRecipients.js';

function describeMail({ status, errorCode, recipientCount, unsentRecipients }) {
  if (status === 'failed') {
    const failure = `Couldn’t e-mail ${formatRecipients(unsentRecipients)}`;
    const isOverLimit = errorCode === ErrorCode.MAIL_RATE_LIMIT;
    return isOverLimit ? `${failure}. ${getErrorMessage({ errorCode })}` : failure;
  }
  const people = formatCount(recipientCount, 'person', 'people');
  return status === 'sent' ? `E-mailed to ${people}` : `E-mailing ${people}…`;
}

/** The state of the e-mail that the user requested when posting, or nothing if there was none. */
export function PostMailStatus({ postId }) {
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
  return (
    <Card style={styles.card}>
      <DeliveryStatusRow status={mail.status} message={describeMail(mail)}>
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
      </DeliveryStatusRow>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 0 },
});
