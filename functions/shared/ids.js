/** Excludes `/`, which separates path segments, and `_`, which joins compound document ids. */
export const ID_PATTERN = '[A-Za-z0-9-]{1,64}';

const WHOLE_ID_PATTERN = new RegExp(`^${ID_PATTERN}$`);

export function isValidId(value) {
  return typeof value === 'string' && WHOLE_ID_PATTERN.test(value);
}

export function getLikeId(postId, userId) {
  return `${postId}_${userId}`;
}
