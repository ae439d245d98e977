import { ErrorCode } from '../../../functions/shared/errorCodes.js';
import { getErrorMessage } from '../../utilities/errorMessages.js';

const JOB_ERROR_MESSAGES = {
  [ErrorCode.NETWORK]: 'Couldn’t reach the server.',
  [ErrorCode.INTERNAL]: 'The server had a problem.',
  [ErrorCode.NOT_FOUND]: 'The album is private or was removed.',
};

export function getJobErrorMessage({ lastError }) {
  return JOB_ERROR_MESSAGES[lastError] ?? getErrorMessage({ errorCode: lastError });
}
