import { countGraphemes, graphemeSegments } from 'unicode-segmenter/grapheme';

export { countGraphemes };

// Letters that Unicode normalization does not decompose into a base letter and an accent.
const BASE_LETTERS = { ß: 'ss', æ: 'ae', œ: 'oe', ø: 'o', đ: 'd', ð: 'd', ł: 'l', ı: 'i', þ: 'th' };

export function truncateGraphemes(text, maxLength) {
  let graphemeCount = 0;
  for (const { index } of graphemeSegments(text)) {
    if (graphemeCount === maxLength) return text.slice(0, index);
    graphemeCount += 1;
  }
  return text;
}

/** Splits `text` into lowercase words without accents or punctuation. */
export function getSearchWords(text) {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[\u0300-\u036f]|['‘’ʻ`]/g, '')
    .replace(/[ßæœøđðłıþ]/g, (letter) => BASE_LETTERS[letter])
    .split(/[\s.,;:/()"_–—-]+/)
    .filter(Boolean);
}
