import { expect } from 'expect';
import { collection, doc, getDoc, getDocs, query, setDoc, where } from 'firebase/firestore';
import { describe, it } from 'mocha';
import { FAKE_APP_PASSWORD } from '../../dev/networks/hosts.js';
import { getOAuthStateNetwork } from '../../functions/shared/networks.js';
import { setUpBackendWithNetworks } from '../support/crossPostHarness.js';
import { createTestPost, createTestUser, createTestUsers } from '../support/factories.js';

const { backend, createAccount, createLinkedUser, linkNewAccount } = setUpBackendWithNetworks();

const readLink = (user, network) => backend.readDocument(`linkedNetworks/${user.id}_${network}`);

describe('linking with OAuth', () => {
  const LINK_EXPIRED = { errorCode: 'networkLinkExpired' };

  async function createApprovedRequest(server) {
    const user = await createTestUser(backend);
    const account = createAccount('mastodon');
    return { user, account, input: await account.authorizeUser(user, server) };
  }

  it('finds the server to which the domain of a handle redirects', async () => {
    const { user, account, input } = await createApprovedRequest('@maya@Alias.example');
    await user.call('networks.finishOAuthLink', input);
    expect(await readLink(user, 'mastodon')).toMatchObject({
      accountName: `@${account.username}@mastodon.example`,
    });
  });

  it('redirects with a state that names the network', async () => {
    const { input } = await createApprovedRequest();
    expect(getOAuthStateNetwork(input.state)).toBe('mastodon');
  });

  it('refuses a state that another user started', async () => {
    const { input } = await createApprovedRequest();
    const { user: otherUser } = await createApprovedRequest();
    await expect(otherUser.call('networks.finishOAuthLink', input)).rejects.toMatchObject(
      LINK_EXPIRED,
    );
  });

  it('refuses a code that was issued for the PKCE challenge of another request', async () => {
    const { code } = (await createApprovedRequest()).input;
    const { user, input } = await createApprovedRequest();
    await expect(user.call('networks.finishOAuthLink', { ...input, code })).rejects.toMatchObject(
      LINK_EXPIRED,
    );
  });

  it('refuses the second use of a state, even with a valid code', async () => {
    const { user, input } = await createApprovedRequest();
    await expect(
      user.call('networks.finishOAuthLink', { ...input, code: 'invalid' }),
    ).rejects.toThrow();
    await expect(user.call('networks.finishOAuthLink', input)).rejects.toMatchObject(LINK_EXPIRED);
  });

  it('refuses an expired state', async () => {
    const { user, input } = await createApprovedRequest();
    await backend.firestore
      .doc(`networkLinkRequests/${user.id}_mastodon`)
      .update({ expiresAt: new Date(0) });
    await expect(user.call('networks.finishOAuthLink', input)).rejects.toMatchObject(LINK_EXPIRED);
  });

  for (const [server, errorCode] of [
    ['unreachable.example', 'networkServerInvalid'],
    ['pds.example', 'networkServerInvalid'],
    ['not a server', 'invalidArgument'],
  ]) {
    it(`fails with ${errorCode} for the server "${server}"`, async () => {
      const user = await createTestUser(backend);
      const input = { network: 'mastodon', server };
      await expect(user.call('networks.startOAuthLink', input)).rejects.toMatchObject({
        errorCode,
      });
    });
  }
});

describe('linking with an app password', () => {
  for (const [description, fields, errorCode] of [
    [
      'an incorrect app password',
      { appPassword: 'aaaa-bbbb-cccc-dddd' },
      'networkCredentialsInvalid',
    ],
    ['an unknown handle', { handle: 'unknown.example' }, 'networkCredentialsInvalid'],
    ['a main password', { appPassword: 'correct horse battery' }, 'invalidArgument'],
  ]) {
    it(`fails with ${errorCode} for ${description}`, async () => {
      const user = await createTestUser(backend);
      const input = {
        network: 'bluesky',
        handle: 'maya',
        appPassword: FAKE_APP_PASSWORD,
        ...fields,
      };
      await expect(user.call('networks.linkWithAppPassword', input)).rejects.toMatchObject({
        errorCode,
      });
    });
  }
});

