import { expect } from 'expect';
import { before, describe, it } from 'mocha';
import { setUpBackend } from '../support/functionsHarness.js';
import { dispatchAction } from '../../functions/src/framework/dispatchAction.js';
import { actions } from '../../functions/src/actionRegistry.js';
import {
  addAlbumMember,
  createJpeg,
  createTestAlbum,
  createTestPost,
  createTestUser,
  uploadTestPhoto,
} from '../support/factories.js';
import { expectErrorCode } from '../support/observations.js';
import { ACTION_CASES } from './testSupport/actionCases.js';

// No field of any action accepts this value.
const INVALID_VALUE = [[]];

const backend = setUpBackend();

describe('actions', () => {
  const users = {};
  let state;

  const readState = () =>
    Promise.all([
      backend.readAllDocuments(),
      backend.blobStore.list(''),
      backend.sentMail.length,
      backend.context.taskQueue.pendingTasks.length,
    ]);

  before(async () => {
    for (const role of ['owner', 'friend', 'requester', 'other'])
      users[role] = await createTestUser(backend);
    const { owner, friend, requester, other } = users;
    await addAlbumMember(owner, await createTestAlbum(owner, { albumId: 'album' }), friend);
    await createTestPost(owner, {
      postId: 'post',
      albumId: 'album',
      networks: ['mastodon'],
      emailRecipients: ['ken@example.com'],
    });
    await uploadTestPhoto(owner, { postId: 'upload' });
    await owner.upload(`avatars/${owner.id}/avatar`, await createJpeg());
    await owner.call('comments.create', { commentId: 'comment', postId: 'post', body: 'Hello' });
    await owner.call('friendships.block', { userId: other.id });
    await requester.call('friendships.sendRequest', { userId: owner.id });
    state = await readState();
  });

  async function expectUnchangedState() {
    const expectedState = state;
    state = await readState();
    expect(state).toEqual(expectedState);
  }

  function sendAction(client, action, input) {
    const json = JSON.stringify(input).replace(/\{(\w+)\}/g, (match, role) => users[role].id);
    return client.call(action, JSON.parse(json));
  }

  it('has a case for every registered action', () => {
    expect(Object.keys(ACTION_CASES).sort()).toEqual(Object.keys(actions).sort());
  });

  for (const [action, { input, isPublic, wrongUser }] of Object.entries(ACTION_CASES)) {
    if (!isPublic) {
      it(`${action} refuses a signed-out caller and changes nothing`, async () => {
        await expectErrorCode(sendAction(backend.signedOutUser, action, input), 'unauthenticated');
        await expectUnchangedState();
      });
    }

    if (wrongUser) {
      const [role, errorCode] = wrongUser;
      it(`${action} refuses the wrong user with ${errorCode} and changes nothing`, async () => {
        await expectErrorCode(sendAction(users[role], action, input), errorCode);
        await expectUnchangedState();
      });
    }

    it(`${action} refuses invalid arguments and changes nothing`, async () => {
      const invalidInputs = Object.keys(input).map((field) => ({
        ...input,
        [field]: INVALID_VALUE,
      }));
      for (const invalidInput of [INVALID_VALUE, ...invalidInputs]) {
        await expectErrorCode(sendAction(users.owner, action, invalidInput), 'invalidArgument');
      }
      await expectUnchangedState();
    });
  }

  it('refuses an action that is not registered', async () => {
    await expectErrorCode(users.owner.call('constructor', {}), 'invalidArgument');
  });
});

// In production a token passes `onCall` until it expires. The emulator refuses it earlier, so
// these tests pass a decoded token straight to the dispatcher.
describe('a token that outlives its account', () => {
  const createAlbumAs = (user, ageSeconds) =>
    dispatchAction(backend.context, actions, {
      data: { action: 'albums.create', input: { albumId: user.id, title: 'Trip' } },
      auth: { token: { uid: user.id, auth_time: Math.floor(Date.now() / 1000) - ageSeconds } },
    });

  const ACCOUNT_CHANGES = {
    'is disabled': (userId) => backend.auth.updateUser(userId, { disabled: true }),
    'is deleted': (userId) => backend.auth.deleteUser(userId),
    'is being deleted': (userId) => backend.auth.setCustomUserClaims(userId, { isDeleting: true }),
    'has no profile': (userId) => backend.firestore.doc(`users/${userId}`).delete(),
  };
  for (const [description, changeAccount] of Object.entries(ACCOUNT_CHANGES)) {
    it(`is refused when the account ${description}`, async () => {
      const user = await createTestUser(backend);
      await createAlbumAs(user, 0);
      await changeAccount(user.id);
      await expectErrorCode(createAlbumAs(user, 0), 'accountUnavailable');
    });
  }

  it('is refused when its sign-in precedes a revocation', async () => {
    const user = await createTestUser(backend);
    await backend.auth.revokeRefreshTokens(user.id);
    await expectErrorCode(createAlbumAs(user, 600), 'accountUnavailable');
  });
});
