import {
  MIN_PASSWORD_LENGTH,
  normalizeDisplayName,
  normalizeEmail,
} from '../../functions/shared/accounts.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { MAX_DISPLAY_NAME_LENGTH } from '../../functions/shared/limits.js';
import { isEmailAddress } from '../../functions/shared/recipients.js';
import { countGraphemes } from '../../functions/shared/text.js';
import { getErrorMessage } from './errorMessages.js';

export const EMAIL_RULES = {
  required: 'Enter your e-mail address.',
  validate: (text) =>
    isEmailAddress(normalizeEmail(text)) || getErrorMessage({ errorCode: ErrorCode.INVALID_EMAIL }),
};

export const NEW_PASSWORD_RULES = {
  validate: (password) =>
    countGraphemes(password) >= MIN_PASSWORD_LENGTH ||
    `Use at least ${MIN_PASSWORD_LENGTH} characters.`,
};

export const DISPLAY_NAME_RULES = {
  validate(text) {
    const length = countGraphemes(normalizeDisplayName(text));
    if (length === 0) return 'Enter your name.';
    return (
      length <= MAX_DISPLAY_NAME_LENGTH || `Use at most ${MAX_DISPLAY_NAME_LENGTH} characters.`
    );
  },
};
