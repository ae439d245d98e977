import { CodedError, ErrorCode } from '../../shared/errorCodes.js';

const TEMPORARY_ERROR_CODES = [ErrorCode.NETWORK_RATE_LIMIT, ErrorCode.NETWORK_UNAVAILABLE];

function getErrorCode(status) {
  if (status === 401) return ErrorCode.NETWORK_TOKEN_REVOKED;
  if (status === 429) return ErrorCode.NETWORK_RATE_LIMIT;
  // Pixelfed responds with 409 while a request with the same idempotency key is in progress.
  if (status === 408 || status === 409 || status >= 500) return ErrorCode.NETWORK_UNAVAILABLE;
  return ErrorCode.NETWORK_REJECTED;
}

/** @param retryAtMs When a rate limit ends, or NaN if the response does not say. */
export function createResponseError(status, retryAtMs) {
  const error = new CodedError(getErrorCode(status), `the network responded with status ${status}`);
  if (status === 429 && Number.isFinite(retryAtMs)) error.retryAtMs = retryAtMs;
  return error;
}

/** Keeps only the name and code of `error`: its message can quote a response that has a token. */
export function createUnavailableError(error) {
  const reason = error.cause?.code ?? error.name;
  return new CodedError(ErrorCode.NETWORK_UNAVAILABLE, `no valid network response (${reason})`);
}

export function isTemporaryError(error) {
  return !(error instanceof CodedError) || TEMPORARY_ERROR_CODES.includes(error.errorCode);
}

/** Returns a rejection handler that replaces a permanent error with one that has `errorCode`. */
export function replacePermanentError(errorCode) {
  return (error) => {
    throw isTemporaryError(error) ? error : new CodedError(errorCode, error.message);
  };
}
