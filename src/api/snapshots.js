import { getDocFromServer, getDocsFromServer, onSnapshot, Timestamp } from 'firebase/firestore';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';

const FIRESTORE_ERROR_CODES = {
  'permission-denied': ErrorCode.NOT_FOUND,
  unauthenticated: ErrorCode.UNAUTHENTICATED,
  unavailable: ErrorCode.NETWORK,
  'deadline-exceeded': ErrorCode.NETWORK,
};

const instancesWithDisabledCache = new WeakSet();

function convertFirestoreError(error) {
  const errorCode = FIRESTORE_ERROR_CODES[error.code] ?? ErrorCode.INTERNAL;
  return new CodedError(errorCode, `Firestore returned ${error.code}: ${error.message}`, {
    cause: error,
  });
}

export function rethrowFirestoreError(error) {
  throw convertFirestoreError(error);
}

/** Returns `{ id, ...fields }` with timestamps in milliseconds, or null for an absent document. */
function readDocument(snapshot) {
  if (!snapshot.exists()) return null;
  const fields = Object.entries(snapshot.data()).map(([name, value]) => [
    name,
    value instanceof Timestamp ? value.toMillis() : value,
  ]);
  return { ...Object.fromEntries(fields), id: snapshot.id };
}

function readDocuments(querySnapshot) {
  return querySnapshot.docs.map(readDocument);
}

export async function getDocument(reference) {
  return getDocFromServer(reference).then(readDocument, rethrowFirestoreError);
}

export async function getDocuments(query) {
  return getDocsFromServer(query).then(readDocuments, rethrowFirestoreError);
}

/** Makes the listeners of `firestore` report only what the server has confirmed. */
export function disableCachedResults(firestore) {
  instancesWithDisabledCache.add(firestore);
}

/**
 * A listener's first snapshot can come from Firestore's cache, online too. An empty one is not
 * reported: the server's result follows, or a network error, after which the listener stays open.
 */
function subscribeToSnapshots(source, { readSnapshot, getFromServer }, onChange, onError) {
  let lastJson;
  let isSubscribed = true;

  function reportServerError(error) {
    if (isSubscribed && !lastJson) onError?.(error);
  }

  function reportSnapshot(snapshot) {
    const data = readSnapshot(snapshot);
    const isEmpty = Array.isArray(data) ? data.length === 0 : data === null;
    const needsServer = isEmpty || instancesWithDisabledCache.has(source.firestore);
    if (needsServer && snapshot.metadata.fromCache) {
      // This shares the listener's request, and rejects once Firestore finds itself offline.
      if (!lastJson) getFromServer(source).catch(reportServerError);
      return;
    }
    const json = JSON.stringify(data);
    if (json === lastJson) return;
    lastJson = json;
    onChange(data);
  }

  const unsubscribe = onSnapshot(
    source,
    { includeMetadataChanges: true },
    reportSnapshot,
    (error) => onError?.(convertFirestoreError(error)),
  );
  return () => {
    isSubscribed = false;
    unsubscribe();
  };
}

export function subscribeToDocument(reference, onChange, onError) {
  const readers = { readSnapshot: readDocument, getFromServer: getDocument };
  return subscribeToSnapshots(reference, readers, onChange, onError);
}

export function subscribeToQuery(query, onChange, onError) {
  const readers = { readSnapshot: readDocuments, getFromServer: getDocuments };
  return subscribeToSnapshots(query, readers, onChange, onError);
}
