import { z } from 'zod';
import { MAIL_KINDS, MAX_MAIL_NOTE_LENGTH } from '../../shared/mail.js';
import { createNotFoundError } from '../access/readAccess.js';
import { getDocument } from '../framework/documents.js';
import { createTextSchema, idSchema } from '../framework/schemas.js';
import { getSendableItem } from './composeMessage.js';
import { createMail, deliverMail, getMailReference } from './outbox.js';
import { recipientsSchema } from './recipientsSchema.js';

export const actions = {
  'mail.send': {
    schema: z.object({
      mailId: idSchema,
      kind: z.enum(MAIL_KINDS),
      itemId: idSchema,
      recipients: recipientsSchema.refine((recipients) => recipients.length > 0, 'is empty'),
      note: createTextSchema(MAX_MAIL_NOTE_LENGTH).default(''),
    }),
    async run(context, ownerId, input) {
      const mail = { ownerId, ...input };
      await getSendableItem(context, mail);
      await createMail(context, mail);
      return deliverMail(context, mail);
    },
  },

  'mail.retry': {
    schema: z.object({ mailId: idSchema }),
    async run(context, ownerId, { mailId }) {
      const reference = getMailReference(context, { ownerId, mailId });
      const mail = await getDocument(reference);
      if (!mail) throw createNotFoundError(reference.path);
      return deliverMail(context, mail);
    },
  },
};
