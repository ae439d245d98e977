import UserSearch from 'lucide-react-native/icons/user-round-search';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { MAX_SEARCH_RESULT_COUNT } from '../../../functions/shared/accounts.js';
import { AppText } from '../../components/AppText.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { FriendButton } from '../../components/people/FriendButton.js';
import { UserList } from '../../components/people/UserList.js';
import { UserListSkeleton } from '../../components/people/UserListSkeleton.js';
import { UserRow } from '../../components/people/UserRow.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useApi } from '../../hooks/useServices.js';
import { selectHiddenUserIds } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';

function renderUser({ item: user }) {
  return (
    <UserRow userId={user.id} user={user} trailing={<FriendButton key={user.id} user={user} />} />
  );
}

export function SearchResults({ searchText, onClear }) {
  const api = useApi();
  const hiddenUserIds = useSelector(selectHiddenUserIds);
  const {
    data: users,
    error,
    isLoading,
    retry,
  } = useRequest(useCallback(() => api.users.searchProfiles(searchText), [api, searchText]));

  if (isLoading) return <UserListSkeleton isPadded />;
  if (error) return <ErrorState error={error} onRetry={retry} />;

  const visibleUsers = users.filter((user) => !hiddenUserIds.includes(user.id));
  if (visibleUsers.length === 0) {
    return (
      <EmptyState
        icon={UserSearch}
        title="No one by that name"
        message="Check the spelling. People who keep their profile private don’t appear here."
        actions={[{ label: 'Back to friends', onPress: onClear }]}
      />
    );
  }

  const truncationNote = (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      Showing the first {MAX_SEARCH_RESULT_COUNT}. Type more of the name to narrow it down.
    </AppText>
  );
  return (
    <UserList
      data={visibleUsers}
      keyExtractor={(user) => user.id}
      renderItem={renderUser}
      ListFooterComponent={users.length === MAX_SEARCH_RESULT_COUNT ? truncationNote : null}
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg, textAlign: 'center' },
});
