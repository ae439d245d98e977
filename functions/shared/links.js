const APP_SCHEME = 'dapple';

// The navigator and the web function both match these patterns.
export const PHOTO_PATH_PATTERN = 'photos/:postId';
export const ALBUM_PATH_PATTERN = 'albums/:albumId';
export const SIGN_IN_PATH_PATTERN = 'sign-in';
export const VERIFY_EMAIL_PATH_PATTERN = 'verify-email';

/** iOS and Android open the app for a web link whose path starts with one of these. */
export const APP_LINK_PATH_PREFIXES = [
  PHOTO_PATH_PATTERN,
  ALBUM_PATH_PATTERN,
  SIGN_IN_PATH_PATTERN,
  VERIFY_EMAIL_PATH_PATTERN,
].map((pattern) => `/${pattern.split(':')[0]}`);

export function getPhotoPath(postId) {
  return PHOTO_PATH_PATTERN.replace(':postId', encodeURIComponent(postId));
}

export function getAlbumPath(albumId) {
  return ALBUM_PATH_PATTERN.replace(':albumId', encodeURIComponent(albumId));
}

export function getSignInPath(code) {
  return `${SIGN_IN_PATH_PATTERN}?code=${encodeURIComponent(code)}`;
}

export function getVerifyEmailPath(code) {
  return `${VERIFY_EMAIL_PATH_PATTERN}?code=${encodeURIComponent(code)}`;
}

/** Opens the app where it is installed, and a web page elsewhere. */
export function getWebLink(webUrl, path) {
  return `${webUrl.replace(/\/$/, '')}/${path}`;
}

export function getAppLink(path) {
  return `${APP_SCHEME}://${path}`;
}
