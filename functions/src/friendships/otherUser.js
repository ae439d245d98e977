import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { createNotFoundError } from '../access/readAccess.js';
import { getDocument } from '../framework/documents.js';
import { getUserReference } from '../framework/references.js';

/** Returns the profile of the user that a request or block targets. `transaction` is optional. */
export async function getOtherUser(context, callerId, userId, transaction) {
  if (userId === callerId) {
    throw new CodedError(ErrorCode.INVALID_ARGUMENT, 'userId is the id of the caller');
  }
  const reference = getUserReference(context, userId);
  const user = await getDocument(reference, transaction);
  if (!user) throw createNotFoundError(reference.path);
  return user;
}
