import UserSearch from 'lucide-react-native/icons/user-round-search';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { MAX_SEARCH_RESULT_COUNT } from '../../../functions/shared/accounts.js';
import { AppText } from '../../components/AppText.js';
import { UserList } from '../../components/people/UserList.js';
import { UserRowWithFriendButton } from '../../components/people/UserRowWithFriendButton.js';
import { useAnnouncement } from '../../hooks/useAnnouncement.js';
import { useRequest } from '../../hooks/useRequest.js';
import { useApi } from '../../hooks/useServices.js';
import { useVisibleItems } from '../../hooks/useVisibleItems.js';
import { spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';

const renderUser = ({ item }) => <UserRowWithFriendButton user={item} />;

export function SearchResults({ searchText, onClear }) {
  const api = useApi();
  const searchProfiles = useCallback(() => api.users.searchProfiles(searchText), [api, searchText]);
  const { data: users, error, isLoading, retry } = useRequest(searchProfiles);
  const visibleUsers = useVisibleItems(users, 'id');
  useAnnouncement(users && formatCount(visibleUsers.length, 'result'));

  const truncationNote = (
    <AppText variant="caption" color="textSecondary" style={styles.note}>
      Showing the first {MAX_SEARCH_RESULT_COUNT}. Type more of the name to narrow it down.
    </AppText>
  );
  return (
    <UserList
      data={visibleUsers}
      renderItem={renderUser}
      ListFooterComponent={users?.length === MAX_SEARCH_RESULT_COUNT ? truncationNote : null}
      isLoading={isLoading}
      error={error}
      onRetry={retry}
      emptyState={{
        icon: UserSearch,
        title: 'No one by that name',
        message: 'Check the spelling. People who keep their profile private don’t appear here.',
        actions: [{ label: 'Back to friends', onPress: onClear }],
      }}
    />
  );
}

const styles = StyleSheet.create({
  note: { padding: spacing.lg, textAlign: 'center' },
});
