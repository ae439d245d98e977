/** The `errorCode` of a failed request. The app maps each value to a message. */
export const ErrorCode = Object.freeze({
  NETWORK: 'network',
  INTERNAL: 'internal',
  INVALID_ARGUMENT: 'invalidArgument',
  UNAUTHENTICATED: 'unauthenticated',
  ACCOUNT_UNAVAILABLE: 'accountUnavailable',
  ACCOUNT_DISABLED: 'accountDisabled',
  RECENT_SIGN_IN_REQUIRED: 'recentSignInRequired',
  // Also returned for an item that the caller may not read.
  NOT_FOUND: 'notFound',
  NOT_OWNER: 'notOwner',
  BLOCKED: 'blocked',

  INVALID_CREDENTIALS: 'invalidCredentials',
  INVALID_EMAIL: 'invalidEmail',
  EMAIL_IN_USE: 'emailInUse',
  WEAK_PASSWORD: 'weakPassword',
  TOO_MANY_ATTEMPTS: 'tooManyAttempts',
  SIGN_IN_LINK_INVALID: 'signInLinkInvalid',
  SIGN_IN_LINK_EXPIRED: 'signInLinkExpired',
  SIGN_IN_LINK_RATE_LIMIT: 'signInLinkRateLimit',

  FRIEND_LIMIT: 'friendLimit',
  FRIEND_REQUEST_RATE_LIMIT: 'friendRequestRateLimit',
  NOT_FRIENDS: 'notFriends',
  REPORT_RATE_LIMIT: 'reportRateLimit',
  COMMENT_RATE_LIMIT: 'commentRateLimit',

  UPLOAD_NOT_JPEG: 'uploadNotJpeg',
  UPLOAD_TOO_LARGE: 'uploadTooLarge',
  UPLOAD_EDGE_TOO_LONG: 'uploadEdgeTooLong',
  UPLOAD_RATE_LIMIT: 'uploadRateLimit',
  UPLOAD_MISSING: 'uploadMissing',
  POST_DELETED: 'postDeleted',

  ALBUM_LIMIT: 'albumLimit',
  ALBUM_MEMBER_LIMIT: 'albumMemberLimit',
  ALBUM_IS_PRIVATE: 'albumIsPrivate',
  CANNOT_CONTRIBUTE: 'cannotContribute',

  RECIPIENT_LIMIT: 'recipientLimit',
  MAIL_RATE_LIMIT: 'mailRateLimit',
  MAIL_FAILED: 'mailFailed',

  NETWORK_NOT_LINKED: 'networkNotLinked',
  NETWORK_SERVER_INVALID: 'networkServerInvalid',
  NETWORK_CREDENTIALS_INVALID: 'networkCredentialsInvalid',
  NETWORK_LINK_EXPIRED: 'networkLinkExpired',
  NETWORK_TOKEN_REVOKED: 'networkTokenRevoked',
  NETWORK_RATE_LIMIT: 'networkRateLimit',
  NETWORK_UNAVAILABLE: 'networkUnavailable',
  NETWORK_REJECTED: 'networkRejected',

  LOCAL_FILE_MISSING: 'localFileMissing',
  UPLOAD_JOB_EXPIRED: 'uploadJobExpired',
  STORAGE_WRITE_FAILED: 'storageWriteFailed',
  LIBRARY_PERMISSION_DENIED: 'libraryPermissionDenied',
  CAMERA_PERMISSION_DENIED: 'cameraPermissionDenied',
  CAMERA_UNAVAILABLE: 'cameraUnavailable',
  LOCATION_PERMISSION_DENIED: 'locationPermissionDenied',
  LOCATION_UNAVAILABLE: 'locationUnavailable',
  GALLERY_PERMISSION_DENIED: 'galleryPermissionDenied',
  PHOTO_TOO_SMALL: 'photoTooSmall',
  PHOTO_TOO_LARGE: 'photoTooLarge',
  PHOTO_UNREADABLE: 'photoUnreadable',
  EDIT_INVALID: 'editInvalid',
  OPERATION_LIMIT: 'operationLimit',
  MASK_COLOR_LIMIT: 'maskColorLimit',
  RENDER_FAILED: 'renderFailed',
});

/** An error with an `ErrorCode`. `message` is for developers and is never shown to users. */
export class CodedError extends Error {
  constructor(errorCode, message, options) {
    super(message, options);
    this.name = 'CodedError';
    this.errorCode = errorCode;
  }
}
