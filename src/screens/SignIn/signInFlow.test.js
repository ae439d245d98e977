import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { UserAvatar } from '../../components/UserAvatar.js';
import { useProfileGate } from '../../hooks/useProfileGate.js';
import { setAccount } from '../../store/sessionSlice.js';
import { FinishProfileScreen } from './FinishProfileScreen.js';
import { RegisterScreen } from './RegisterScreen.js';
import { SignInLinkScreen } from './SignInLinkScreen.js';
import { SignInScreen } from './SignInScreen.js';

const EmptyScreen = () => null;
const ROUTES = {
  Tabs: EmptyScreen,
  Share: EmptyScreen,
  LibraryPicker: EmptyScreen,
  SignIn: SignInScreen,
  SignInLink: SignInLinkScreen,
  Register: RegisterScreen,
  FinishProfile: FinishProfileScreen,
};

const createFailure = (errorCode) => () =>
  Promise.reject(new CodedError(errorCode, 'test failure'));
const pressByRole = (name, role = 'button') =>
  act(async () => {
    fireEvent.press(screen.getByRole(role, { name }));
  });

function fillFields(valuesByLabel) {
  for (const [label, text] of Object.entries(valuesByLabel))
    fireEvent.changeText(screen.getByLabelText(label), text);
}

/** Opens each of `routes`, which maps a route name to its parameters, in order. */
async function openRoutes(routes, { auth, users, userId } = {}) {
  const api = {
    auth: {
      signIn: async () => 'maya',
      register: jest.fn(),
      requestVerification: async () => {},
      ...auth,
    },
    users: { getSummary: async () => ({ id: 'maya' }), createProfile: async () => {}, ...users },
  };
  const { navigation, store } = renderScreen(ROUTES, {
    dependencies: createTestDependencies({ api, userId }),
  });
  for (const [name, params] of Object.entries(routes))
    await act(async () => navigation.navigate(name, params));
  return { api, navigation, store };
}

function submitSignIn() {
  fillFields({ 'E-mail': 'maya@example.com', Password: 'a long password' });
  return pressByRole('Sign in');
}

async function submitRegistration({ password = 'a long password', shouldAcceptTerms = true } = {}) {
  fillFields({ 'Your name': 'Maya Lind', 'E-mail': 'maya@example.com', Password: password });
  if (shouldAcceptTerms) await pressByRole(/accept the terms/, 'checkbox');
  await pressByRole('Create account');
}

describe('signing in', () => {
  it('opens the Feed', async () => {
    const { navigation } = await openRoutes({ Share: {}, SignIn: {} });
    await submitSignIn();
    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Tabs',
        params: { screen: 'Feed' },
      }),
    );
  });

  it('leaves editing available when the server is unreachable', async () => {
    const { navigation } = await openRoutes(
      { SignIn: {} },
      { auth: { signIn: createFailure(ErrorCode.NETWORK) } },
    );
    await submitSignIn();
    await screen.findByText(/^Can’t reach the server/);

    await pressByRole('Edit without an account');

    expect(navigation.getCurrentRoute().name).toBe('LibraryPicker');
  });

  it('announces a wrong password to a screen reader', async () => {
    const auth = { signIn: createFailure(ErrorCode.INVALID_CREDENTIALS) };
    await openRoutes({ SignIn: {} }, { auth });

    await submitSignIn();

    await waitFor(() =>
      expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
        'Wrong e-mail or password.',
      ),
    );
  });

  it('does not interrupt editing that began while the request was pending', async () => {
    let resolveSignIn;
    const signIn = () => new Promise((resolve) => (resolveSignIn = resolve));
    const { navigation } = await openRoutes({ SignIn: {} }, { auth: { signIn } });
    await submitSignIn();
    await pressByRole('Edit without an account');

    await act(async () => resolveSignIn('maya'));

    expect(navigation.getCurrentRoute().name).toBe('LibraryPicker');
  });

  it('opens FinishProfile when the login has no profile', async () => {
    await openRoutes({ SignIn: {} }, { users: { getSummary: async () => null } });
    await submitSignIn();
    expect(await screen.findByText('Finish your profile')).toBeOnTheScreen();
  });
});

describe('registering', () => {
  it('returns to the screen that opened Sign-in, with its parameters', async () => {
    const { navigation } = await openRoutes({
      Share: { draftId: 'draft' },
      SignIn: { shouldReturn: true },
      Register: {},
    });
    await submitRegistration();
    await waitFor(() =>
      expect(navigation.getCurrentRoute()).toMatchObject({
        name: 'Share',
        params: { draftId: 'draft' },
      }),
    );
  });

  it.each([
    ['the terms are not accepted', { shouldAcceptTerms: false }, 'Accept the terms to continue.'],
    ['the password has 7 characters', { password: '1234567' }, 'Use at least 8 characters.'],
  ])('creates no login when %s', async (description, values, expectedMessage) => {
    const { api } = await openRoutes({ Register: {} });
    await submitRegistration(values);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(api.auth.register).not.toHaveBeenCalled();
  });

  it('keeps the name for another attempt when creating the profile fails', async () => {
    await openRoutes(
      { Register: {} },
      { users: { createProfile: createFailure(ErrorCode.NETWORK) } },
    );
    await submitRegistration();

    await screen.findByText('Finish your profile');
    expect(screen.getByLabelText('Your name')).toHaveDisplayValue('Maya Lind');
  });
});

describe('opening a sign-in link', () => {
  it('shows that the link has expired', async () => {
    const auth = { redeemSignInLink: createFailure(ErrorCode.SIGN_IN_LINK_EXPIRED) };
    await openRoutes({ SignInLink: { code: 'abc' } }, { auth });
    expect(await screen.findByText(/link has expired/)).toBeOnTheScreen();
  });

  it('does not switch the account of a signed-in user without a confirmation', async () => {
    const auth = { redeemSignInLink: jest.fn() };
    await openRoutes({ SignInLink: { code: 'abc' } }, { auth, userId: 'maya' });

    expect(screen.getByText('Use this sign-in link?')).toBeOnTheScreen();
    expect(auth.redeemSignInLink).not.toHaveBeenCalled();
  });

  it('signs in when the login restored at launch was revoked', async () => {
    const auth = { redeemSignInLink: async () => ({ userId: 'maya', email: 'maya@example.com' }) };
    const { store } = await openRoutes({ SignInLink: { code: 'abc' } }, { auth, userId: 'maya' });

    await act(async () => store.dispatch(setAccount(null)));

    expect(await screen.findByText('Signed in as maya@example.com')).toBeOnTheScreen();
  });
});

it('shows a new profile that the listener still reports as absent', async () => {
  function GatedScreen() {
    useProfileGate();
    return <UserAvatar userId="maya" />;
  }
  const users = {
    subscribeToSummary: (userId, onChange) => onChange(null),
    getSummary: async () => null,
    getProfile: async (id) => ({ id, displayName: 'Maya Lind', avatarUrl: null }),
  };
  const dependencies = createTestDependencies({ api: { users }, userId: 'maya' });

  renderScreen({ Tabs: GatedScreen }, { dependencies });

  expect(await screen.findByText('ML', { includeHiddenElements: true })).toBeOnTheScreen();
});
