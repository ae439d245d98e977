const postId = 'post';
const albumId = 'album';

/**
 * Every action's valid `input`. `wrongUser` is the role that sends it without the right to, and
 * the error code that it gets; it is absent where an action can only concern its own caller.
 * A value in braces stands for the id of that role's user.
 *
 * `owner` has the post, the album, the upload and the comment. `friend` can read them and is a
 * contributor. `requester` has a pending request to `owner`, and `owner` has blocked `other`.
 */
export const ACTION_CASES = {
  'accounts.createProfile': { input: { displayName: 'Maya' } },
  'accounts.updateProfile': {
    input: { avatarKey: 'avatars/{owner}/avatar' },
    wrongUser: ['friend', 'notOwner'],
  },
  'accounts.getProfile': { input: { userId: '{owner}' }, isPublic: true },
  'accounts.listFriends': { input: { userId: '{owner}' }, isPublic: true },
  'accounts.search': { input: { text: 'maya' } },
  'accounts.requestSignInLink': { input: { email: 'maya@example.com' }, isPublic: true },
  'accounts.redeemSignInLink': { input: { code: 'code' }, isPublic: true },
  'accounts.requestVerification': { input: {} },
  'accounts.verifyEmail': { input: { code: 'code' }, wrongUser: ['friend', 'signInLinkInvalid'] },
  'accounts.delete': { input: {} },

  'albums.create': { input: { albumId, title: 'Trip' }, wrongUser: ['friend', 'notOwner'] },
  'albums.update': { input: { albumId, visibility: 'public' }, wrongUser: ['friend', 'notOwner'] },
  'albums.delete': { input: { albumId }, wrongUser: ['friend', 'notOwner'] },
  'albums.leave': { input: { albumId }, wrongUser: ['requester', 'notFound'] },
  'albums.invite': {
    input: { albumId, userIds: ['{requester}'], role: 'viewer' },
    wrongUser: ['friend', 'notOwner'],
  },
  'albums.setRole': {
    input: { albumId, userId: '{friend}', role: 'viewer' },
    wrongUser: ['friend', 'notOwner'],
  },
  'albums.removeMember': {
    input: { albumId, userId: '{friend}' },
    wrongUser: ['requester', 'notFound'],
  },
  'albums.removePost': { input: { albumId, postId }, wrongUser: ['friend', 'notOwner'] },

  'comments.create': {
    input: { commentId: 'new', postId, body: 'Nice' },
    wrongUser: ['requester', 'notFound'],
  },
  'comments.delete': { input: { commentId: 'comment' }, wrongUser: ['friend', 'notOwner'] },

  'friendships.sendRequest': { input: { userId: '{owner}' }, wrongUser: ['other', 'blocked'] },
  'friendships.cancelRequest': {
    input: { userId: '{requester}' },
    wrongUser: ['owner', 'notFound'],
  },
  'friendships.acceptRequest': {
    input: { userId: '{owner}' },
    wrongUser: ['requester', 'notFound'],
  },
  'friendships.declineRequest': {
    input: { userId: '{requester}' },
    wrongUser: ['friend', 'notFound'],
  },
  'friendships.unfriend': { input: { userId: '{owner}' }, wrongUser: ['requester', 'notFriends'] },
  'friendships.setFeedRule': {
    input: { userId: '{owner}', rule: 'sendOnly' },
    wrongUser: ['requester', 'notFriends'],
  },
  'friendships.block': { input: { userId: '{owner}' }, wrongUser: ['owner', 'invalidArgument'] },
  'friendships.unblock': { input: { userId: '{owner}' }, wrongUser: ['other', 'notFound'] },

  'mail.send': {
    input: { mailId: 'new', kind: 'photo', itemId: postId, recipients: ['ken@example.com'] },
    wrongUser: ['friend', 'notOwner'],
  },
  'mail.retry': { input: { mailId: postId }, wrongUser: ['friend', 'notFound'] },

  'map.search': { input: { lat: 0, lng: 0, radiusKm: 1 }, isPublic: true },

  'networks.startOAuthLink': { input: { network: 'mastodon', server: 'social.example' } },
  'networks.finishOAuthLink': {
    input: { network: 'mastodon', state: 'state', code: 'code' },
    wrongUser: ['friend', 'networkLinkExpired'],
  },
  'networks.linkWithAppPassword': {
    input: { network: 'bluesky', handle: 'maya.example', appPassword: 'aaaa-bbbb-cccc-dddd' },
  },
  'networks.unlink': { input: { network: 'mastodon' } },
  'crossPosts.retry': { input: { postId, network: 'mastodon' }, wrongUser: ['friend', 'notFound'] },

  'posts.create': {
    input: { postId: 'upload', visibility: 'public' },
    wrongUser: ['friend', 'notOwner'],
  },
  'posts.updateCaption': {
    input: { postId, caption: 'Edited' },
    wrongUser: ['friend', 'notOwner'],
  },
  'posts.updateSharing': {
    input: { postId, visibility: 'public', albumId: 'new', newAlbum: { title: 'Trip' } },
    wrongUser: ['friend', 'notOwner'],
  },
  'posts.updateLocation': {
    input: { postId, location: { lat: 1, lng: 2 } },
    wrongUser: ['friend', 'notOwner'],
  },
  'posts.delete': { input: { postId }, wrongUser: ['friend', 'notOwner'] },
  'posts.cancelUpload': { input: { postId }, wrongUser: ['friend', 'notFound'] },
  'posts.setLike': { input: { postId, isLiked: true }, wrongUser: ['requester', 'notFound'] },

  'reports.create': {
    input: { targetType: 'post', targetId: postId, reason: 'spam' },
    wrongUser: ['requester', 'notFound'],
  },
};
