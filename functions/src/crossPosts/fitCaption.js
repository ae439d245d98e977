import { countGraphemes, truncateGraphemes } from '../../shared/text.js';

const TRAILING_ASCII_WORD = /[!-~]+$/;
const LINK_CHARACTER = /[@#/.:]/;

/** Part of a URL, mention or hashtag would point to something else, so it is removed whole. */
function removePartialLink(prefix, caption) {
  const isWordSplit = /[!-~]/.test(caption[prefix.length]);
  if (!isWordSplit) return prefix;
  return prefix.replace(TRAILING_ASCII_WORD, (word) => (LINK_CHARACTER.test(word) ? '' : word));
}

/** Returns `caption`, or its longest prefix plus an ellipsis for which `isWithinLimit` is true. */
export function fitCaption(caption, isWithinLimit) {
  if (isWithinLimit(caption)) return caption;
  for (let length = countGraphemes(caption) - 1; length > 0; length -= 1) {
    const prefix = truncateGraphemes(caption, length);
    if (isWithinLimit(`${prefix}…`)) return `${removePartialLink(prefix, caption).trimEnd()}…`;
  }
  return '';
}
