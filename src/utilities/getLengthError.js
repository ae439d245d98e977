import { countGraphemes } from '../../functions/shared/text.js';
import { formatCount } from './formatCount.js';

/** Returns the message for a `text` of more than `maxLength` graphemes, or undefined. */
export function getLengthError(text, maxLength) {
  const excessCount = countGraphemes(text) - maxLength;
  return excessCount > 0 ? `That’s ${formatCount(excessCount, 'character')} too long.` : undefined;
}
