import { Button } from '../../components/Button.js';
import { FriendRequestButtons } from '../../components/people/FriendRequestButtons.js';
import { UserRow } from '../../components/people/UserRow.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { formatRelativeTime } from '../../utilities/formatRelativeTime.js';

export function IncomingRequestRow({ request: { userId, createdAt } }) {
  return (
    <UserRow
      userId={userId}
      detail={formatRelativeTime(createdAt)}
      trailing={<FriendRequestButtons userId={userId} />}
    />
  );
}

export function OutgoingRequestRow({ request: { userId, createdAt } }) {
  const api = useApi();
  const [cancelRequest, isCancelling] = useAsyncAction(() => api.friendships.cancelRequest(userId));
  const cancelButton = (
    <Button
      label="Cancel"
      accessibilityLabel="Cancel request"
      variant="secondary"
      size="small"
      isLoading={isCancelling}
      onPress={cancelRequest}
    />
  );
  return <UserRow userId={userId} detail={formatRelativeTime(createdAt)} trailing={cancelButton} />;
}
