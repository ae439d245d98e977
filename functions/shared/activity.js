export const NotificationType = Object.freeze({
  FRIEND_REQUEST: 'friendRequest',
  FRIEND_ACCEPTED: 'friendAccepted',
  LIKE: 'like',
  COMMENT: 'comment',
  ALBUM_CREATED: 'albumCreated',
  ALBUM_INVITATION: 'albumInvitation',
  PHOTOS_ADDED: 'photosAdded',
});
