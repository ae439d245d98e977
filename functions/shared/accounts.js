export const MIN_AGE_YEARS = 13;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_SEARCH_RESULT_COUNT = 30;
export const REPORT_TARGET_TYPES = ['user', 'post', 'comment'];
export const REPORT_REASONS = ['spam', 'harassment', 'sexual', 'violence', 'rights', 'other'];

// Excludes the blank Hangul and Braille characters, which Unicode counts as letters and symbols.
const VISIBLE_CHARACTER = /(?![\u115f\u1160\u2800\u3164\uffa0])[\p{L}\p{N}\p{P}\p{S}]/u;

/** Also drops the invisible characters that an address copied from a contact card can contain. */
export function normalizeEmail(text) {
  return text
    .replace(/\p{Cf}/gu, '')
    .trim()
    .toLowerCase();
}

/**
 * Returns `text` as one line without the direction overrides that would reverse the text around
 * it, or an empty string if it has no visible character.
 */
export function normalizeDisplayName(text) {
  const displayName = text
    .normalize('NFC')
    .replace(/[\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();
  return VISIBLE_CHARACTER.test(displayName) ? displayName : '';
}
