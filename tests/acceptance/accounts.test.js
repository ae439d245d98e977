import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { chooseMenuAction } from '../support/actionMenu.js';
import { backend } from '../support/emulatorBackend.js';
import {
  createJpeg,
  createTestFriends,
  createTestPost,
  createTestUser,
  createTestUsers,
  signInWithPassword,
} from '../support/factories.js';
import { findMailedLinkPath } from '../support/mailedLinks.js';
import { renderApp } from '../support/renderApp.js';

async function pressByRole(name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await act(async () => {
    fireEvent.press(controls[0]);
  });
}

async function fillField(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

async function openMailedLink(services, email) {
  await screen.findByText('Check your inbox');
  const linkPath = await findMailedLinkPath(email);
  await act(async () => services.system.emitUrl(`dapple://${linkPath}`));
}

async function finishProfile(displayName) {
  await fillField('Your name', displayName);
  await pressByRole(/accept the terms/, 'checkbox');
  await pressByRole('Start sharing');
}

it('check 7: with Send only, posts reach the friend’s feed and the friend’s posts do not return', async () => {
  const [sender, friend] = await createTestFriends(backend);
  await createTestPost(friend, { caption: 'Earlier post by the friend' });
  await renderApp({ user: sender });
  await screen.findByText('Earlier post by the friend');

  await pressByRole('Friends', 'tab');
  await pressByRole('Send only', 'radio');
  await pressByRole('Feed', 'tab');
  await waitFor(() => expect(screen.queryByText('Earlier post by the friend')).toBeNull());
  await createTestPost(friend, { caption: 'New post by the friend' });
  await createTestPost(sender, { caption: 'New post by the sender' });

  await screen.findByText('New post by the sender');
  expect(screen.queryByText('New post by the friend')).toBeNull();
  await renderApp({ user: friend });
  expect(await screen.findByText('New post by the sender')).toBeOnTheScreen();
});

it('check 11: without auto-accept, a request stays pending until it is accepted', async () => {
  const [requester, addressee] = await createTestUsers(backend, 2);
  const result = await requester.call('friendships.sendRequest', { userId: addressee.id });
  await renderApp({ user: addressee });
  await pressByRole('Friends', 'tab');
  await screen.findByText('Requests');

  expect(result).toEqual({ status: 'pending' });
  expect(screen.queryByText('1 friend')).toBeNull();
  await pressByRole('Accept');
  expect(await screen.findByText('1 friend')).toBeOnTheScreen();
});

it('ends a sign-in link for a new address with a complete profile', async () => {
  const email = `${randomUUID()}@example.com`;
  const services = await renderApp();

  await pressByRole('Sign in');
  await fillField('E-mail', `${email.toUpperCase()} `);
  await pressByRole('E-mail me a sign-in link');
  await openMailedLink(services, email);
  await finishProfile('Noor Haddad');

  await pressByRole('Your profile');
  expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
});

it('resumes an interrupted registration at launch', async () => {
  const credentials = { email: `${randomUUID()}@example.com`, password: 'a long password' };
  await backend.auth.createUser(credentials);
  await renderApp({ user: credentials });

  await finishProfile('Noor Haddad');

  await pressByRole('Your profile');
  expect(await screen.findByText('Noor Haddad')).toBeOnTheScreen();
});

it('resets a forgotten password', async () => {
  const { email } = await createTestUser(backend);
  const services = await renderApp();

  await pressByRole('Sign in');
  await fillField('E-mail', email);
  await pressByRole('Forgot it?');
  await pressByRole('Send reset link');
  await openMailedLink(services, email);
  await fillField('New password', 'another long password');
  await pressByRole('Save password');

  await screen.findByLabelText('Your profile');
  expect(await signInWithPassword({ email, password: 'another long password' })).not.toBeNull();
});

it('returns to Share, with its caption, after signing in from there', async () => {
  const { email, password } = await createTestUser(backend);
  const { photoLibrary } = await renderApp();
  photoLibrary.setNextPhotos([{ bytes: await createJpeg() }]);
  for (const label of ['New photo', 'Library', 'Share']) await pressByRole(label);
  await fillField('Caption', 'Typed before signing in');

  await pressByRole('Sign in to post');
  await fillField('E-mail', `${email.toUpperCase()} `);
  await fillField('Password', password);
  await pressByRole('Sign in');
  await pressByRole('Post');

  expect(await screen.findByLabelText('Photo: Typed before signing in')).toBeOnTheScreen();
});

it('hides a reported person until they are unblocked', async () => {
  const [reporter, requester] = await createTestUsers(backend, 2);
  await requester.call('friendships.sendRequest', { userId: reporter.id });
  await renderApp({ user: reporter });
  await pressByRole('Friends', 'tab');
  await pressByRole(/^Test User/);

  await pressByRole('More options');
  await chooseMenuAction('Report');
  await chooseMenuAction('Spam or a scam');
  await screen.findByText('Profile unavailable');
  await pressByRole('Blocked people');
  await pressByRole('Unblock');
  fireEvent.press(within(await screen.findByTestId('confirm dialog')).getByLabelText('Unblock'));
  await pressByRole('Go back');

  expect(await screen.findByLabelText('Add friend')).toBeOnTheScreen();
});
