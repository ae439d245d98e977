import { randomUUID } from 'node:crypto';
import { expect } from 'expect';
import { after, describe, it } from 'mocha';
import { startInbox } from '../../dev/inbox/inbox.js';
import { createSmtpMailer } from '../../functions/src/mail/smtpMailer.js';
import { createEarlierLogin, signInWithCustomToken } from '../support/authTokens.js';
import { createTestUser, signInWithPassword } from '../support/factories.js';
import { setUpBackend } from '../support/functionsHarness.js';

const inbox = await startInbox({ host: '127.0.0.1', smtpPort: 0, httpPort: 0 });
const backend = setUpBackend({
  mailer: createSmtpMailer({ url: inbox.smtpUrl, from: 'hello@example.com' }),
});
after(() => inbox.stop());

const createAddress = () => `${randomUUID()}@example.com`;
const getLastMessage = (email) => inbox.getMessages().findLast(({ to }) => to.includes(email));
const getLastCode = (email) => getLastMessage(email).text.match(/code=(\w+)/)[1];
const requestLink = (email, options) =>
  backend.signedOutUser.call('accounts.requestSignInLink', { email, ...options });
const redeemCode = (code) => backend.signedOutUser.call('accounts.redeemSignInLink', { code });

async function requestCode(email, options) {
  await requestLink(email, options);
  return getLastCode(email);
}

async function advanceLinkAge(email, minuteCount) {
  const { docs } = await backend.firestore
    .collection('magicLinkCodes')
    .where('email', '==', email)
    .get();
  await docs[0].ref.update({
    expiresAt: new Date(docs[0].get('expiresAt').toMillis() - minuteCount * 60_000),
  });
}