describe('tokens', () => {
  it('writes no token or app password to a response, document, task or log', async () => {
    const user = await createTestUser(backend);
    const responses = [];
    const secrets = [FAKE_APP_PASSWORD];
    for (const network of ['mastodon', 'pixelfed', 'bluesky']) {
      const account = createAccount(network);
      responses.push(await account.linkToUser(user));
      const [{ accessToken, refreshToken }] = await account.getTokens();
      secrets.push(accessToken, refreshToken);
    }
    const documents = await backend.readAllDocuments();
    await user.call('networks.unlink', { network: 'bluesky' });

    const { pendingTasks } = backend.context.taskQueue;
    const output = JSON.stringify([responses, documents, pendingTasks, backend.logs]);
    expect(secrets.filter((secret) => output.includes(secret))).toEqual([]);
  });

  for (const [network, expectedToken] of [
    ['mastodon', { isAccessValid: false }],
    ['pixelfed', { isAccessValid: false, isRefreshValid: false }],
    ['bluesky', { isRefreshValid: false }],
  ]) {
    it(`revokes the token on ${network} when it is unlinked`, async () => {
      const { user, account } = await createLinkedUser(network);
      await user.call('networks.unlink', { network });
      await backend.runTasks();
      expect((await account.getTokens())[0]).toMatchObject(expectedToken);
    });
  }

  it('deletes the link and its token while the network is unavailable', async () => {
    const { user, account } = await createLinkedUser('mastodon');
    const { tokenRef } = await readLink(user, 'mastodon');
    await account.setFault('outage');
    await user.call('networks.unlink', { network: 'mastodon' });
    await account.clearFault();

    expect(await readLink(user, 'mastodon')).toBeNull();
    expect(await backend.readDocument(`networkTokens/${tokenRef}`)).toBeNull();
  });

  it('revokes the token when the Dapple account is deleted', async () => {
    const { user, account } = await createLinkedUser('mastodon');
    await user.call('accounts.delete', {});
    await backend.runTasks();
    expect(await account.getTokens()).toMatchObject([{ isAccessValid: false }]);
  });

  it('revokes the previous token when another account replaces the link', async () => {
    const { user, account } = await createLinkedUser('mastodon');
    await linkNewAccount(user, 'mastodon');
    await backend.runTasks();
    expect(await account.getTokens()).toMatchObject([{ isAccessValid: false }]);
  });

  it('keeps the token that Mastodon issues again for the same account', async () => {
    const { user, account } = await createLinkedUser('mastodon');
    await account.linkToUser(user);
    await backend.runTasks();
    expect(await account.getTokens()).toMatchObject([{ isAccessValid: true }]);
  });
});

describe('security rules', () => {
  const DENIED = { code: 'permission-denied' };

  async function createDocuments() {
    const [owner, otherUser] = await createTestUsers(backend, 2);
    const account = await linkNewAccount(owner, 'mastodon');
    await account.authorizeUser(owner);
    const postId = await createTestPost(owner, { visibility: 'public', networks: ['mastodon'] });
    const ownerPaths = [`linkedNetworks/${owner.id}_mastodon`, `crossPosts/${postId}_mastodon`];
    const serverPaths = [
      `networkTokens/${(await readLink(owner, 'mastodon')).tokenRef}`,
      `networkLinkRequests/${owner.id}_mastodon`,
      'networkApps/mastodon_mastodon.example',
    ];
    return { owner, otherUser, ownerPaths, serverPaths };
  }

  it('lets the owner list their links and cross-posts', async () => {
    const { owner } = await createDocuments();
    for (const [name, field] of [
      ['linkedNetworks', 'userId'],
      ['crossPosts', 'ownerId'],
    ]) {
      const ownDocuments = query(collection(owner.firestore, name), where(field, '==', owner.id));
      expect((await getDocs(ownDocuments)).size).toBe(1);
    }
  });

  it('denies another user the link and the cross-post of a public photo', async () => {
    const { otherUser, ownerPaths } = await createDocuments();
    for (const path of ownerPaths) {
      await expect(getDoc(doc(otherUser.firestore, path))).rejects.toMatchObject(DENIED);
    }
  });

  it('denies the owner the token, the link request and the app registration', async () => {
    const { owner, serverPaths } = await createDocuments();
    for (const path of serverPaths) {
      await expect(getDoc(doc(owner.firestore, path))).rejects.toMatchObject(DENIED);
    }
  });

  it('denies the owner every write', async () => {
    const { owner, ownerPaths, serverPaths } = await createDocuments();
    for (const path of [...ownerPaths, ...serverPaths]) {
      const write = setDoc(doc(owner.firestore, path), { status: 'sent' }, { merge: true });
      await expect(write).rejects.toMatchObject(DENIED);
    }
  });
});
