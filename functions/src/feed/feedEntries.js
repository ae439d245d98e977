import { isDeepStrictEqual } from 'node:util';
import { writeInBatches } from '../framework/documents.js';

export function getFeedEntryPath(readerId, postId) {
  return `users/${readerId}/feed/${postId}`;
}

/** Returns `[path, fields]`. An entry is only a reference, so a stale one exposes no content. */
export function createFeedEntry(readerId, { id, ownerId, createdAt }) {
  return [getFeedEntryPath(readerId, id), { ownerId, createdAt }];
}

/**
 * Creates and deletes feed entries until the stored paths equal the expected entries.
 *
 * The expected entries are read again after writing. Concurrent changes to a post and to a
 * friendship therefore converge in any order, without a transaction over thousands of feeds.
 */
export async function reconcileFeedEntries(
  { firestore },
  { readExpectedEntries, readStoredPaths },
) {
  let expectedEntries = new Map(await readExpectedEntries());
  while (true) {
    const storedPaths = new Set(await readStoredPaths());
    const missingEntries = [...expectedEntries].filter(([path]) => !storedPaths.has(path));
    const stalePaths = [...storedPaths].filter((path) => !expectedEntries.has(path));
    if (missingEntries.length === 0 && stalePaths.length === 0) return;

    await writeInBatches(firestore, stalePaths, (batch, path) => batch.delete(firestore.doc(path)));
    await writeInBatches(firestore, missingEntries, (batch, [path, fields]) =>
      batch.set(firestore.doc(path), fields),
    );

    const latestEntries = new Map(await readExpectedEntries());
    if (isDeepStrictEqual([...latestEntries.keys()], [...expectedEntries.keys()])) return;
    expectedEntries = latestEntries;
  }
}
