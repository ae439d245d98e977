import { Timestamp } from 'firebase-admin/firestore';
import { ErrorCode } from '../../shared/errorCodes.js';
import { MAX_UPLOADS_PER_DAY } from '../../shared/limits.js';
import { DAY_MS } from '../framework/rateLimiter.js';

export const UPLOAD_RATE_LIMIT = {
  name: 'uploads',
  maxCount: MAX_UPLOADS_PER_DAY,
  windowMs: DAY_MS,
  errorCode: ErrorCode.UPLOAD_RATE_LIMIT,
};

/** Returns the time after which a file uploaded now is deleted, unless something uses it. */
export function getUploadExpiry() {
  return Timestamp.fromMillis(Date.now() + DAY_MS);
}
