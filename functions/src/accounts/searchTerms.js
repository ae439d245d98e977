import { getSearchWords } from '../../shared/text.js';

const MAX_TERM_LENGTH = 20;

function getPrefixes(word) {
  const characters = [...word].slice(0, MAX_TERM_LENGTH);
  return characters.map((character, index) => characters.slice(0, index + 1).join(''));
}

/**
 * Returns every prefix of every word as the keys of a map. A query can require any number of a
 * map's keys, but only one element of an array.
 */
export function createSearchTerms(displayName) {
  const prefixes = getSearchWords(displayName).flatMap(getPrefixes);
  return Object.fromEntries(prefixes.map((prefix) => [prefix, true]));
}

/** Returns the keys that a profile's `searchTerms` must have to match `text`. */
export function getQueryTerms(text) {
  return [...new Set(getSearchWords(text).map((word) => getPrefixes(word).at(-1)))];
}
