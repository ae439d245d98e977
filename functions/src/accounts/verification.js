import { CodedError, ErrorCode } from '../../shared/errorCodes.js';
import { getVerifyEmailPath, getWebLink } from '../../shared/links.js';
import { DAY_MS } from '../framework/rateLimiter.js';
import { renderMail } from '../mail/renderMail.js';
import { consumeLinkCode, createLinkCode, getLink } from './linkCodes.js';

const PURPOSE = 'verification';

export async function requestVerification(context, login) {
  if (login.emailVerified) return;

  const code = await createLinkCode(context, { purpose: PURPOSE, email: login.email }, DAY_MS);
  const url = getWebLink(context.config.webUrl, getVerifyEmailPath(code));
  const mail = renderMail({
    subject: 'Confirm your e-mail for Dapple',
    heading: 'Welcome to Dapple',
    paragraphs: [
      'Open this link on the phone where you use Dapple to confirm that this address is yours. It works for 24 hours.',
    ],
    action: { label: 'Confirm my e-mail', url },
    footer: 'If you didn’t create a Dapple account, you can ignore this message.',
  });
  await context.mailer.sendMail({ to: login.email, ...mail });
}

/**
 * Needs both the code and the login. Otherwise the owner of an address, or their mail scanner,
 * could verify an account that another person registered with it.
 */
export async function verifyEmail(context, login, { code }) {
  const link = await getLink(context, code, PURPOSE);
  if (link.email !== login.email) {
    throw new CodedError(ErrorCode.NOT_OWNER, `code was not sent to the address of ${login.uid}`);
  }
  await consumeLinkCode(context, code);
  await context.auth.updateUser(login.uid, { emailVerified: true });
}
