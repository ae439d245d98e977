import { collection, query, where } from 'firebase/firestore';
import { subscribeToQuery } from './snapshots.js';

export function createMailApi({ firestore, callAction }) {
  return {
    /**
     * Resolves to `{ failedRecipients, isInProgress }`. A repeat with the same `mailId` sends only
     * to the failed recipients, and `isInProgress` is true while an earlier call is still sending.
     */
    sendMail: (mailId, mail) => callAction('mail.send', { mailId, ...mail }),

    retryMail: (mailId) => callAction('mail.retry', { mailId }),

    subscribeToMail({ ownerId, mailId }, onChange, onError) {
      const filters = [where('ownerId', '==', ownerId), where('mailId', '==', mailId)];
      const mails = query(collection(firestore, 'mails'), ...filters);
      return subscribeToQuery(mails, ([mail]) => onChange(mail ?? null), onError);
    },
  };
}
