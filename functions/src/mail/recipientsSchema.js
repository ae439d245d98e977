import { z } from 'zod';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { MAX_RECIPIENTS_PER_MESSAGE } from '../../shared/limits.js';
import { isEmailAddress } from '../../shared/recipients.js';

function assertRecipientCount(recipients) {
  if (recipients.length > MAX_RECIPIENTS_PER_MESSAGE) {
    throw new CodedError(
      ErrorCode.RECIPIENT_LIMIT,
      `recipients has ${recipients.length} addresses; the maximum is ${MAX_RECIPIENTS_PER_MESSAGE}`,
    );
  }
}

export const recipientsSchema = z
  .array(z.string().toLowerCase().refine(isEmailAddress, 'is not an e-mail address'))
  .transform((recipients) => {
    assertRecipientCount(recipients);
    return [...new Set(recipients)];
  });
