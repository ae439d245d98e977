import { Filter } from 'bad-words';

// Entries of the library's list that are mostly ordinary words or names.
const ALLOWED_WORDS = `balls bloody bum cox flange god hell hells hoar hui knob knobs lust pawn
  pula screw sexy snatch wang willies willy xxx`.split(/\s+/);

const offensiveWords = new Set(new Filter().list.map((word) => word.toLowerCase()));
ALLOWED_WORDS.forEach((word) => offensiveWords.delete(word));

/**
 * Replaces each letter of an offensive word with an asterisk. The library's own `clean` splits
 * at ASCII word boundaries, so it would mask part of "assécher" and drop underscores.
 */
export function maskOffensiveWords(text) {
  return text.replace(/[\p{L}\p{M}\p{N}]+/gu, (word) =>
    offensiveWords.has(word.toLowerCase()) ? '*'.repeat(word.length) : word,
  );
}
