import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { createNotFoundError } from '../access/readAccess.js';
import { getDocument } from '../framework/documents.js';

/** Returns the profile of the user that a request or block targets. `transaction` is optional. */
export async function getOtherUser({ firestore }, callerId, userId, transaction) {
  if (userId === callerId) {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, 'userId is the id of the caller');
  }
  const user = await getDocument(firestore.doc(`users/${userId}`), transaction);
  if (!user) throw createNotFoundError(`users/${userId}`);
  return user;
}
