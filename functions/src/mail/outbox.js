import { Timestamp } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { ErrorCode } from '../../shared/errorCodes.js';
import { IDEMPOTENCY_WINDOW_DAYS, MAX_RECIPIENTS_PER_DAY } from '../../shared/limits.js';
import { splitIntoChunks } from '../framework/chunks.js';
import { getDocument } from '../framework/documents.js';
import { consumeRateLimit, DAY_MS } from '../framework/rateLimiter.js';
import { composeMessage } from './composeMessage.js';

const RECIPIENT_RATE_LIMIT = {
  name: 'mailRecipients',
  maxCount: MAX_RECIPIENTS_PER_DAY,
  windowMs: DAY_MS,
  errorCode: ErrorCode.MAIL_RATE_LIMIT,
};
const RETENTION_MS = IDEMPOTENCY_WINDOW_DAYS * DAY_MS;
// Longer than a function can run, so an expired lease means that its holder has stopped.
const LEASE_MS = 10 * 60 * 1000;
// Each message in progress holds its own Base64 copy of the attachment.
const MAX_CONCURRENT_MESSAGES = 3;

export function getMailReference(context, { ownerId, mailId }) {
  return context.firestore.doc(`mails/${ownerId}_${mailId}`);
}

/** Stores a pending mail unless its owner has one with this `mailId`, and returns its status. */
export function createMail(context, { recipients, ...fields }) {
  const reference = getMailReference(context, fields);
  return context.firestore.runTransaction(async (transaction) => {
    const existingMail = await getDocument(reference, transaction);
    if (existingMail) return existingMail.status;
    transaction.create(reference, {
      ...fields,
      recipientCount: recipients.length,
      unsentRecipients: recipients,
      status: 'pending',
      errorCode: null,
      isRateLimitConsumed: false,
      leaseEndMs: 0,
      expiresAt: Timestamp.fromMillis(Date.now() + RETENTION_MS),
    });
    return 'pending';
  });
}

/** Ends the attempt: as sent when `errorCode` is null, and as failed otherwise. */
export async function recordMailResult(context, mailKey, errorCode) {
  const status = errorCode ? 'failed' : 'sent';
  await getMailReference(context, mailKey).update({ status, errorCode, leaseEndMs: 0 });
}

function acquireLease(context, reference) {
  return context.firestore.runTransaction(async (transaction) => {
    const mail = await getDocument(reference, transaction);
    const isAcquired = mail !== null && mail.status !== 'sent' && mail.leaseEndMs < Date.now();
    if (isAcquired) {
      transaction.update(reference, { status: 'pending', leaseEndMs: Date.now() + LEASE_MS });
    }
    return { mail, isAcquired };
  });
}

async function trySendMessage(context, message) {
  try {
    await context.mailer.sendMail(message);
    return true;
  } catch (error) {
    logger.warn(error);
    return false;
  }
}

/** Sends one message per recipient, so that none sees another's address. Returns the failed ones. */
async function sendToUnsentRecipients(context, reference, mail) {
  if (!mail.isRateLimitConsumed) {
    await consumeRateLimit(context, RECIPIENT_RATE_LIMIT, mail.ownerId, mail.recipientCount);
    await reference.update({ isRateLimitConsumed: true });
  }
  const message = await composeMessage(context, mail);
  const unsentRecipients = new Set(mail.unsentRecipients);

  async function sendToRecipient(address) {
    const isSent = await trySendMessage(context, { ...message, to: address });
    if (isSent) unsentRecipients.delete(address);
  }

  for (const addresses of splitIntoChunks(mail.unsentRecipients, MAX_CONCURRENT_MESSAGES)) {
    await Promise.all(addresses.map(sendToRecipient));
    await reference.update({ unsentRecipients: [...unsentRecipients] });
  }
  return [...unsentRecipients];
}

/**
 * Sends the mail to the recipients who do not have it yet, so a repeat sends no second copy.
 * Returns `{ failedRecipients, isInProgress }`; `isInProgress` means that another call is sending.
 */
export async function deliverMail(context, mailKey) {
  const reference = getMailReference(context, mailKey);
  const { mail, isAcquired } = await acquireLease(context, reference);
  if (!isAcquired) return { failedRecipients: [], isInProgress: mail?.status === 'pending' };
  try {
    const failedRecipients = await sendToUnsentRecipients(context, reference, mail);
    await recordMailResult(
      context,
      mailKey,
      failedRecipients.length > 0 ? ErrorCode.MAIL_FAILED : null,
    );
    return { failedRecipients, isInProgress: false };
  } catch (error) {
    await recordMailResult(context, mailKey, error.errorCode ?? ErrorCode.MAIL_FAILED);
    throw error;
  }
}
