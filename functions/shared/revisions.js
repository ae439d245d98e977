/**
 * A revision orders the changes to a post's options, which an upload job and the server both make.
 * It is 0 at first, then the time of the change in milliseconds, and rises even if the clock does not.
 */
export function getNextRevision(revision = 0) {
  return Math.max(revision + 1, Date.now());
}
