import { forEachConcurrently, splitIntoChunks } from './chunks.js';

export { GrpcStatus } from 'firebase-admin/firestore';

const PAGE_SIZE = 200;
const BATCH_SIZE = 500;

/** Returns `{ id, ...fields }`, or null if the document does not exist. */
export function toDocument(snapshot) {
  return snapshot.exists ? { id: snapshot.id, ...snapshot.data() } : null;
}

export async function getDocument(reference, transaction) {
  return toDocument(await (transaction ? transaction.get(reference) : reference.get()));
}

export async function getDocuments(query) {
  return (await query.get()).docs.map(toDocument);
}

/** Returns the documents at `references` that exist. `reader` is Firestore or a transaction. */
export async function getExistingDocuments(reader, references) {
  if (references.length === 0) return [];
  return (await reader.getAll(...references)).map(toDocument).filter(Boolean);
}

/** Whether `error` is a Firestore error with the given `GrpcStatus`. */
export function hasStatus(error, status) {
  return error.code === status;
}

/** Awaits `processPage(snapshots)` for each page of `query`, so that memory stays bounded. */
export async function forEachPage(query, processPage) {
  let page = await query.limit(PAGE_SIZE).get();
  while (!page.empty) {
    await processPage(page.docs);
    if (page.size < PAGE_SIZE) return;
    page = await query.startAfter(page.docs.at(-1)).limit(PAGE_SIZE).get();
  }
}

/** Awaits `processDocument({ id, ...fields })` for every result of `query`. */
export function forEachDocument(query, processDocument) {
  return forEachPage(query, (snapshots) =>
    forEachConcurrently(snapshots.map(toDocument), processDocument),
  );
}

/** Calls `addWrite(batch, item)` for each item and commits the batches in parallel. */
export async function writeInBatches(firestore, items, addWrite) {
  const commits = splitIntoChunks(items, BATCH_SIZE).map((chunk) => {
    const batch = firestore.batch();
    chunk.forEach((item) => addWrite(batch, item));
    return batch.commit();
  });
  await Promise.all(commits);
}

export function deleteDocuments(query) {
  return forEachPage(query, (snapshots) =>
    writeInBatches(query.firestore, snapshots, (batch, snapshot) => batch.delete(snapshot.ref)),
  );
}
