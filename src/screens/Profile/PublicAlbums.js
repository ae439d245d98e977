import { useCallback } from 'react';
import { AlbumGrid, AlbumGridSkeleton } from '../../components/albums/AlbumGrid.js';
import { ErrorState } from '../../components/ErrorState.js';
import { usePagedSubscription } from '../../hooks/usePagedSubscription.js';
import { useApi } from '../../hooks/useServices.js';
import { ProfileNotice } from './ProfileNotice.js';

/** Shows a skeleton while `ownerId` is null. */
export function PublicAlbums({ ownerId, header, emptyState }) {
  const api = useApi();
  const subscribe = useCallback(
    (maxCount, onChange, onError) =>
      api.albums.subscribeToPublicAlbums({ ownerId, maxCount }, onChange, onError),
    [api, ownerId],
  );
  const { data: albums, error, retry, loadMore } = usePagedSubscription(ownerId ? subscribe : null);

  function renderPlaceholder() {
    if (error) return <ErrorState error={error} onRetry={retry} Layout={ProfileNotice} />;
    return albums ? emptyState : <AlbumGridSkeleton />;
  }

  return (
    <AlbumGrid
      albums={albums ?? []}
      header={header}
      empty={renderPlaceholder()}
      onEndReached={loadMore}
    />
  );
}
