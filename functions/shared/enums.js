export const POST_VISIBILITIES = ['public', 'friends', 'album', 'private'];
/** Ordered from the widest audience to the narrowest. */
export const ALBUM_VISIBILITIES = ['public', 'friends', 'members', 'private'];
export const CONTRIBUTOR_MODES = ['owner', 'members', 'anyone'];
/** The roles of an album's members other than its owner. */
export const INVITED_ROLES = ['contributor', 'viewer'];
export const FEED_RULES = ['both', 'receiveOnly', 'sendOnly'];
export const MAP_RADII_KM = [1, 5, 25];
/** `photo` attaches the file; the other kinds carry only a link. */
export const MAIL_KINDS = ['photo', 'photoLink', 'albumLink'];
