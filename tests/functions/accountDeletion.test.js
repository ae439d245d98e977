import { mock } from 'node:test';
import { expect } from 'expect';
import { before, describe, it } from 'mocha';
import { createEarlierLogin } from '../support/authTokens.js';
import { setUpBackendWithNetworks } from '../support/crossPostHarness.js';
import {
  createJpeg,
  createTestAlbum,
  createTestUser,
  signInWithPassword,
} from '../support/factories.js';
import { findStoredReferences } from '../support/observations.js';
import { createPopulatedAccount } from '../support/populatedAccount.js';

const harness = setUpBackendWithNetworks();
const { backend } = harness;

describe('a deleted account', () => {
  let account;
  let referencesBeforeDeletion;

  before(async () => {
    account = await createPopulatedAccount(harness);
    referencesBeforeDeletion = await findStoredReferences(backend, ...account.identifiers);
    await account.user.call('accounts.delete');
  });

  it('had data in every collection and blob prefix that holds user data', () => {
    const roots = new Set(referencesBeforeDeletion.map((reference) => reference.split('/')[0]));
    expect([...roots].sort()).toEqual(
      'accessGrants albums avatarUploads avatars comments crossPosts friendships likes linkedNetworks magicLinkCodes mails networkLinkRequests networkTokens postLocations posts rateLimits reports uploads userSummaries users'.split(
        ' ',
      ),
    );
  });

  it('leaves nothing in Firestore or the blob store', async () => {
    expect(await findStoredReferences(backend, ...account.identifiers)).toEqual([]);
  });

  it('has no login', async () => {
    await expect(backend.auth.getUser(account.user.id)).rejects.toMatchObject({
      code: 'auth/user-not-found',
    });
  });

  it("leaves another user's contribution with its owner, as a private post", async () => {
    expect(await backend.readDocument(`posts/${account.friendPostId}`)).toMatchObject({
      ownerId: account.friend.id,
      albumId: null,
      visibility: 'private',
    });
  });

  it("is subtracted once from the counters of another user's post and album", async () => {
    await backend.runTasks();
    expect(await backend.readDocument(`posts/${account.friendPostId}`)).toMatchObject({
      likeCount: 1,
      commentCount: 1,
    });
    expect(await backend.readDocument(`albums/${account.friendAlbumId}`)).toMatchObject({
      memberCount: 1,
      photoCount: 0,
    });
  });

  it('leaves its reports open without a reporter', async () => {
    const { docs } = await backend.firestore
      .collection('reports')
      .where('targetId', '==', account.reportedUser.id)
      .get();
    expect(docs.map((report) => report.data())).toMatchObject([
      { reporterId: null, status: 'open' },
    ]);
  });
});

describe('a deletion that the blob store interrupts', () => {
  let account;

  before(async () => {
    account = await createPopulatedAccount(harness);
    mock.method(backend.blobStore, 'remove', () =>
      Promise.reject(new Error('blob store is unavailable')),
    );
    await expect(account.user.call('accounts.delete')).rejects.toMatchObject({
      errorCode: 'internal',
    });
    mock.restoreAll();
  });

  it('keeps the login', async () => {
    expect(await signInWithPassword(account.user)).not.toBeNull();
  });

  it('refuses further actions', async () => {
    await expect(createTestAlbum(account.user)).rejects.toMatchObject({
      errorCode: 'accountUnavailable',
    });
  });

  it('refuses further uploads', async () => {
    const response = await account.user.upload(`posts/${account.user.id}/late`, await createJpeg());
    expect(await response.json()).toMatchObject({ errorCode: 'accountUnavailable' });
  });

  it('is completed by the task queue', async () => {
    await backend.runTasks();
    expect(await findStoredReferences(backend, ...account.identifiers)).toEqual([]);
    expect(await signInWithPassword(account.user)).toBeNull();
  });
});

describe('accounts.delete', () => {
  it('refuses a sign-in that is over 5 minutes old', async () => {
    const earlierLogin = await createEarlierLogin(backend, await createTestUser(backend), 301);
    await expect(earlierLogin.call('accounts.delete')).rejects.toMatchObject({
      errorCode: 'recentSignInRequired',
    });
  });

  it('can be repeated after a failure', async () => {
    const user = await createTestUser(backend);
    mock.method(
      backend.auth,
      'deleteUsers',
      () => Promise.reject(new Error('Auth is unavailable')),
      {
        times: 1,
      },
    );
    await expect(user.call('accounts.delete')).rejects.toMatchObject({ errorCode: 'internal' });

    await user.call('accounts.delete');

    expect(await signInWithPassword(user)).toBeNull();
  });
});
