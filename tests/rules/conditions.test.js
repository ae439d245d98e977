import { expect } from 'expect';
import {
  collection,
  collectionGroup,
  deleteField,
  doc,
  getDoc,
  getDocs,
  query,
  updateDoc,
  where,
} from 'firebase/firestore';
import { describe, it } from 'mocha';
import { ALL_ROLES, setUpRulesEnvironment } from './testSupport/rulesEnvironment.js';

const SIGNED_IN_ROLES = ALL_ROLES.filter((role) => role !== 'signedOut');

const createItem = (...keys) => ({
  ownerId: 'owner',
  albumId: 'trip',
  audience: ['user:owner', ...keys],
});
const createProfile = (profileVisibility) => ({
  displayName: 'Maya',
  profileVisibility,
  friendListVisibility: 'friends',
  autoAcceptFriends: false,
});

const { getAllowedRoles } = setUpRulesEnvironment({
  'posts/public': createItem('public'),
  'posts/friends': createItem('friends:owner'),
  'posts/album': createItem('album:trip'),
  'posts/private': createItem(),
  'posts/contribution': { ownerId: 'member', audience: ['user:member', 'user:owner'] },
  'albums/trip': createItem('friends:owner', 'album:trip'),
  'albums/trip/members/member': { userId: 'member' },
  'users/owner': createProfile('everyone'),
  'users/friend': createProfile('me'),
  'users/owner/notifications/like': { actorId: 'friend', isRead: false },
});

const getReaders = (path) => getAllowedRoles((firestore) => getDoc(doc(firestore, path)));
const getWriters = (path, change) =>
  getAllowedRoles((firestore) => updateDoc(doc(firestore, path), change));
const getQueryReaders = (path, ...filters) =>
  getAllowedRoles((firestore) => getDocs(query(collection(firestore, path), ...filters)));

describe('audience', () => {
  const READERS_BY_PATH = {
    'posts/public': ALL_ROLES,
    'posts/friends': ['owner', 'friend'],
    'posts/album': ['owner', 'member'],
    'posts/private': ['owner'],
    'posts/contribution': ['owner', 'member'],
    'albums/trip': ['owner', 'friend', 'member'],
  };
  for (const [path, expectedRoles] of Object.entries(READERS_BY_PATH)) {
    it(`allows get of ${path} for [${expectedRoles}]`, async () => {
      expect(await getReaders(path)).toEqual(expectedRoles);
    });
  }
});

describe('queries', () => {
  for (const collectionId of [
    'posts',
    'albums',
    'comments',
    'likes',
    'friendships',
    'crossPosts',
    'linkedNetworks',
    'mails',
  ]) {
    it(`denies listing ${collectionId} without a filter`, async () => {
      expect(await getQueryReaders(collectionId)).toEqual([]);
    });
  }

  it('allows anyone to list public albums', async () => {
    expect(await getQueryReaders('albums', where('audience', 'array-contains', 'public'))).toEqual(
      ALL_ROLES,
    );
  });

  it("allows an album's posts only to a reader who holds every queried key", async () => {
    const roles = await getQueryReaders(
      'posts',
      where('albumId', '==', 'trip'),
      where('audience', 'array-contains-any', ['public', 'album:trip']),
    );
    expect(roles).toEqual(['owner', 'member']);
  });

  it("denies an album's posts without an audience filter", async () => {
    expect(await getQueryReaders('posts', where('albumId', '==', 'trip'))).toEqual([]);
  });

  it('allows the members collection group only for the queried user', async () => {
    const roles = await getAllowedRoles((firestore) =>
      getDocs(query(collectionGroup(firestore, 'members'), where('userId', '==', 'member'))),
    );
    expect(roles).toEqual(['member']);
  });

  it('denies the feed collection group', async () => {
    const roles = await getAllowedRoles((firestore) =>
      getDocs(query(collectionGroup(firestore, 'feed'), where('ownerId', '==', 'owner'))),
    );
    expect(roles).toEqual([]);
  });
});

describe('absent documents', () => {
  const READERS_BY_PATH = {
    'posts/absent': [],
    'albums/absent': [],
    'likes/friends_friend': ['owner', 'friend'],
    'friendships/other_owner': ['owner', 'other'],
    'postLocations/public': ['owner'],
  };
  for (const [path, expectedRoles] of Object.entries(READERS_BY_PATH)) {
    it(`allows get of ${path} for [${expectedRoles}]`, async () => {
      expect(await getReaders(path)).toEqual(expectedRoles);
    });
  }

  it('allows users to get their own membership', async () => {
    const roles = await getAllowedRoles((firestore, role) =>
      getDoc(doc(firestore, 'albums/trip/members', role)),
    );
    expect(roles).toEqual(SIGNED_IN_ROLES);
  });
});

describe('profiles', () => {
  it('shows an `everyone` profile to all but a blocked user', async () => {
    expect(await getReaders('users/owner')).toEqual(ALL_ROLES.filter((role) => role !== 'blocked'));
  });

  it('shows a `me` profile only to its owner', async () => {
    expect(await getReaders('users/friend')).toEqual(['friend']);
  });

  const DENIED_CHANGES = {
    'a field that the server writes': { displayName: 'Ken' },
    'an unlisted field': { role: 'admin' },
    'an unlisted field beside a listed one': { autoAcceptFriends: true, isPremium: true },
    'an unknown profileVisibility': { profileVisibility: 'public' },
    'an unknown friendListVisibility': { friendListVisibility: 'all' },
    'a non-boolean autoAcceptFriends': { autoAcceptFriends: 'yes' },
    'the removal of a setting': { profileVisibility: deleteField() },
  };
  for (const [description, change] of Object.entries(DENIED_CHANGES)) {
    it(`denies an update with ${description}`, async () => {
      expect(await getWriters('users/owner', change)).toEqual([]);
    });
  }
});

describe('notifications', () => {
  it('denies an update of a field other than isRead', async () => {
    expect(
      await getWriters('users/owner/notifications/like', { isRead: true, actorId: 'other' }),
    ).toEqual([]);
  });

  it('denies a non-boolean isRead', async () => {
    expect(await getWriters('users/owner/notifications/like', { isRead: 'yes' })).toEqual([]);
  });
});
