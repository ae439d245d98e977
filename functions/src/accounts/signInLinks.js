import { randomBytes } from 'node:crypto';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { SIGN_IN_LINK_LIFETIME_MINUTES } from '../../shared/limits.js';
import { getSignInPath, getWebLink } from '../../shared/links.js';
import { renderMail } from '../mail/renderMail.js';
import { consumeLinkCode, createLinkCode, getLink } from './linkCodes.js';
import { findLogin } from './logins.js';

const PURPOSE = 'signIn';
const LIFETIME_MS = SIGN_IN_LINK_LIFETIME_MINUTES * 60_000;

function renderSignInMail(url, isPasswordReset) {
  const subject = isPasswordReset ? 'Reset your Dapple password' : 'Sign in to Dapple';
  return renderMail({
    subject,
    heading: subject,
    paragraphs: [
      `Open this link on the phone where you use Dapple. It works once, for the next ${SIGN_IN_LINK_LIFETIME_MINUTES} minutes.`,
    ],
    action: { label: isPasswordReset ? 'Choose a new password' : 'Sign in', url },
    footer: 'If you didn’t ask for this link, you can ignore it. Don’t forward it to anyone.',
  });
}

/** Never looks the address up, so neither the result nor its timing reveals an account. */
export async function requestSignInLink(context, { email, isPasswordReset }) {
  const link = { purpose: PURPOSE, email, isPasswordReset };
  const code = await createLinkCode(context, link, LIFETIME_MS);
  const url = getWebLink(context.config.webUrl, getSignInPath(code));
  await context.mailer.sendMail({ to: email, ...renderSignInMail(url, isPasswordReset) });
}

/** Whoever registered an unverified address may not own it, so their access ends here. */
async function resetUnverifiedLogin({ auth }, userId) {
  await auth.updateUser(userId, { password: randomBytes(32).toString('base64') });
  await auth.revokeRefreshTokens(userId);
  // Last, so that the next link repeats the revocation after a failure above.
  await auth.updateUser(userId, { emailVerified: true });
}

/** Creates the login if the address has none; the app then asks for a name and the terms. */
export async function redeemSignInLink(context, { code }) {
  const { email, isPasswordReset } = await getLink(context, code, PURPOSE);
  await consumeLinkCode(context, code);

  const login =
    (await findLogin(context, { email })) ??
    (await context.auth.createUser({ email, emailVerified: true }));
  if (login.disabled) {
    throw new CodedError(ErrorCode.ACCOUNT_DISABLED, `account ${login.uid} is disabled`);
  }
  if (!login.emailVerified) await resetUnverifiedLogin(context, login.uid);

  return {
    customToken: await context.auth.createCustomToken(login.uid),
    isPasswordReset,
    isPasswordRevoked: !login.emailVerified,
  };
}
