import { getDocFromServer, getDocsFromServer, onSnapshot, Timestamp } from 'firebase/firestore';
import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';

const FIRESTORE_ERROR_CODES = {
  'permission-denied': ErrorCode.NOT_FOUND,
  unauthenticated: ErrorCode.UNAUTHENTICATED,
  unavailable: ErrorCode.NETWORK,
  'deadline-exceeded': ErrorCode.NETWORK,
};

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

/**
 * When the server is unreachable, Firestore reads from its empty cache. That is reported as a
 * network error, not as an empty result, and the listener stays open.
 */
function subscribeToSnapshots(source, readSnapshot, onChange, onError) {
  let lastJson;
  return onSnapshot(
    source,
    { includeMetadataChanges: true },
    (snapshot) => {
      const data = readSnapshot(snapshot);
      const isEmpty = Array.isArray(data) ? data.length === 0 : data === null;
      if (isEmpty && snapshot.metadata.fromCache) {
        if (!lastJson) onError?.(new CodedError(ErrorCode.NETWORK, 'Firestore is unreachable'));
        return;
      }
      const json = JSON.stringify(data);
      if (json === lastJson) return;
      lastJson = json;
      onChange(data);
    },
    (error) => onError?.(convertFirestoreError(error)),
  );
}

export function subscribeToDocument(reference, onChange, onError) {
  return subscribeToSnapshots(reference, readDocument, onChange, onError);
}

export function subscribeToQuery(query, onChange, onError) {
  return subscribeToSnapshots(query, readDocuments, onChange, onError);
}

export function getDocument(reference) {
  return getDocFromServer(reference).then(readDocument, rethrowFirestoreError);
}

export function getDocuments(query) {
  return getDocsFromServer(query).then(readDocuments, rethrowFirestoreError);
}
