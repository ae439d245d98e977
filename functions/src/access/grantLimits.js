import { getAccessGrants } from './accessGrants.js';

// Transactions that lock one document abort each other, so only a user near a limit is locked.
const LOCK_THRESHOLD_RATIO = 0.9;

/**
 * Whether `readCount()` has reached `maxCount`, for items that each add a key to the access grants
 * of `userId`. Locking the grants in `transaction` serializes concurrent additions.
 */
export async function hasReachedLimit(context, transaction, { userId, maxCount, readCount }) {
  if ((await readCount()) < maxCount * LOCK_THRESHOLD_RATIO) return false;
  await getAccessGrants(context, userId, transaction);
  return (await readCount()) >= maxCount;
}
