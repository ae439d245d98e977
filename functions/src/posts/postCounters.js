import { FieldValue } from 'firebase-admin/firestore';
import { createNotFoundError } from '../access/readAccess.js';
import { GrpcStatus, hasStatus } from '../framework/documents.js';
import { getPostReference } from '../framework/references.js';

// A like or comment and its counter change in one batch, whose precondition makes a repeat a no-op.
// A transaction that read the counter would abort under concurrent likes.

/** Commits `batch` with the new document, or nothing if it exists. `fields.photoId` is the post. */
export async function createCountedDocument(context, batch, { reference, fields, counterName }) {
  const postReference = getPostReference(context, fields.photoId);
  try {
    await batch
      .create(reference, fields)
      .update(postReference, counterName, FieldValue.increment(1))
      .commit();
  } catch (error) {
    if (hasStatus(error, GrpcStatus.ALREADY_EXISTS)) return;
    if (hasStatus(error, GrpcStatus.NOT_FOUND)) throw createNotFoundError(postReference.path);
    throw error;
  }
}

/** Does nothing if the document is absent, or if the post is, whose purge then removes it. */
export async function deleteCountedDocument(context, { reference, postId, counterName }) {
  try {
    await context.firestore
      .batch()
      .delete(reference, { exists: true })
      .update(getPostReference(context, postId), counterName, FieldValue.increment(-1))
      .commit();
  } catch (error) {
    if (!hasStatus(error, GrpcStatus.NOT_FOUND)) throw error;
  }
}
