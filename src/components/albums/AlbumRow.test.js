import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { AlbumRow } from './AlbumRow.js';

async function openNewAlbumFormOffline() {
  const onChange = jest.fn();
  const getSharedAlbums = () =>
    Promise.reject(new CodedError(ErrorCode.NETWORK, 'the device is offline'));
  const dependencies = createTestDependencies({
    userId: 'maya',
    api: { albums: { getSharedAlbums } },
  });
  const ShareScreen = () => (
    <AlbumRow value={{ albumId: null, newAlbum: null }} onChange={onChange} />
  );
  renderScreen({ Share: ShareScreen }, { dependencies });
  fireEvent.press(await screen.findByLabelText('Album, None'));
  fireEvent.press(await screen.findByLabelText('New album'));
  return onChange;
}

it('makes a public album that anyone can add to, without a server', async () => {
  const onChange = await openNewAlbumFormOffline();

  fireEvent.changeText(screen.getByLabelText('Album title'), ' Camping ');
  fireEvent.press(screen.getByLabelText('Public'));
  fireEvent.press(screen.getByLabelText('Create album'));

  await waitFor(() => expect(onChange).toHaveBeenCalled());
  expect(onChange.mock.lastCall[0]).toEqual({
    albumId: expect.any(String),
    newAlbum: { title: 'Camping', visibility: 'public', contributorMode: 'anyone' },
  });
});

it.each([
  ['a blank title', ' ', 'Give the album a title.'],
  ['a title of 81 graphemes', '👍🏽'.repeat(81), 'That’s 1 character too long.'],
])('refuses %s', async (description, title, expectedMessage) => {
  const onChange = await openNewAlbumFormOffline();

  fireEvent.changeText(screen.getByLabelText('Album title'), title);
  fireEvent.press(screen.getByLabelText('Create album'));

  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
  expect(onChange).not.toHaveBeenCalled();
});
