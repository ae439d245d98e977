import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getDocument } from '../framework/documents.js';
import { getCrossPostReference } from './references.js';

/**
 * A string that an adapter stores before it publishes, by which a later or concurrent attempt
 * identifies the same post. A value stored for another account is ignored.
 */
export function createCheckpoint(context, crossPost, { accountId }) {
  const reference = getCrossPostReference(context, crossPost.photoId, crossPost.network);
  const readValue = ({ checkpoint }) =>
    checkpoint?.accountId === accountId ? checkpoint.value : null;
  const initialValue = readValue(crossPost);

  return {
    getValue: () => initialValue,

    /** Resolves to `value`, or to the value that a concurrent attempt has stored first. */
    saveValue: (value) =>
      context.firestore.runTransaction(async (transaction) => {
        const currentCrossPost = await getDocument(reference, transaction);
        if (!currentCrossPost) {
          throw new CodedError(ErrorCode.POST_DELETED, `post ${crossPost.photoId} was deleted`);
        }
        const storedValue = readValue(currentCrossPost);
        if (storedValue && storedValue !== initialValue) return storedValue;
        transaction.update(reference, { checkpoint: { accountId, value } });
        return value;
      }),
  };
}
