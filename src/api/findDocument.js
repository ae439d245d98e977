import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { getDocument } from './snapshots.js';

/** Like getDocument, but also resolves to null when the rules deny the read. */
export async function findDocument(reference) {
  try {
    return await getDocument(reference);
  } catch (error) {
    if (error.errorCode === ErrorCode.NOT_FOUND) return null;
    throw error;
  }
}
