import { doc } from 'firebase/firestore';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { subscribeToDocument } from './snapshots.js';

/**
 * Listens to a changing set of documents. Once all have loaded, `onChange` receives them by path,
 * with null for one that is absent or denied.
 */
export function subscribeToDocumentSet(firestore, onChange, onError) {
  const documents = new Map();
  const unsubscribeFunctions = new Map();

  function reportDocuments() {
    if (documents.size === unsubscribeFunctions.size) onChange(Object.fromEntries(documents));
  }

  function addListener(path) {
    function setDocument(document) {
      documents.set(path, document);
      reportDocuments();
    }
    const unsubscribe = subscribeToDocument(doc(firestore, path), setDocument, (error) =>
      error.errorCode === ErrorCode.NOT_FOUND ? setDocument(null) : onError(error),
    );
    unsubscribeFunctions.set(path, unsubscribe);
  }

  function removeListener(path) {
    unsubscribeFunctions.get(path)();
    unsubscribeFunctions.delete(path);
    documents.delete(path);
  }

  return {
    setPaths(paths) {
      for (const path of unsubscribeFunctions.keys()) {
        // A denied listener has ended, so it is replaced.
        if (!paths.includes(path) || documents.get(path) === null) removeListener(path);
      }
      for (const path of paths) {
        if (!unsubscribeFunctions.has(path)) addListener(path);
      }
      reportDocuments();
    },

    unsubscribe: () => [...unsubscribeFunctions.keys()].forEach(removeListener),
  };
}
