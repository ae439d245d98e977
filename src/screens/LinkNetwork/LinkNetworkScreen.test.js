import { act, fireEvent, screen } from '@testing-library/react-native';
import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { pressControlAndFlush } from '../../../tests/support/pressControlAndFlush.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { NetworkToggles } from '../../components/networks/NetworkToggles.js';
import { LinkNetworkScreen } from './LinkNetworkScreen.js';
import { resumeOAuthLink } from './linkWithOAuth.js';

const ROUTES = {
  Share: () => <NetworkToggles value={[]} onChange={() => {}} />,
  LinkNetwork: LinkNetworkScreen,
};

function renderToggles({ links = [], isOffline = false, userId = 'maya', ...services } = {}) {
  const networks = {
    subscribeToLinks: (id, onChange, onError) =>
      isOffline ? onError(new CodedError(ErrorCode.NETWORK, 'offline')) : onChange(links),
    startOAuthLink: async () => ({ authorizationUrl: 'https://mastodon.example/oauth/authorize' }),
    finishOAuthLink: jest.fn(),
    linkWithAppPassword: jest.fn(),
  };
  const dependencies = createTestDependencies({ userId, api: { networks }, ...services });
  return renderScreen(ROUTES, { dependencies });
}

it.each([
  ['closes the browser', null],
  ['denies access', 'dapple://network-link?error=access_denied&state=abc'],
])('keeps the form, without an error, when the user %s', async (_, redirectUrl) => {
  const { api, services } = renderToggles();
  services.system.openAuthSession.mockResolvedValue(redirectUrl);
  await pressControlAndFlush('Link account, Mastodon');
  fireEvent.changeText(screen.getByLabelText('Your server'), 'mastodon.example');

  await pressControlAndFlush('Continue to Mastodon');

  expect(services.system.openAuthSession).toHaveBeenCalled();
  expect(api.networks.finishOAuthLink).not.toHaveBeenCalled();
  expect(screen.getByLabelText('Continue to Mastodon')).toBeEnabled();
  expect(screen.queryByRole('alert')).toBeNull();
});

describe('when a link launches the app', () => {
  const REDIRECT_URL = 'dapple://network-link?code=123&state=pixelfed.abc';

  it("links the account that the browser's redirect approves", async () => {
    const { api } = renderToggles();
    api.networks.finishOAuthLink.mockResolvedValue({ accountName: '@maya@pixelfed.example' });

    await resumeOAuthLink(api, REDIRECT_URL);

    expect(api.networks.finishOAuthLink.mock.calls).toEqual([
      [{ network: 'pixelfed', code: '123', state: 'pixelfed.abc' }],
    ]);
    expect(await screen.findByText('Linked @maya@pixelfed.example')).toBeOnTheScreen();
  });

  it('shows the error when the server refuses the redirect', async () => {
    const { api } = renderToggles();
    api.networks.finishOAuthLink.mockRejectedValue(
      new CodedError(ErrorCode.NETWORK_LINK_EXPIRED, 'state is expired'),
    );

    await resumeOAuthLink(api, REDIRECT_URL);

    expect(await screen.findByTestId('toast')).toHaveTextContent(/approval has expired/);
  });

  it('links nothing for a photo link', async () => {
    const { api } = renderToggles();

    await resumeOAuthLink(api, 'dapple://photos/post-1?code=123&state=pixelfed.abc');

    expect(api.networks.finishOAuthLink).not.toHaveBeenCalled();
  });
});

it('does not send a main password', async () => {
  const { api } = renderToggles();
  await pressControlAndFlush('Link account, Bluesky');
  fireEvent.changeText(screen.getByLabelText('Handle'), 'maya');
  fireEvent.changeText(screen.getByLabelText('App password'), 'correct horse battery');

  await pressControlAndFlush('Link account');

  expect(screen.getByRole('alert')).toHaveTextContent(/not your main password/);
  expect(api.networks.linkWithAppPassword).not.toHaveBeenCalled();
});

it('fills in the account of a revoked link', async () => {
  const accountName = '@maya@mastodon.example';
  renderToggles({ links: [{ network: 'mastodon', accountName, isRevoked: true }] });

  await pressControlAndFlush('Link again, Mastodon');

  expect(screen.getByLabelText('Your server')).toHaveDisplayValue(accountName);
});

describe('offline after a restart', () => {
  async function restartOffline(userId) {
    const { services } = renderToggles({ links: [{ network: 'bluesky', isRevoked: false }] });
    await screen.findByLabelText('Bluesky');
    await screen.unmountAsync();
    renderToggles({ userId, isOffline: true, keyValueStore: services.keyValueStore });
    // Lets the stored links load.
    await act(async () => {});
  }

  it('offers the networks that were linked', async () => {
    await restartOffline('maya');
    expect(screen.getByRole('switch', { name: 'Bluesky' })).toBeOnTheScreen();
  });

  it('does not offer them to another user', async () => {
    await restartOffline('ken');
    expect(screen.getByText('Your networks didn’t load')).toBeOnTheScreen();
  });
});
