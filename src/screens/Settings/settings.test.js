import { fireEvent, screen } from '@testing-library/react-native';
import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { setAccount } from '../../store/sessionSlice.js';
import { SignInScreen } from '../SignIn/SignInScreen.js';
import { DeleteAccountScreen } from './DeleteAccountScreen.js';
import { PrivacyRows } from './PrivacyRows.js';

function renderSignedIn(routes, api) {
  const dependencies = createTestDependencies({ api });
  dependencies.store.dispatch(setAccount({ userId: 'maya', email: 'maya@example.com' }));
  renderScreen(routes, { dependencies });
}

it('rolls a privacy setting back, with a message, when saving fails', async () => {
  const users = {
    subscribeToSettings: (id, onChange) =>
      onChange({
        id,
        profileVisibility: 'me',
        friendListVisibility: 'me',
        autoAcceptFriends: false,
      }),
    updateSettings: () => Promise.reject(new CodedError(ErrorCode.NETWORK, 'offline')),
  };
  renderSignedIn({ Settings: () => <PrivacyRows userId="maya" /> }, { users });

  fireEvent.press(screen.getByRole('switch'));

  expect(screen.getByRole('switch')).toBeChecked();
  await screen.findByText(/^Can’t reach the server/);
  expect(screen.getByRole('switch')).not.toBeChecked();
});

it('opens Sign-in for the same account when deletion needs a recent sign-in', async () => {
  const error = new CodedError(ErrorCode.RECENT_SIGN_IN_REQUIRED, 'sign-in is too old');
  const auth = { deleteAccount: () => Promise.reject(error) };
  renderSignedIn({ DeleteAccount: DeleteAccountScreen, SignIn: SignInScreen }, { auth });

  fireEvent.press(screen.getByLabelText('Delete my account'));
  fireEvent.press(await screen.findByLabelText('Delete forever'));

  await screen.findByText('Confirm it’s you');
  expect(screen.getByLabelText('E-mail')).toHaveDisplayValue('maya@example.com');
});
