import { ID_PATTERN } from '../../functions/shared/ids.js';

const LEADING_ID_REGEX = new RegExp(`^${ID_PATTERN}`);
// No document has this id, so its screen shows the message for a missing item.
const UNKNOWN_ID = 'unknown';

/** Drops what follows an id, such as a fragment or the period that ended a sentence. */
function parseId(text) {
  return text.match(LEADING_ID_REGEX)?.[0] ?? UNKNOWN_ID;
}

/** A link is untrusted input, and these parameters become segments of Firestore paths. */
export const LINK_PARAM_PARSERS = { postId: parseId, albumId: parseId };
