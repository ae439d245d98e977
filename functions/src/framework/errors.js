import { HttpsError } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { CodedError, ErrorCode } from '../../shared/errorCodes.js';

const ERROR_CODES_BY_STATUS = {
  internal: [ErrorCode.INTERNAL],
  unavailable: [ErrorCode.MAIL_FAILED, ErrorCode.NETWORK_UNAVAILABLE],
  unauthenticated: [ErrorCode.UNAUTHENTICATED, ErrorCode.ACCOUNT_UNAVAILABLE],
  'invalid-argument': [ErrorCode.INVALID_ARGUMENT],
  'not-found': [ErrorCode.NOT_FOUND],
  'permission-denied': [ErrorCode.NOT_OWNER, ErrorCode.BLOCKED, ErrorCode.CANNOT_CONTRIBUTE],
  'resource-exhausted': [
    ErrorCode.COMMENT_RATE_LIMIT,
    ErrorCode.FRIEND_REQUEST_RATE_LIMIT,
    ErrorCode.MAIL_RATE_LIMIT,
    ErrorCode.REPORT_RATE_LIMIT,
    ErrorCode.SIGN_IN_LINK_RATE_LIMIT,
    ErrorCode.UPLOAD_RATE_LIMIT,
  ],
};
const DEFAULT_STATUS = 'failed-precondition';

// HTTP statuses that have no equivalent in the callable protocol.
const HTTP_STATUS_BY_ERROR_CODE = {
  [ErrorCode.POST_DELETED]: 410,
  [ErrorCode.UPLOAD_TOO_LARGE]: 413,
  [ErrorCode.UPLOAD_EDGE_TOO_LONG]: 413,
  [ErrorCode.UPLOAD_NOT_JPEG]: 415,
};

/** An unexpected `error` is logged, and its message is not sent to the client. */
export function toHttpsError(error) {
  if (!(error instanceof CodedError)) {
    logger.error(error);
    return new HttpsError('internal', 'internal error', { errorCode: ErrorCode.INTERNAL });
  }
  const { errorCode, message } = error;
  const status = Object.keys(ERROR_CODES_BY_STATUS).find((candidate) =>
    ERROR_CODES_BY_STATUS[candidate].includes(errorCode),
  );
  return new HttpsError(status ?? DEFAULT_STATUS, message, { errorCode });
}

export function sendError(response, error) {
  const { details, httpErrorCode, message } = toHttpsError(error);
  response
    .status(HTTP_STATUS_BY_ERROR_CODE[details.errorCode] ?? httpErrorCode.status)
    .set('Cache-Control', 'no-store')
    .json({ errorCode: details.errorCode, message });
}
