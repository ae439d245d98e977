import { useMemo } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { selectIsOnline } from '../../store/sessionSlice.js';
import { selectPendingJobs } from '../../store/uploadsSlice.js';
import { useTheme } from '../../styles/theme.js';
import { radii, spacing } from '../../styles/tokens.js';
import { ErrorState } from '../ErrorState.js';
import { Grid, GridSkeleton } from '../Grid.js';
import { Skeleton } from '../Skeleton.js';
import { PendingPhotoTile } from './PendingPhotoTile.js';
import { PhotoTile } from './PhotoTile.js';

function GridPlaceholder({ postList, emptyState, ErrorLayout }) {
  const isOnline = useSelector(selectIsOnline);
  const { error, isLoading, retry } = postList;

  if (error || (isLoading && !isOnline)) {
    return <ErrorState error={error} onRetry={retry} Layout={ErrorLayout} isScrollable={false} />;
  }
  if (!isLoading) return emptyState;
  return (
    <GridSkeleton label="Loading photos">
      <Skeleton style={styles.tile} />
    </GridSkeleton>
  );
}

/**
 * A screen's two-column list of photos. `postList` comes from hooks/usePostLists.js. The user's
 * pending uploads to `uploadAlbumId` are shown first. `getTileProps(post)` configures a PhotoTile.
 */
export function PhotoGrid({
  postList,
  header,
  emptyState,
  ErrorLayout,
  uploadAlbumId,
  getTileProps,
}) {
  const { colors } = useTheme();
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

  const renderTile = ({ job, post }) =>
    job ? (
      <PendingPhotoTile job={job} style={styles.tile} />
    ) : (
      <PhotoTile post={post} style={styles.tile} {...getTileProps?.(post)} />
    );

  return (
    <Grid
      testID="photo grid"
      data={items}
      renderCell={renderTile}
      keyExtractor={({ job, post }) => (job ?? post).id}
      getItemType={({ job }) => (job ? 'job' : 'post')}
      onEndReached={loadMore}
      header={header}
      ListEmptyComponent={
        <GridPlaceholder postList={postList} emptyState={emptyState} ErrorLayout={ErrorLayout} />
      }
      ListFooterComponent={
        hasMore ? <ActivityIndicator color={colors.primary} style={styles.footer} /> : null
      }
    />
  );
}

const styles = StyleSheet.create({
  tile: { aspectRatio: 1, overflow: 'hidden', padding: 10, borderRadius: radii.photo },
  footer: { padding: spacing.lg },
});
