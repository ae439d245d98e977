import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { AppBar } from '../../components/AppBar.js';
import { EmptyState } from '../../components/EmptyState.js';
import { ErrorState } from '../../components/ErrorState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { UserList } from '../../components/people/UserList.js';
import { UserListSkeleton } from '../../components/people/UserListSkeleton.js';
import { Screen } from '../../components/Screen.js';
import { SectionTitle } from '../../components/SectionTitle.js';
import { useActivity } from '../../hooks/useActivity.js';
import { selectIsOnline } from '../../store/sessionSlice.js';
import { spacing } from '../../styles/tokens.js';
import { getActivityRows } from '../../utilities/activityItems.js';
import { ActivityRow } from './ActivityRow.js';
import { useMarkAsRead } from './useMarkAsRead.js';

const PAGE_SIZE = 30;

function renderRow({ item }) {
  if (item.heading) return <SectionTitle style={styles.heading}>{item.heading}</SectionTitle>;
  return <ActivityRow item={item} />;
}

function ActivityList() {
  const navigation = useNavigation();
  const isOnline = useSelector(selectIsOnline);
  const { items, isLoading, error, retry, hasMore, loadMore } = useActivity({
    pageSize: PAGE_SIZE,
  });
  const newItemIds = useMarkAsRead(items);

  // A page can consist entirely of hidden items, which leaves no list to scroll.
  const isPageHidden = items.length === 0 && hasMore;
  useEffect(() => {
    if (isPageHidden) loadMore();
  }, [isPageHidden, loadMore]);

  if (error || (isLoading && !isOnline)) {
    return <ErrorState error={error ?? { errorCode: ErrorCode.NETWORK }} onRetry={retry} />;
  }
  if (isLoading || isPageHidden) return <UserListSkeleton isPadded />;
  if (items.length === 0) {
    return (
      <EmptyState
        icon={Bell}
        title="No activity yet"
        message="Likes, comments, invitations and your friends’ new albums show up here."
        actions={[
          { label: 'Find friends', onPress: () => navigation.popTo('Tabs', { screen: 'Friends' }) },
        ]}
      />
    );
  }
  return (
    <UserList
      data={getActivityRows(items, newItemIds)}
      renderItem={renderRow}
      keyExtractor={(row) => row.id}
      getItemType={(row) => row.type ?? 'heading'}
      onEndReached={loadMore}
    />
  );
}

export function ActivityScreen() {
  return (
    <Screen>
      <AppBar title="Activity" />
      <OfflineBanner />
      <ActivityList />
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { marginTop: spacing.md, marginBottom: spacing.xs },
});
