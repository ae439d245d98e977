import { Timestamp } from 'firebase-admin/firestore';
import { deleteDocuments } from './framework/documents.js';
import { deleteExpiredUploads } from './media/deleteExpiredUploads.js';

/** Collections whose documents are deleted once their `expiresAt` has passed. */
const EXPIRING_COLLECTION_IDS = [
  'magicLinkCodes',
  'mails',
  'networkApps',
  'networkLinkRequests',
  'rateLimits',
];

export async function runCleanup(context) {
  for (const collectionId of EXPIRING_COLLECTION_IDS) {
    const collection = context.firestore.collection(collectionId);
    await deleteDocuments(collection.where('expiresAt', '<=', Timestamp.now()));
  }
  await deleteExpiredUploads(context);
}