describe('sign-in link', () => {
  it('signs in to the account of an address typed with capitals and spaces', async () => {
    const user = await createTestUser(backend, { profileVisibility: 'me' });
    await requestLink(` ${user.email.toUpperCase()} `);

    const { customToken } = await redeemCode(getLastCode(user.email));
    const client = await signInWithCustomToken(backend, customToken);

    expect(await client.call('accounts.getProfile', { userId: user.id })).toMatchObject({
      id: user.id,
    });
  });

  it('creates a verified login for a new address', async () => {
    const email = createAddress();
    await redeemCode(await requestCode(email));
    expect(await backend.auth.getUserByEmail(email)).toMatchObject({ emailVerified: true });
  });

  it('gives the same response whether or not the address has an account', async () => {
    const user = await createTestUser(backend);
    expect(await requestLink(user.email)).toEqual(await requestLink(createAddress()));
  });

  it('does not store the code', async () => {
    const code = await requestCode(createAddress());
    expect(JSON.stringify(await backend.readAllDocuments())).not.toContain(code);
  });

  it('has a landing page that passes the code to the app', async () => {
    const response = await backend.signedOutUser.sendRequest('/web/sign-in?code=abc123');
    expect(await response.text()).toMatch(/href=.dapple:\/\/sign-in\?code(=|&#x3D;)abc123/);
  });

  it('responds with status 400 to a link without a code', async () => {
    expect((await backend.signedOutUser.sendRequest('/web/sign-in')).status).toBe(400);
  });

  it('still works, once, after a mail scanner fetches it twice', async () => {
    const code = await requestCode(createAddress());
    await backend.signedOutUser.sendRequest(`/web/sign-in?code=${code}`);
    await backend.signedOutUser.sendRequest(`/web/sign-in?code=${code}`);

    expect(await redeemCode(code)).toHaveProperty('customToken');
    await expect(redeemCode(code)).rejects.toMatchObject({ errorCode: 'signInLinkInvalid' });
  });

  it('succeeds for exactly one of 10 concurrent redemptions', async () => {
    const code = await requestCode(createAddress());
    const results = await Promise.allSettled(Array.from({ length: 10 }, () => redeemCode(code)));

    const outcomes = results.map(({ status, reason }) => reason?.errorCode ?? status).sort();
    expect(outcomes).toEqual(['fulfilled', ...Array(9).fill('signInLinkInvalid')]);
  });

  it('works after 14 minutes', async () => {
    const email = createAddress();
    const code = await requestCode(email);
    await advanceLinkAge(email, 14);
    expect(await redeemCode(code)).toHaveProperty('customToken');
  });

  it('expires after 15 minutes', async () => {
    const email = createAddress();
    const code = await requestCode(email);
    await advanceLinkAge(email, 15);
    await expect(redeemCode(code)).rejects.toMatchObject({ errorCode: 'signInLinkExpired' });
  });

  it('refuses the sixth request for an address in an hour', async () => {
    const email = createAddress();
    await Promise.all(Array.from({ length: 5 }, () => requestLink(email)));
    await expect(requestLink(email.toUpperCase())).rejects.toMatchObject({
      errorCode: 'signInLinkRateLimit',
    });
  });

  it('refuses a list of addresses', async () => {
    await expect(requestLink('first@example.com, second@example.com')).rejects.toMatchObject({
      errorCode: 'invalidArgument',
    });
  });

  it('does not sign in to a disabled account', async () => {
    const user = await createTestUser(backend);
    await backend.auth.updateUser(user.id, { disabled: true });
    await expect(redeemCode(await requestCode(user.email))).rejects.toMatchObject({
      errorCode: 'accountDisabled',
    });
  });

  it('keeps the password of a verified account', async () => {
    const user = await createTestUser(backend);
    const result = await redeemCode(await requestCode(user.email));

    expect(result).toMatchObject({ isPasswordRevoked: false, isPasswordReset: false });
    expect(await signInWithPassword(user)).not.toBeNull();
  });

  it('revokes the password of an unverified account', async () => {
    const registrant = await createTestUser(backend, { emailVerified: false });
    const result = await redeemCode(await requestCode(registrant.email));

    expect(result.isPasswordRevoked).toBe(true);
    expect(await signInWithPassword(registrant)).toBeNull();
  });

  it('revokes the other logins of an unverified account', async () => {
    const registrant = await createTestUser(backend, { emailVerified: false });
    const earlierLogin = await createEarlierLogin(backend, registrant, 60);
    const renameProfile = (client) =>
      client.call('accounts.updateProfile', { displayName: 'Renamed' });
    await renameProfile(earlierLogin);

    const { customToken } = await redeemCode(await requestCode(registrant.email));

    await renameProfile(await signInWithCustomToken(backend, customToken));
    await expect(renameProfile(earlierLogin)).rejects.toMatchObject({
      errorCode: 'unauthenticated',
    });
  });

  it('returns isPasswordReset when it was requested as a password reset', async () => {
    const user = await createTestUser(backend);
    const code = await requestCode(user.email, { isPasswordReset: true });
    expect(await redeemCode(code)).toMatchObject({ isPasswordReset: true });
  });
});

describe('verification link', () => {
  async function createUserWithCode() {
    const user = await createTestUser(backend, { emailVerified: false });
    await user.call('accounts.requestVerification');
    return { user, code: getLastCode(user.email) };
  }

  it('verifies the address of the account that requested it', async () => {
    const { user, code } = await createUserWithCode();
    await user.call('accounts.verifyEmail', { code });
    expect(await backend.auth.getUser(user.id)).toMatchObject({ emailVerified: true });
  });

  it('does not verify another account', async () => {
    const { code } = await createUserWithCode();
    const otherUser = await createTestUser(backend, { emailVerified: false });
    await expect(otherUser.call('accounts.verifyEmail', { code })).rejects.toMatchObject({
      errorCode: 'notOwner',
    });
  });

  it('cannot be redeemed as a sign-in link', async () => {
    const { code } = await createUserWithCode();
    await expect(redeemCode(code)).rejects.toMatchObject({ errorCode: 'signInLinkInvalid' });
  });
});
