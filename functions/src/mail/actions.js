import { z } from 'zod';
import { MAIL_KINDS } from '../../shared/enums.js';
import { ErrorCode } from '../../shared/errorCodes.js';
import { MAX_MAIL_NOTE_LENGTH } from '../../shared/limits.js';
import { createNotFoundError } from '../access/readAccess.js';
import { getDocument } from '../framework/documents.js';
import { createTextSchema, idSchema } from '../framework/schemas.js';
import { getSendableItem } from './composeMessage.js';
import { createMail, deliverMail, getMailReference } from './outbox.js';
import { recipientsSchema } from './recipientsSchema.js';

async function sendMail(context, ownerId, input) {
  const mail = { ownerId, ...input };
  await getSendableItem(context, mail);
  await createMail(context, mail);
  try {
    return await deliverMail(context, mail);
  } catch (error) {
    // Nothing was sent, and the daily limit also bounds the number of stored mails.
    const isRefused = error.errorCode === ErrorCode.MAIL_RATE_LIMIT;
    if (isRefused) await getMailReference(context, mail).delete();
    throw error;
  }
}

async function retryMail(context, ownerId, { mailId }) {
  const reference = getMailReference(context, { ownerId, mailId });
  const mail = await getDocument(reference);
  if (!mail) throw createNotFoundError(reference.path);
  return deliverMail(context, mail);
}

export const actions = {
  'mail.send': {
    schema: z.object({
      mailId: idSchema,
      kind: z.enum(MAIL_KINDS),
      itemId: idSchema,
      recipients: recipientsSchema.refine((recipients) => recipients.length > 0, 'is empty'),
      note: createTextSchema(MAX_MAIL_NOTE_LENGTH).default(''),
    }),
    run: sendMail,
  },

  'mail.retry': {
    schema: z.object({ mailId: idSchema }),
    run: retryMail,
  },
};
