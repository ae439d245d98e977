import { fireEvent, screen } from '@testing-library/react-native';
import { backend } from '../support/emulatorBackend.js';
import { createJpeg, createTestUser } from '../support/factories.js';
import { createNetworkAccount } from '../support/networkAccounts.js';
import { pressControl } from '../support/pressControl.js';
import { renderApp } from '../support/renderApp.js';

const CAPTION = 'Rain on Market Street';

it('check 6: with one of two tokens revoked, one cross-post is sent and one fails with Retry', async () => {
  const user = await createTestUser(backend);
  const mastodonAccount = createNetworkAccount('mastodon');
  const blueskyAccount = createNetworkAccount('bluesky');
  await mastodonAccount.linkToUser(user);
  await blueskyAccount.linkToUser(user);
  await blueskyAccount.revokeTokens();

  const { photoLibrary } = await renderApp({ user });
  photoLibrary.setNextPhotos([{ bytes: await createJpeg() }]);
  for (const label of ['New photo', 'Library', 'Share']) await pressControl(label);
  fireEvent.changeText(await screen.findByLabelText('Caption'), CAPTION);
  for (const label of ['Mastodon', 'Bluesky', 'Post', `Photo: ${CAPTION}`])
    await pressControl(label);

  expect(await screen.findByText('Sent to Mastodon')).toBeOnTheScreen();
  expect(await screen.findByText('Bluesky signed you out')).toBeOnTheScreen();
  expect(screen.getByLabelText('Retry Bluesky')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Link again, Bluesky')).toBeOnTheScreen();
  expect(await mastodonAccount.getPosts()).toMatchObject([{ text: CAPTION }]);
  expect(await blueskyAccount.getPosts()).toHaveLength(0);
});
