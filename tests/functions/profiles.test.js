import { expect } from 'expect';
import { before, describe, it } from 'mocha';
import {
  createFriendship,
  createTestAlbum,
  createTestUser,
  createTestUsers,
  setTestAvatar,
} from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';

const backend = setUpBackend();

const getProfile = (viewer, owner) => viewer.call('accounts.getProfile', { userId: owner.id });

async function listFriendIds(viewer, owner) {
  return (await viewer.call('accounts.listFriends', { userId: owner.id })).map(({ id }) => id);
}

async function searchNames(viewer, text) {
  return (await viewer.call('accounts.search', { text })).map((user) => user.displayName);
}

describe('own profile', () => {
  it('starts with the default privacy settings', async () => {
    const user = await createTestUser(backend);
    expect(await backend.readDocument(`users/${user.id}`)).toMatchObject({
      profileVisibility: 'everyone',
      friendListVisibility: 'friends',
      autoAcceptFriends: false,
    });
  });

  it('is unchanged by a repeated createProfile', async () => {
    const user = await createTestUser(backend, { profileVisibility: 'me' });
    const expectedUser = await backend.readDocument(`users/${user.id}`);
    await user.call('accounts.createProfile', { displayName: 'Other Name' });
    expect(await backend.readDocument(`users/${user.id}`)).toEqual(expectedUser);
  });

  it('stores a pasted name as one line without direction overrides', async () => {
    const user = await createTestUser(backend, { displayName: ' Pia \r\n\u202eBerg\u00a0' });
    expect(await backend.readDocument(`userSummaries/${user.id}`)).toEqual({
      displayName: 'Pia Berg',
      avatarUrl: null,
    });
  });

  it('accepts a name of 40 graphemes', async () => {
    const displayName = '👍🏽'.repeat(40);
    const user = await createTestUser(backend, { displayName });
    expect(await getProfile(user, user)).toMatchObject({ displayName });
  });

  for (const [description, displayName] of [
    ['41 graphemes', 'x'.repeat(41)],
    ['invisible characters', '\u200b \u3164'],
  ]) {
    it(`refuses a name of ${description}`, async () => {
      await expect(createTestUser(backend, { displayName })).rejects.toMatchObject({
        errorCode: 'invalidArgument',
      });
    });
  }

  it('deletes the file of a replaced avatar', async () => {
    const user = await createTestUser(backend);
    await setTestAvatar(user);
    const avatarKey = await setTestAvatar(user);
    expect(await backend.blobStore.list(`avatars/${user.id}/`)).toEqual([avatarKey]);
  });

  it('keeps the avatar when the name changes', async () => {
    const user = await createTestUser(backend);
    const avatarUrl = await setTestAvatar(user);
    await user.call('accounts.updateProfile', { displayName: 'New Name' });
    expect(await backend.readDocument(`userSummaries/${user.id}`)).toEqual({
      displayName: 'New Name',
      avatarUrl,
    });
  });

  it("refuses another user's avatar key", async () => {
    const [user, otherUser] = await createTestUsers(backend, 2);
    const avatarKey = await setTestAvatar(otherUser);
    await expect(user.call('accounts.updateProfile', { avatarKey })).rejects.toMatchObject({
      errorCode: 'notOwner',
    });
  });

  it('lists friends by name, ignoring case and accents', async () => {
    const user = await createTestUser(backend);
    for (const displayName of ['Zara', 'Émile', 'dev']) {
      await createFriendship(user, await createTestUser(backend, { displayName }));
    }
    const friends = await user.call('accounts.listFriends', { userId: user.id });
    expect(friends.map(({ displayName }) => displayName)).toEqual(['dev', 'Émile', 'Zara']);
  });

  it('counts only public albums', async () => {
    const user = await createTestUser(backend);
    await createTestAlbum(user, { visibility: 'public' });
    await createTestAlbum(user, { visibility: 'friends' });
    expect(await getProfile(user, user)).toMatchObject({ publicAlbumCount: 1 });
  });
});

