import { countGraphemes } from '../../functions/shared/text.js';

/** Returns a react-hook-form validator that counts graphemes, as the server does. */
export function createMaxLengthRule(maxLength) {
  return (text) =>
    countGraphemes(text.trim()) <= maxLength || `Use at most ${maxLength} characters.`;
}
