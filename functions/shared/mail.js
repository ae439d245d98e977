/** `photo` attaches the file; the other kinds carry only a link. */
export const MAIL_KINDS = ['photo', 'photoLink', 'albumLink'];
export const MAX_MAIL_NOTE_LENGTH = 500;
