import { MAX_ALBUM_TITLE_LENGTH } from '../../../functions/shared/limits.js';
import { getLengthError } from '../../utilities/getLengthError.js';

export const DEFAULT_ALBUM_VISIBILITY = 'members';

export const TITLE_RULES = {
  validate: {
    isPresent: (title) => title.trim() !== '' || 'Give the album a title.',
    isWithinLimit: (text) => getLengthError(text, MAX_ALBUM_TITLE_LENGTH),
  },
};

export function getDefaultContributorMode(visibility) {
  return visibility === 'public' ? 'anyone' : 'members';
}
