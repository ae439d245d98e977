import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useEffect } from 'react';
import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { AppBar } from '../../components/AppBar.js';
import { ErrorState } from '../../components/ErrorState.js';
import { OfflineBanner } from '../../components/OfflineBanner.js';
import { UserList } from '../../components/people/UserList.js';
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

  if (isLoading && !isOnline) return <ErrorState onRetry={retry} />;
  return (
    <UserList
      data={getActivityRows(items, newItemIds)}
      renderItem={renderRow}
      getItemType={(row) => row.type ?? 'heading'}
      onEndReached={loadMore}
      isLoading={isLoading || isPageHidden}
      error={error}
      onRetry={retry}
      emptyState={{
        icon: Bell,
        title: 'No activity yet',
        message: 'Likes, comments, invitations and your friends’ new albums show up here.',
        actions: [
          { label: 'Find friends', onPress: () => navigation.popTo('Tabs', { screen: 'Friends' }) },
        ],
      }}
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
