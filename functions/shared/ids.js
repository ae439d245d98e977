/** Excludes `/`, which separates path segments, and `_`, which joins compound document ids. */
export const ID_PATTERN = '[A-Za-z0-9-]{1,64}';
