import { useRef } from 'react';
import { useApi } from '../../hooks/useServices.js';
import { createId } from '../../utilities/createId.js';

/**
 * Returns `sendMail(mail)`, which resolves to the result of `mail.send`. Repeating a mail, or
 * sending it to its failed recipients, reuses its id: the server then sends no second copy and does
 * not count the recipients against the daily limit again.
 */
export function useMailSender() {
  const api = useApi();
  const mailIdsRef = useRef(new Map());

  return async function sendMail(mail) {
    const getKey = (recipients) => JSON.stringify({ ...mail, recipients });
    const mailIds = mailIdsRef.current;
    const mailId = mailIds.get(getKey(mail.recipients)) ?? createId();
    mailIds.set(getKey(mail.recipients), mailId);

    const result = await api.mail.sendMail(mailId, mail);
    mailIds.set(getKey(result.failedRecipients), mailId);
    return result;
  };
}
