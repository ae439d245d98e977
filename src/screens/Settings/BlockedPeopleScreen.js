import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppBar } from '../../components/AppBar.js';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { UserList } from '../../components/people/UserList.js';
import { UserRow } from '../../components/people/UserRow.js';
import { Screen } from '../../components/Screen.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { useApi } from '../../hooks/useServices.js';
import { useSubscription } from '../../hooks/useSubscription.js';
import { useUserSummary } from '../../hooks/useUserSummary.js';
import { selectUserId } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';

function BlockedUserRow({ userId }) {
  const api = useApi();
  const user = useUserSummary(userId);
  const [unblockUser, isUnblocking] = useAsyncAction(async () => {
    const isConfirmed = await requestConfirmation({
      title: `Unblock ${user?.displayName ?? 'this person'}?`,
      message: 'They’ll be able to see your public photos and send you a friend request.',
      confirmLabel: 'Unblock',
    });
    if (isConfirmed) await api.friendships.unblockUser(userId);
  });
  const unblockButton = (
    <Button
      label="Unblock"
      variant="secondary"
      size="small"
      isDisabled={isUnblocking}
      onPress={unblockUser}
    />
  );
  return <UserRow userId={userId} trailing={unblockButton} onPress={unblockUser} />;
}

function BlockedPeopleList({ onBack }) {
  const api = useApi();
  const userId = useSelector(selectUserId);
  const subscribe = useCallback(
    (onChange, onError) => api.friendships.subscribeToBlocks(userId, onChange, onError),
    [api, userId],
  );
  const { data: blocks = [], error, isLoading, retry } = useSubscription(userId ? subscribe : null);

  return (
    <UserList
      data={blocks}
      renderItem={({ item }) => <BlockedUserRow key={item.id} userId={item.id} />}
      ListHeaderComponent={
        <AppText color="textSecondary" style={styles.explanation}>
          You and these people don’t see each other in Dapple. Unblocking doesn’t make you friends
          again.
        </AppText>
      }
      isLoading={isLoading}
      error={error}
      onRetry={retry}
      emptyState={{
        icon: ShieldCheck,
        title: 'No one is blocked',
        message: 'To block someone, open the menu on their profile.',
        actions: [{ label: 'Go back', onPress: onBack }],
      }}
    />
  );
}

export function BlockedPeopleScreen({ navigation }) {
  return (
    <Screen>
      <AppBar title="Blocked people" />
      <OfflineBanner />
      <BlockedPeopleList onBack={() => navigation.goBack()} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  explanation: { paddingVertical: spacing.sm },
});
