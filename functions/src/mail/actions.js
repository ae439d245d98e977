import { z } from 'zod';
import { MAIL_KINDS, MAX_MAIL_NOTE_LENGTH } from '../../shared/mail.js';
import { createTextSchema, idSchema } from '../framework/schemas.js';
import { createMail, deliverMail } from './outbox.js';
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
      await createMail(context, { ownerId, ...input });
      return deliverMail(context, { ownerId, mailId: input.mailId });
    },
  },

  'mail.retry': {
    schema: z.object({ mailId: idSchema }),
    run: (context, ownerId, { mailId }) => deliverMail(context, { ownerId, mailId }),
  },
};
