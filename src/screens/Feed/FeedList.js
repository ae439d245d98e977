import { useScrollToTop } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useDispatch, useSelector } from 'react-redux';
import { AppText } from '../../components/AppText.js';
import { Button } from '../../components/Button.js';
import { List } from '../../components/List.js';
import { useAsyncAction } from '../../hooks/useAsyncAction.js';
import { LIVE_ENTRY_COUNT, selectFeed } from '../../store/feedSlice.js';
import { loadOlderEntries, refreshFeed } from '../../store/feedThunks.js';
import { useTheme } from '../../styles/theme.js';
import { shadows, spacing } from '../../styles/tokens.js';
import { FeedCard } from './FeedCard.js';
import { useDeferredEntries } from './useDeferredEntries.js';

const DRAW_DISTANCE = 600;

const getEntryKey = (entry) => entry.id;
const renderEntry = ({ item, index }) => (
  <FeedCard postId={item.id} isOlderEntry={index >= LIVE_ENTRY_COUNT} />
);

function FeedFooter({ isOffline, isLoading, onLoadMore }) {
  const { colors } = useTheme();
  const hasMore = useSelector((state) => selectFeed(state).hasMore);

  if (hasMore && !isOffline) {
    return (
      <Button
        label="Older photos"
        variant="secondary"
        size="small"
        isLoading={isLoading}
        onPress={onLoadMore}
      />
    );
  }
  return (
    <View style={styles.endNote}>
      {!isOffline && <CircleCheck size={18} color={colors.success} />}
      <AppText variant="caption" color="textSecondary">
        {isOffline ? 'Go online to see more' : 'You’re all caught up'}
      </AppText>
    </View>
  );
}

export function FeedList({ entries, isOffline }) {
  const { colors } = useTheme();
  const dispatch = useDispatch();
  const listRef = useRef(null);
  const [refreshEntries, isRefreshing] = useAsyncAction(() => dispatch(refreshFeed()));
  const [loadMore, isLoadingMore] = useAsyncAction(() => dispatch(loadOlderEntries()));
  const { shownEntries, showAllEntries, trackScroll } = useDeferredEntries(entries);
  useScrollToTop(listRef);

  function showNewestPost() {
    showAllEntries();
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }

  return (
    <View style={styles.container}>
      <List
        ref={listRef}
        testID="feed"
        data={shownEntries}
        keyExtractor={getEntryKey}
        renderItem={renderEntry}
        drawDistance={DRAW_DISTANCE}
        onScroll={trackScroll}
        onEndReached={isOffline ? undefined : loadMore}
        onEndReachedThreshold={3}
        refreshControl={
          <RefreshControl
            refreshing={isRefreshing}
            onRefresh={refreshEntries}
            tintColor={colors.primary}
            colors={[colors.primary]}
            progressBackgroundColor={colors.surface}
          />
        }
        ListFooterComponent={
          <FeedFooter isOffline={isOffline} isLoading={isLoadingMore} onLoadMore={loadMore} />
        }
        ListFooterComponentStyle={styles.footer}
      />
      {shownEntries.length < entries.length && (
        <Animated.View entering={FadeInUp} style={styles.newPosts}>
          <Button
            label="New photos"
            icon={ArrowUp}
            size="small"
            style={shadows.floating}
            onPress={showNewestPost}
          />
        </Animated.View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  newPosts: { position: 'absolute', top: spacing.md, alignSelf: 'center' },
  footer: { alignItems: 'center', paddingTop: spacing.lg, paddingBottom: spacing.xxl + spacing.lg },
  endNote: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
