export const POST_VISIBILITIES = ['public', 'friends', 'album', 'private'];
/** Ordered from the widest audience to the narrowest. */
export const ALBUM_VISIBILITIES = ['public', 'friends', 'members', 'private'];
export const CONTRIBUTOR_MODES = ['owner', 'members', 'anyone'];
export const FEED_RULES = ['both', 'receiveOnly', 'sendOnly'];
export const MAP_RADII_KM = [1, 5, 25];
