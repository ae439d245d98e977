import { dirname } from 'node:path/posix';
import { expect } from 'expect';
import {
  collection,
  deleteDoc,
  doc,
  getDoc,
  getDocs,
  query,
  setDoc,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, it } from 'mocha';
import { ALL_ROLES, setUpRulesEnvironment } from './testSupport/rulesEnvironment.js';

const OWNER = ['owner'];
const OWNER_AND_FRIEND = ['owner', 'friend'];
const OWNER_AND_MEMBER = ['owner', 'member'];

const SERVER_ONLY_COLLECTIONS = [
  'avatarUploads',
  'magicLinkCodes',
  'networkApps',
  'networkLinkRequests',
  'networkTokens',
  'rateLimits',
  'reports',
  'albumTombstones',
  'uploads',
  'unknownCollection',
];

// `get`, `list` and `update` name the allowed roles, and default to none. `filter` is the list
// query's condition, and `change` is the update.
const CASES = [
  {
    path: 'users/owner',
    fields: { profileVisibility: 'friends', friendListVisibility: 'me', autoAcceptFriends: false },
    change: { autoAcceptFriends: true },
    get: OWNER_AND_FRIEND,
    update: OWNER,
  },
  { path: 'userSummaries/owner', fields: { displayName: 'Maya' }, get: ALL_ROLES },
  { path: 'accessGrants/owner', fields: { audienceKeys: ['friends:other'] }, get: OWNER },
  { path: 'users/owner/feed/photo', fields: { ownerId: 'friend' }, get: OWNER, list: OWNER },
  {
    path: 'users/owner/notifications/like',
    fields: { actorId: 'friend', isRead: false },
    change: { isRead: true },
    get: OWNER,
    list: OWNER,
    update: OWNER,
  },
  {
    path: 'users/owner/blocks/blocked',
    fields: { blockedUserId: 'blocked' },
    get: OWNER,
    list: OWNER,
  },
  {
    path: 'friendships/friend_owner',
    fields: { userIds: ['friend', 'owner'], status: 'pending' },
    filter: where('userIds', 'array-contains', 'owner'),
    change: { status: 'accepted' },
    get: OWNER_AND_FRIEND,
    list: OWNER,
  },
  {
    path: 'albums/trip',
    fields: { ownerId: 'owner', audience: ['user:owner', 'album:trip'] },
    filter: where('ownerId', '==', 'owner'),
    change: { audience: ['public'] },
    get: OWNER_AND_MEMBER,
    list: OWNER,
  },
  {
    path: 'albums/trip/members/member',
    fields: { userId: 'member', role: 'viewer' },
    change: { role: 'contributor' },
    get: OWNER_AND_MEMBER,
    list: OWNER_AND_MEMBER,
  },
  {
    path: 'posts/photo',
    fields: { ownerId: 'owner', audience: ['user:owner', 'friends:owner'], likeCount: 1 },
    filter: where('ownerId', '==', 'owner'),
    change: { likeCount: 2 },
    get: OWNER_AND_FRIEND,
    list: OWNER,
  },
  { path: 'postLocations/photo', fields: { ownerId: 'owner', lat: 1, lng: 2 }, get: OWNER },
  {
    path: 'comments/comment',
    fields: { photoId: 'photo', authorId: 'friend', body: 'Nice' },
    filter: where('photoId', '==', 'photo'),
    change: { body: 'Edited' },
    get: OWNER_AND_FRIEND,
    list: OWNER_AND_FRIEND,
  },
  {
    path: 'likes/photo_friend',
    fields: { photoId: 'photo', userId: 'friend' },
    filter: where('photoId', '==', 'photo'),
    get: OWNER_AND_FRIEND,
    list: OWNER_AND_FRIEND,
  },
  {
    path: 'crossPosts/photo_mastodon',
    fields: { ownerId: 'owner', photoId: 'photo', status: 'failed' },
    filter: where('ownerId', '==', 'owner'),
    change: { status: 'sent' },
    get: OWNER,
    list: OWNER,
  },
  {
    path: 'linkedNetworks/owner_mastodon',
    fields: { userId: 'owner' },
    filter: where('userId', '==', 'owner'),
    get: OWNER,
    list: OWNER,
  },
  {
    path: 'mails/owner_photo',
    fields: { ownerId: 'owner' },
    filter: where('ownerId', '==', 'owner'),
    get: OWNER,
    list: OWNER,
  },
  ...SERVER_ONLY_COLLECTIONS.map((collectionId) => ({
    path: `${collectionId}/owner`,
    fields: { ownerId: 'owner', userId: 'owner' },
    filter: where('ownerId', '==', 'owner'),
  })),
];

const { getAllowedRoles } = setUpRulesEnvironment(
  Object.fromEntries(CASES.map(({ path, fields }) => [path, fields])),
);

for (const { path, fields, filter, change = fields, get = [], list = [], update = [] } of CASES) {
  const collectionPath = dirname(path);
  const filters = filter ? [filter] : [];

  describe(collectionPath, () => {
    it(`allows get for [${get}]`, async () => {
      expect(await getAllowedRoles((firestore) => getDoc(doc(firestore, path)))).toEqual(get);
    });

    it(`allows list for [${list}]`, async () => {
      const roles = await getAllowedRoles((firestore) =>
        getDocs(query(collection(firestore, collectionPath), ...filters)),
      );
      expect(roles).toEqual(list);
    });

    // The id is that of a role, so that one request is a user creating their own document.
    it('denies create', async () => {
      const roles = await getAllowedRoles((firestore) =>
        setDoc(doc(firestore, collectionPath, 'other'), fields),
      );
      expect(roles).toEqual([]);
    });

    it(`allows update for [${update}]`, async () => {
      expect(await getAllowedRoles((firestore) => updateDoc(doc(firestore, path), change))).toEqual(
        update,
      );
    });

    it('denies delete', async () => {
      expect(await getAllowedRoles((firestore) => deleteDoc(doc(firestore, path)))).toEqual([]);
    });
  });
}