describe('search', () => {
  const DISPLAY_NAMES = [
    'Inès Moreau',
    'Ingrid Sørensen',
    'Anne-Marie O’Brien',
    'Ольга Иванова',
    '山田 太郎',
  ];
  let viewer;

  before(async () => {
    viewer = await createTestUser(backend, { displayName: 'Indigo Viewer' });
    await Promise.all(DISPLAY_NAMES.map((displayName) => createTestUser(backend, { displayName })));
  });

  for (const [text, expectedNames] of [
    ['in', ['Inès Moreau', 'Ingrid Sørensen']],
    ['INES', ['Inès Moreau']],
    [' mör  in ', ['Inès Moreau']],
    ['soren', ['Ingrid Sørensen']],
    ["marie o'b", ['Anne-Marie O’Brien']],
    ['иван', ['Ольга Иванова']],
    ['山', ['山田 太郎']],
    ['reau', []],
    ['ines sor', []],
    ['. `[*]\\', []],
  ]) {
    it(`returns [${expectedNames.join(', ')}] for "${text}"`, async () => {
      expect(await searchNames(viewer, text)).toEqual(expectedNames);
    });
  }

  it('follows a change of name', async () => {
    const user = await createTestUser(backend, { displayName: 'Quentin' });
    await user.call('accounts.updateProfile', { displayName: 'Quincy' });
    expect(await searchNames(viewer, 'que')).toEqual([]);
    expect(await searchNames(viewer, 'qui')).toEqual(['Quincy']);
  });

  it('lists friends first', async () => {
    await createTestUser(backend, { displayName: 'Lee Adams' });
    await createFriendship(viewer, await createTestUser(backend, { displayName: 'Lee Zhang' }));
    expect(await searchNames(viewer, 'lee')).toEqual(['Lee Zhang', 'Lee Adams']);
  });
});

describe('privacy settings', () => {
  let owner;
  let viewers;

  before(async () => {
    owner = await createTestUser(backend, { displayName: 'Wilhelmina' });
    const [friend, nonFriend, blocked] = await createTestUsers(backend, 3);
    await createFriendship(owner, friend);
    await owner.call('friendships.block', { userId: blocked.id });
    viewers = { owner, friend, nonFriend, blocked, signedOut: backend.signedOutUser };
  });

  async function listAllowedViewers(settings, isAllowed) {
    await backend.firestore
      .doc(`users/${owner.id}`)
      .update({ profileVisibility: 'everyone', ...settings });
    const results = await Promise.allSettled(Object.values(viewers).map(isAllowed));
    return Object.keys(viewers).filter((name, index) => results[index].value);
  }

  for (const [visibility, expectedViewers, expectedSearchers] of [
    ['everyone', ['owner', 'friend', 'nonFriend', 'signedOut'], ['friend', 'nonFriend']],
    ['friends', ['owner', 'friend'], ['friend']],
    ['me', ['owner'], []],
  ]) {
    it(`limits the profile to its readers when profileVisibility is ${visibility}`, async () => {
      const canRead = (viewer) => getProfile(viewer, owner);
      expect(await listAllowedViewers({ profileVisibility: visibility }, canRead)).toEqual(
        expectedViewers,
      );
    });

    it(`limits search results when profileVisibility is ${visibility}`, async () => {
      const canFind = async (viewer) => (await searchNames(viewer, 'wilh')).length > 0;
      expect(await listAllowedViewers({ profileVisibility: visibility }, canFind)).toEqual(
        expectedSearchers,
      );
    });

    it(`limits the friend list when friendListVisibility is ${visibility}`, async () => {
      const canList = async (viewer) =>
        (await listFriendIds(viewer, owner)).includes(viewers.friend.id);
      expect(await listAllowedViewers({ friendListVisibility: visibility }, canList)).toEqual(
        expectedViewers,
      );
    });

    it(`limits the friend count when friendListVisibility is ${visibility}`, async () => {
      const canCount = async (viewer) => (await getProfile(viewer, owner)).friendCount === 1;
      expect(await listAllowedViewers({ friendListVisibility: visibility }, canCount)).toEqual(
        expectedViewers,
      );
    });
  }

  it('hides the friend list of a hidden profile', async () => {
    const settings = { profileVisibility: 'me', friendListVisibility: 'everyone' };
    const canList = (viewer) => listFriendIds(viewer, owner);
    expect(await listAllowedViewers(settings, canList)).toEqual(['owner']);
  });

  it("omits a user who blocked the viewer from a third user's friend list", async () => {
    const [user, blocker, viewer] = await createTestUsers(backend, 3);
    await createFriendship(user, blocker);
    await createFriendship(user, viewer);
    await blocker.call('friendships.block', { userId: viewer.id });
    expect(await listFriendIds(viewer, user)).toEqual([viewer.id]);
  });
});
