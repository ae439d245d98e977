import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { getErrorMessage } from './errorMessages.js';

it('has a distinct message for every error code', () => {
  const errorCodes = Object.values(ErrorCode);

  const messages = new Set(errorCodes.map((errorCode) => getErrorMessage({ errorCode })));

  expect(messages.size).toBe(errorCodes.length);
});

it('hides the technical message of an error without a code', () => {
  expect(getErrorMessage(new TypeError('x is undefined'))).toBe(
    'Something went wrong. Please try again.',
  );
});
