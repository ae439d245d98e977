import { useScrollToTop } from '@react-navigation/native';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useMemo, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText.js';
import { FeedRuleCard } from '../../components/people/FeedRuleCard.js';
import { UserList } from '../../components/people/UserList.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { formatCount } from '../../utilities/formatCount.js';
import { IncomingRequestRow, OutgoingRequestRow } from './RequestRows.js';

function SectionHeader({ title, badgeCount }) {
  const { colors } = useTheme();
  return (
    <View style={styles.header}>
      <AppText role="heading" variant="heading">
        {title}
      </AppText>
      {badgeCount > 0 && (
        <View style={[styles.badge, { backgroundColor: colors.primary }]}>
          <AppText variant="captionBold" color="onPrimary">
            {badgeCount}
          </AppText>
        </View>
      )}
    </View>
  );
}

function createSection(type, people, header) {
  if (people.length === 0) return [];
  return [
    { type: 'header', id: `${type} header`, ...header },
    ...people.map((person) => ({ type, id: `${type} ${person.userId}`, ...person })),
  ];
}

function renderItem({ item }) {
  switch (item.type) {
    case 'header':
      return <SectionHeader title={item.title} badgeCount={item.badgeCount} />;
    case 'incoming':
      return <IncomingRequestRow key={item.id} request={item} />;
    case 'outgoing':
      return <OutgoingRequestRow key={item.id} request={item} />;
    default:
      return <FeedRuleCard userId={item.userId} rule={item.rule} style={styles.card} />;
  }
}

/** `friendList` is the result of useFriends. */
export function FriendSections({ friendList, onFindPeople }) {
  const { friends, incomingRequests, outgoingRequests, isLoading, error, retry } = friendList;
  const listRef = useRef(null);
  useScrollToTop(listRef);
  const items = useMemo(
    () => [
      ...createSection('incoming', incomingRequests, {
        title: 'Requests',
        badgeCount: incomingRequests.length,
      }),
      ...createSection('friend', friends, { title: formatCount(friends.length, 'friend') }),
      ...createSection('outgoing', outgoingRequests, { title: 'Sent requests' }),
    ],
    [friends, incomingRequests, outgoingRequests],
  );

  return (
    <UserList
      ref={listRef}
      data={items}
      getItemType={(item) => item.type}
      renderItem={renderItem}
      isLoading={isLoading}
      error={error}
      onRetry={retry}
      emptyState={{
        icon: UsersRound,
        title: 'No friends yet',
        message: 'Find people by name, and their photos will show up in your feed.',
        actions: [{ label: 'Find people', onPress: onFindPeople }],
      }}
    />
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, paddingVertical: 6 },
  badge: {
    minWidth: 22,
    minHeight: 22,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: radii.pill,
  },
  card: { marginVertical: 6 },
});
