import { ALBUM_VISIBILITIES } from '../../../functions/shared/enums.js';
import { requestConfirmation } from '../../components/ConfirmDialog.js';

const WIDER_AUDIENCES = { public: 'everyone', friends: 'all your friends' };

/** Resolves to whether to proceed. It prompts when more users gain access, or members lose it. */
export async function confirmVisibilityChange(album, visibility) {
  const isWider =
    ALBUM_VISIBILITIES.indexOf(visibility) < ALBUM_VISIBILITIES.indexOf(album.visibility);
  if (isWider && WIDER_AUDIENCES[visibility]) {
    return requestConfirmation({
      title: `Show this album to ${WIDER_AUDIENCES[visibility]}?`,
      message:
        'They’ll see the photos you shared with the album. Photos that other people added keep the audience they were added for.',
      confirmLabel: 'Show album',
    });
  }
  if (visibility === 'private' && album.visibility !== 'private' && album.memberCount > 1) {
    return requestConfirmation({
      title: 'Hide this album from its members?',
      message: 'They won’t be able to open it or add photos until you share it again.',
      confirmLabel: 'Hide album',
    });
  }
  return true;
}
