import { ErrorCode } from '../../functions/shared/errorCodes.js';
import * as limits from '../../functions/shared/limits.js';
import { formatCount } from './formatCount.js';

const MESSAGES = {
  [ErrorCode.NETWORK]: 'Can’t reach the server. Check your connection and try again.',
  [ErrorCode.INTERNAL]: 'Something went wrong. Please try again.',
  [ErrorCode.INVALID_ARGUMENT]: 'Some of those details aren’t valid. Check them and try again.',
  [ErrorCode.UNAUTHENTICATED]: 'Please sign in again to continue.',
  [ErrorCode.ACCOUNT_UNAVAILABLE]: 'This account is no longer available. Please sign in again.',
  [ErrorCode.ACCOUNT_DISABLED]:
    'This account has been disabled. Contact support from Settings if you think that’s a mistake.',
  [ErrorCode.RECENT_SIGN_IN_REQUIRED]: 'To keep your account safe, sign in again first.',
  [ErrorCode.NOT_FOUND]: 'This is private or was removed.',
  [ErrorCode.NOT_OWNER]: 'Only the owner can do that.',
  [ErrorCode.BLOCKED]: 'You can’t interact with this person.',

  [ErrorCode.INVALID_CREDENTIALS]: 'Wrong e-mail or password.',
  [ErrorCode.INVALID_EMAIL]: 'That doesn’t look like an e-mail address.',
  [ErrorCode.EMAIL_IN_USE]: 'There’s already an account with this e-mail.',
  [ErrorCode.WEAK_PASSWORD]: 'Choose a longer password.',
  [ErrorCode.TOO_MANY_ATTEMPTS]: 'Too many tries. Wait a few minutes and try again.',
  [ErrorCode.SIGN_IN_LINK_INVALID]:
    'This sign-in link was already used or isn’t valid. Ask for a new one.',
  [ErrorCode.SIGN_IN_LINK_EXPIRED]: 'This sign-in link has expired. Ask for a new one.',
  [ErrorCode.SIGN_IN_LINK_RATE_LIMIT]: `You can ask for ${limits.MAX_SIGN_IN_LINKS_PER_HOUR} links an hour. Check your inbox, or try again later.`,

  [ErrorCode.FRIEND_LIMIT]: `One of you has reached the limit of ${formatCount(limits.MAX_FRIEND_COUNT, 'friend')}.`,
  [ErrorCode.FRIEND_REQUEST_RATE_LIMIT]: `You can send ${limits.MAX_FRIEND_REQUESTS_PER_HOUR} friend requests an hour. Try again later.`,
  [ErrorCode.NOT_FRIENDS]: 'You need to be friends first.',
  [ErrorCode.REPORT_RATE_LIMIT]: `You can send ${limits.MAX_REPORTS_PER_HOUR} reports an hour. Try again later.`,
  [ErrorCode.COMMENT_RATE_LIMIT]: `You can post ${limits.MAX_COMMENTS_PER_HOUR} comments an hour. Try again later.`,

  [ErrorCode.UPLOAD_NOT_JPEG]: 'This file isn’t a JPEG photo.',
  [ErrorCode.UPLOAD_TOO_LARGE]: `This photo is over the ${limits.MAX_UPLOAD_BYTES / 1e6} MB upload limit.`,
  [ErrorCode.UPLOAD_EDGE_TOO_LONG]: `This photo is over ${limits.MAX_UPLOAD_EDGE_PIXELS} pixels on its long side.`,
  [ErrorCode.UPLOAD_RATE_LIMIT]: `You can post ${formatCount(limits.MAX_UPLOADS_PER_DAY, 'photo')} a day. Try again tomorrow.`,
  [ErrorCode.UPLOAD_MISSING]: 'The photo didn’t finish uploading. Try again.',
  [ErrorCode.POST_DELETED]: 'This photo was deleted.',

  [ErrorCode.ALBUM_LIMIT]: `You can have ${formatCount(limits.MAX_ALBUM_COUNT, 'album')}. Delete one to make another.`,
  [ErrorCode.ALBUM_MEMBER_LIMIT]: `An album can have ${limits.MAX_ALBUM_MEMBER_COUNT} members.`,
  [ErrorCode.ALBUM_IS_PRIVATE]:
    'Only you can see this album. Open it to members before inviting anyone.',
  [ErrorCode.CANNOT_CONTRIBUTE]: 'You can no longer add to this album.',

  [ErrorCode.RECIPIENT_LIMIT]: `You can e-mail ${limits.MAX_RECIPIENTS_PER_MESSAGE} people at a time.`,
  [ErrorCode.MAIL_RATE_LIMIT]: `You can e-mail ${limits.MAX_RECIPIENTS_PER_DAY} people a day. Try again tomorrow.`,
  [ErrorCode.MAIL_FAILED]: 'The e-mail couldn’t be sent. Try again.',

  [ErrorCode.NETWORK_NOT_LINKED]: 'Link this network first.',
  [ErrorCode.NETWORK_SERVER_INVALID]: 'We couldn’t find that server. Check its name.',
  [ErrorCode.NETWORK_CREDENTIALS_INVALID]: 'Wrong handle or app password.',
  [ErrorCode.NETWORK_LINK_EXPIRED]: 'That approval has expired. Start linking again.',
  [ErrorCode.NETWORK_TOKEN_REVOKED]: 'Dapple no longer has access to this account. Link again.',
  [ErrorCode.NETWORK_RATE_LIMIT]: 'That network is limiting posts right now. Try again later.',
  [ErrorCode.NETWORK_UNAVAILABLE]: 'That network isn’t responding. Try again later.',
  [ErrorCode.NETWORK_REJECTED]: 'That network didn’t accept the post.',

  [ErrorCode.LOCAL_FILE_MISSING]: 'The photo is no longer on this phone.',
  [ErrorCode.UPLOAD_JOB_EXPIRED]: `It waited over ${limits.IDEMPOTENCY_WINDOW_DAYS} days. Retry if you still want to post it.`,
  [ErrorCode.STORAGE_WRITE_FAILED]:
    'Your phone’s storage may be full. Free up some space and try again.',
  [ErrorCode.LIBRARY_PERMISSION_DENIED]:
    'Allow Dapple to use your photos in Settings to choose one.',
  [ErrorCode.CAMERA_PERMISSION_DENIED]:
    'Allow Dapple to use the camera in Settings to take a photo.',
  [ErrorCode.CAMERA_UNAVAILABLE]:
    'The camera didn’t open. Try again, or choose a photo from your library.',
  [ErrorCode.LOCATION_PERMISSION_DENIED]:
    'Dapple isn’t allowed to use your location. Type a place instead, or allow it in Settings.',
  [ErrorCode.LOCATION_UNAVAILABLE]:
    'Your phone can’t tell where you are. Turn on location services, or type a place.',
  [ErrorCode.GALLERY_PERMISSION_DENIED]:
    'Dapple isn’t allowed to add to your gallery. You can allow it in Settings.',
  [ErrorCode.PHOTO_TOO_SMALL]: `This photo is too small. Each side needs at least ${limits.MIN_PHOTO_EDGE} pixels.`,
  [ErrorCode.PHOTO_TOO_LARGE]: `This photo is too large. The limit is ${limits.MAX_PHOTO_BYTES / 1e6} MB.`,
  [ErrorCode.PHOTO_UNREADABLE]: 'This file is damaged or isn’t a photo Dapple can open.',
  [ErrorCode.EDIT_INVALID]: 'This edit is damaged and can’t be opened.',
  [ErrorCode.OPERATION_LIMIT]: `A photo can have ${limits.MAX_OPERATION_COUNT} edits. Delete one to add another.`,
  [ErrorCode.MASK_COLOR_LIMIT]: `A selection can have ${limits.MAX_MASK_COLOR_COUNT} colors. Remove one to add another.`,
  [ErrorCode.RENDER_FAILED]: 'The photo couldn’t be drawn. Close other apps and try again.',
};

/** Returns the sentence that the user sees for `error`, which is anything with an `errorCode`. */
export function getErrorMessage(error) {
  return MESSAGES[error?.errorCode] ?? MESSAGES[ErrorCode.INTERNAL];
}
