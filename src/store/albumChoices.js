import { createSelector } from '@reduxjs/toolkit';
import { canContribute } from '../../functions/shared/audience.js';
import { selectOwnAlbums, selectSharedAlbums } from './albumsSlice.js';
import { selectUserId } from './sessionSlice.js';
import { selectPendingJobs } from './uploadsSlice.js';

/** Describes an album that the server creates from `newAlbum` when its first photo arrives. */
export function createUnsavedAlbum({ albumId, newAlbum }, ownerId) {
  return { ...newAlbum, id: albumId, ownerId, photoCount: 0, cover: null, newAlbum };
}

/** Selects the albums that the user can add to, with those that only a queued upload names yet. */
export const selectAlbumChoices = createSelector(
  [selectOwnAlbums, selectSharedAlbums, selectPendingJobs, selectUserId],
  (ownAlbums, sharedAlbums, jobs, userId) => {
    const unsavedAlbums = jobs
      .filter((job) => job.draftShareOptions.newAlbum)
      .map((job) => createUnsavedAlbum(job.draftShareOptions, userId));
    const albums = [
      ...unsavedAlbums,
      ...(ownAlbums ?? []),
      ...(sharedAlbums ?? []).filter((album) => canContribute(album, { userId, role: album.role })),
    ];
    return [...new Map(albums.map((album) => [album.id, album])).values()];
  },
);
