import { CodedError, ErrorCode } from '../../shared/errorCodes.js';

// nodemailer's defaults are longer than a function's own timeout.
const TIMEOUTS_MS = { connectionTimeout: 10_000, greetingTimeout: 10_000, socketTimeout: 30_000 };

/** `url` is an `smtp://` or `smtps://` address, with credentials if the server needs them. */
export function createSmtpMailer({ url, from }) {
  return {
    async sendMail(message) {
      const { createTransport } = await import('nodemailer');
      const transport = createTransport(
        { url, ...TIMEOUTS_MS, disableFileAccess: true, disableUrlAccess: true },
        { from },
      );
      try {
        return await transport.sendMail(message);
      } catch (cause) {
        throw new CodedError(ErrorCode.MAIL_FAILED, `SMTP delivery failed with ${cause.code}`, {
          cause,
        });
      }
    },
  };
}
