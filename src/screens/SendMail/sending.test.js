import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';
import { CodedError, ErrorCode } from '../../../functions/shared/errorCodes.js';
import { chooseMenuAction } from '../../../tests/support/actionMenu.js';
import { createTestDependencies, renderScreen } from '../../../tests/support/renderScreen.js';
import { Button } from '../../components/Button.js';
import { RecipientsRow } from '../../components/mail/RecipientsRow.js';
import { useSendMenu } from '../../hooks/useSendMenu.js';
import { SendMailScreen } from './SendMailScreen.js';

const POST = {
  id: 'post-1',
  ownerId: 'maya',
  storageKey: 'posts/maya/post-1',
  visibility: 'public',
};
const POST_URL = 'https://links.example.com/photos/post-1';

function PostScreen() {
  const { openPostSendMenu } = useSendMenu();
  return <Button label="Send photo" onPress={() => openPostSendMenu(POST)} />;
}

async function chooseSendAction(label, { userId = 'maya' } = {}) {
  const sendMail = jest.fn().mockResolvedValue({ failedRecipients: [] });
  const dependencies = createTestDependencies({ userId, api: { mail: { sendMail } } });
  renderScreen({ Post: PostScreen, SendMail: SendMailScreen }, { dependencies });
  fireEvent.press(await screen.findByLabelText('Send photo'));
  await chooseMenuAction(label);
  return { sendMail, systemShare: dependencies.services.systemShare };
}

async function submitRecipients(recipientsText) {
  fireEvent.changeText(await screen.findByLabelText('To'), recipientsText);
  fireEvent.press(screen.getByLabelText('Send'));
}

it('copies the web link of the photo', async () => {
  const { systemShare } = await chooseSendAction('Copy link');

  await screen.findByText('Link copied');
  expect(systemShare.copyText).toHaveBeenCalledWith(POST_URL);
});

it('passes the web link to the system share sheet', async () => {
  const { systemShare } = await chooseSendAction('Share link');

  expect(systemShare.shareLink).toHaveBeenCalledWith(POST_URL);
});

it.each([
  ['maya', 'photo'],
  ['ken', 'photoLink'],
])('sends the mail of user %s with the kind %s', async (userId, kind) => {
  const { sendMail } = await chooseSendAction('Send by e-mail', { userId });

  await submitRecipients('walt@example.com');

  await screen.findByText('Sent to walt@example.com');
  expect(sendMail.mock.lastCall[1]).toMatchObject({ kind, recipients: ['walt@example.com'] });
});

it('names an invalid address and sends nothing', async () => {
  const { sendMail } = await chooseSendAction('Send by e-mail');

  await submitRecipients('walt@example.com; ines@example');

  expect(await screen.findByText('“ines@example” isn’t an e-mail address.')).toBeOnTheScreen();
  expect(sendMail).not.toHaveBeenCalled();
});

it('leaves only the failed recipients in the form', async () => {
  const { sendMail } = await chooseSendAction('Send by e-mail');
  sendMail.mockResolvedValueOnce({ failedRecipients: ['ines@example.com'] });

  await submitRecipients('walt@example.com ines@example.com');

  await screen.findByText('Couldn’t send to ines@example.com. Everyone else has it.');
  expect(screen.getByLabelText('To')).toHaveDisplayValue('ines@example.com');
});

it('retries with the same mail id after a lost response', async () => {
  const { sendMail } = await chooseSendAction('Send by e-mail');
  sendMail.mockRejectedValueOnce(new CodedError(ErrorCode.NETWORK, 'the connection was reset'));
  await submitRecipients('walt@example.com');
  await screen.findByText(/^Can’t reach the server/);

  fireEvent.press(screen.getByLabelText('Retry'));

  await screen.findByText('Sent to walt@example.com');
  expect(sendMail.mock.calls[1]).toEqual(sendMail.mock.calls[0]);
});

it('does not report success while an earlier attempt is still sending', async () => {
  const { sendMail } = await chooseSendAction('Send by e-mail');
  sendMail.mockResolvedValueOnce({ failedRecipients: [], isInProgress: true });

  await submitRecipients('walt@example.com');

  expect(await screen.findByText(/still being sent/)).toBeOnTheScreen();
});

it("focuses a new post's recipients field after its sheet has opened", async () => {
  renderScreen({ Share: () => <RecipientsRow value={[]} /> });
  TextInput.prototype.focus.mockClear();

  fireEvent.press(screen.getByText('Add people'));

  await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
});
