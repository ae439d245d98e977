import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { shallowEqual, useSelector } from 'react-redux';
import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { selectIsOnline } from '../../store/sessionSlice.js';
import { selectPendingJobs } from '../../store/uploadsSlice.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { ErrorState } from '../ErrorState.js';
import { Skeleton } from '../Skeleton.js';
import { Touchable } from '../Touchable.js';
import { UserAvatar } from '../UserAvatar.js';
import { PendingPhotoTile } from './PendingPhotoTile.js';
import { PostImage } from './PostImage.js';
import { getPhotoLabel } from './postLabels.js';

const CELL_PADDING = 6;

function PhotoTile({ post, shouldShowOwner, onLongPress }) {
  const navigation = useNavigation();
  return (
    <Touchable
      label={getPhotoLabel(post)}
      style={styles.tile}
      onPress={() => navigation.navigate('PhotoDetail', { postId: post.id })}
      onLongPress={onLongPress && (() => onLongPress(post))}
    >
      <PostImage post={post} rendition="thumbnail" style={StyleSheet.absoluteFill} />
      {shouldShowOwner && (
        <UserAvatar userId={post.ownerId} size={30} hasRing style={styles.owner} />
      )}
    </Touchable>
  );
}

function GridPlaceholder({ postList, emptyState }) {
  const isOnline = useSelector(selectIsOnline);
  const { error, isLoading, retry } = postList;

  if (error || (isLoading && !isOnline)) {
    const shownError = error ?? { errorCode: ErrorCode.NETWORK };
    return <ErrorState error={shownError} onRetry={retry} isScrollable={false} />;
  }
  if (!isLoading) return emptyState;
  return (
    <View style={styles.skeletons}>
      {[0, 1, 2, 3].map((index) => (
        <View key={index} style={[styles.cell, styles.skeletonCell]}>
          <Skeleton style={styles.tile} />
        </View>
      ))}
    </View>
  );
}

/**
 * A screen's two-column list of photos. `postList` comes from hooks/usePostLists.js. The user's
 * pending uploads to `uploadAlbumId` are shown first. `header` gets the screen's side gutter.
 */
export function PhotoGrid({
  postList,
  header,
  emptyState = null,
  shouldShowOwners = false,
  uploadAlbumId,
  onLongPressPost,
}) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const { posts, hasMore, loadMore } = postList;
  const jobs = useSelector(
    (state) =>
      selectPendingJobs(state).filter((job) => job.draftShareOptions.albumId === uploadAlbumId),
    shallowEqual,
  );

  const items = useMemo(() => {
    // A post can arrive before its job is marked as done.
    const postIds = new Set(posts.map((post) => post.id));
    const unpostedJobs = jobs.filter((job) => !postIds.has(job.id)).reverse();
    return [...unpostedJobs.map((job) => ({ job })), ...posts.map((post) => ({ post }))];
  }, [jobs, posts]);

  const renderItem = ({ item: { job, post } }) => (
    <View style={styles.cell}>
      {job ? (
        <PendingPhotoTile job={job} style={styles.tile} />
      ) : (
        <PhotoTile post={post} shouldShowOwner={shouldShowOwners} onLongPress={onLongPressPost} />
      )}
    </View>
  );

  return (
    <FlashList
      testID="photo grid"
      data={items}
      numColumns={2}
      renderItem={renderItem}
      keyExtractor={({ job, post }) => (job ?? post).id}
      getItemType={({ job }) => (job ? 'job' : 'post')}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ ...styles.content, paddingBottom: insets.bottom + spacing.lg }}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListEmptyComponent={<GridPlaceholder postList={postList} emptyState={emptyState} />}
      ListFooterComponent={
        hasMore ? <ActivityIndicator color={colors.primary} style={styles.footer} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg - CELL_PADDING },
  header: { paddingHorizontal: CELL_PADDING },
  cell: { padding: CELL_PADDING },
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.photo },
  owner: { position: 'absolute', left: 10, bottom: 10 },
  skeletons: { flexDirection: 'row', flexWrap: 'wrap' },
  skeletonCell: { width: '50%' },
  footer: { padding: spacing.lg },
});
