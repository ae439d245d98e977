import { randomBytes } from 'node:crypto';
import { FieldValue, Timestamp } from 'firebase-admin/firestore';
import { CodedError } from '../../shared/errorCodes.js';
import { deleteDocuments } from './documents.js';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

const createEntry = (timeMs) => `${timeMs}:${randomBytes(6).toString('base64url')}`;
const getEntryTimeMs = (entry) => Number.parseInt(entry, 10);

async function removeEntries(reference, entries) {
  if (entries.length > 0) await reference.update({ entries: FieldValue.arrayRemove(...entries) });
}

/**
 * Counts `count` uses by `subjectId` in a sliding window, or throws `limit.errorCode` if they
 * would exceed `limit.maxCount`.
 *
 * Each use appends an entry to an array, and its index decides whether it is within the limit.
 * That is exact without a transaction, which concurrent requests would abort.
 */
export async function consumeRateLimit({ firestore }, limit, subjectId, count = 1) {
  const { name, maxCount, windowMs, errorCode } = limit;
  const reference = firestore.doc(`rateLimits/${name}_${subjectId}`);
  const nowMs = Date.now();
  const newEntries = Array.from({ length: count }, () => createEntry(nowMs));
  await reference.set(
    {
      subjectId,
      entries: FieldValue.arrayUnion(...newEntries),
      expiresAt: Timestamp.fromMillis(nowMs + windowMs),
    },
    { merge: true },
  );

  const entries = (await reference.get()).get('entries');
  const isExpired = (entry) => getEntryTimeMs(entry) <= nowMs - windowMs;
  const useCount = entries.filter((entry) => !isExpired(entry)).indexOf(newEntries.at(-1)) + 1;
  if (useCount > maxCount) {
    await removeEntries(reference, newEntries);
    throw new CodedError(errorCode, `${name} is limited to ${maxCount} per ${windowMs} ms`);
  }
  await removeEntries(reference, entries.filter(isExpired));
}

export function deleteRateLimits({ firestore }, subjectId) {
  return deleteDocuments(firestore.collection('rateLimits').where('subjectId', '==', subjectId));
}
