import { CodedError } from '../../shared/errorCodes.js';
import { deliverMail } from './outbox.js';

async function runDelivery(context, mailKey) {
  try {
    const { isInProgress } = await deliverMail(context, mailKey);
    // The queue retries this task, which takes over if the holder of the lease has stopped.
    if (isInProgress) throw new Error(`mail ${mailKey.mailId} is leased by another attempt`);
  } catch (error) {
    // The mail document has the error code, and its owner decides whether to retry.
    if (!(error instanceof CodedError)) throw error;
  }
}

export const tasks = { 'mail.deliver': runDelivery };
