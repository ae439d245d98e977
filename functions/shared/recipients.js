const MAX_ADDRESS_LENGTH = 254;
const LOCAL_PART = /^[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+(\.[\p{L}\p{N}!#$%&'*+/=?^_`{|}~-]+)*$/u;
const DOMAIN_LABEL = /^(?!-)[\p{L}\p{M}\p{N}-]*[\p{L}\p{M}\p{N}]$/u;
const TOP_LEVEL_LABEL = /^\p{L}./u;

const LIST_SEPARATOR = /[,;，；、،\r\n]/;
// Contact apps wrap copied addresses in zero-width and text-direction characters.
const FORMAT_CHARACTERS = /\p{Cf}/gu;
const QUOTED_NAME = /"[^"@]*"(?= ?<)/g;
const ADDRESS_WRAPPER = /^[<("“]?(mailto:)?|[>)"”]?\.?$/gi;

export function isEmailAddress(text) {
  const parts = text.split('@');
  if (text.length > MAX_ADDRESS_LENGTH || parts.length !== 2) return false;
  const labels = parts[1].split('.');
  return (
    LOCAL_PART.test(parts[0]) &&
    labels.length > 1 &&
    labels.every((label) => DOMAIN_LABEL.test(label)) &&
    TOP_LEVEL_LABEL.test(labels.at(-1))
  );
}

/** Splits at spaces, and drops the name of `Maya Lind <maya@example.com>`. */
function splitEntries(listItem) {
  const words = listItem.split(/\s+|(?=<)/).filter(Boolean);
  const lastBracketIndex = words.findLastIndex((word) => word.startsWith('<'));
  return words.filter((word, index) => index > lastBracketIndex || /[<@]/.test(word));
}

/**
 * Parses addresses separated by commas, semicolons, spaces or line breaks.
 * `recipients` are lowercase and distinct; `invalidEntries` are as typed.
 */
export function parseRecipients(text) {
  const entries = text
    .replace(FORMAT_CHARACTERS, '')
    .replace(QUOTED_NAME, '')
    .split(LIST_SEPARATOR)
    .flatMap(splitEntries);

  const recipients = new Set();
  const invalidEntries = [];
  for (const entry of entries) {
    const address = entry.replace(ADDRESS_WRAPPER, '').toLowerCase();
    if (isEmailAddress(address)) recipients.add(address);
    else invalidEntries.push(entry);
  }
  return { recipients: [...recipients], invalidEntries };
}
