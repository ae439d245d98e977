import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { deleteNotifications } from '../activity/notifications.js';
import { unlinkAllNetworks } from '../crossPosts/linkedNetworks.js';
import { getUserReference } from '../framework/references.js';
import { deleteUserMail } from '../mail/postMail.js';
import { anonymizeReports } from '../reports/reports.js';
import { deleteUserContent } from '../userContent/deleteUserContent.js';
import { deleteLinkCodes } from './linkCodes.js';
import { findLogin } from './logins.js';
import { deleteProfile } from './profiles.js';

const MAX_SIGN_IN_AGE_MS = 5 * 60_000;
// Longer than any function's timeout, so every request that began before the deletion has ended.
const SECOND_PASS_DELAY_SECONDS = 600;

/** Removes everything that the user stored, and then the login. Safe to repeat. */
export async function purgeAccount(context, { userId }) {
  const login = await findLogin(context, { uid: userId });

  // First, because a user without a profile cannot be found or sent a friend request.
  await deleteProfile(context, userId);
  await unlinkAllNetworks(context, userId);
  await deleteUserContent(context, userId);
  await deleteUserMail(context, userId);
  await deleteNotifications(context, { actorId: userId });
  await anonymizeReports(context, userId);
  await context.firestore.recursiveDelete(getUserReference(context, userId));

  if (!login) return;
  await deleteLinkCodes(context, login.email);
  // Unlike deleteUser, this succeeds when a concurrent pass has already deleted the login.
  const { errors } = await context.auth.deleteUsers([userId]);
  if (errors.length > 0) throw errors[0].error;
}

/**
 * The claim makes the server refuse the account's other requests. The queued second pass finishes
 * an interrupted deletion, and removes what a request that was already running wrote.
 */
export async function deleteAccount(context, userId) {
  await context.auth.setCustomUserClaims(userId, { isDeleting: true });
  await context.taskQueue.enqueue(
    'accounts.purge',
    { userId },
    { delaySeconds: SECOND_PASS_DELAY_SECONDS },
  );
  await purgeAccount(context, { userId });
}

export async function deleteOwnAccount(context, { user, authTimeMs }) {
  const signInAgeMs = Date.now() - authTimeMs;
  if (signInAgeMs > MAX_SIGN_IN_AGE_MS && !user.customClaims?.isDeleting) {
    throw new CodedError(
      ErrorCode.RECENT_SIGN_IN_REQUIRED,
      `sign-in is ${signInAgeMs} ms old; the maximum is ${MAX_SIGN_IN_AGE_MS}`,
    );
  }
  await deleteAccount(context, user.uid);
}
