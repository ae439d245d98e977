import { createSelector } from '@reduxjs/toolkit';
import { shallowEqual } from 'react-redux';
import { canContribute } from '../../functions/shared/audience.js';
import { selectOwnAlbums, selectSharedAlbums } from './albumsSlice.js';
import { selectUserId } from './sessionSlice.js';
import { selectPendingJobs } from './uploadsSlice.js';

/** Describes an album that the server creates from `newAlbum` when its first photo arrives. */
export function createUnsavedAlbum({ albumId, newAlbum }, ownerId) {
  return { ...newAlbum, id: albumId, ownerId, cover: null, newAlbum };
}

export function isAlbumSaved(album) {
  return !album.newAlbum;
}

// The result keeps its identity while only the progress of a job changes.
const selectNewAlbumOptions = createSelector(
  [selectPendingJobs],
  (jobs) => jobs.map((job) => job.draftShareOptions).filter((options) => options.newAlbum),
  { memoizeOptions: { resultEqualityCheck: shallowEqual } },
);

/** Selects the albums that exist only in the options of queued uploads, newest first. */
const selectUnsavedAlbums = createSelector(
  [selectNewAlbumOptions, selectOwnAlbums, selectUserId],
  (optionsList, savedAlbums, userId) => {
    const albumsById = new Map(
      optionsList.map((options) => [options.albumId, createUnsavedAlbum(options, userId)]),
    );
    savedAlbums?.forEach((album) => albumsById.delete(album.id));
    return [...albumsById.values()].reverse();
  },
);

export function selectUnsavedAlbum(state, albumId) {
  return selectUnsavedAlbums(state).find((album) => album.id === albumId);
}

/** Selects the user's unsaved and saved albums, or null while none is known. */
export const selectAllOwnAlbums = createSelector(
  [selectUnsavedAlbums, selectOwnAlbums],
  (unsavedAlbums, savedAlbums) =>
    savedAlbums || unsavedAlbums.length > 0 ? [...unsavedAlbums, ...(savedAlbums ?? [])] : null,
);

/** Selects the albums that the user can add to. */
export const selectAlbumChoices = createSelector(
  [selectAllOwnAlbums, selectSharedAlbums, selectUserId],
  (ownAlbums, sharedAlbums, userId) => [
    ...(ownAlbums ?? []),
    ...(sharedAlbums ?? []).filter((album) => canContribute(album, { userId, role: album.role })),
  ],
);
