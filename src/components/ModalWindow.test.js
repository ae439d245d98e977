import {
  act,
  fireEvent,
  render,
  screen,
  waitFor,
  waitForElementToBeRemoved,
  within,
} from '@testing-library/react-native';
import { AccessibilityInfo, Text } from 'react-native';
import { requestConfirmation } from './ConfirmDialog.js';
import { FullScreenModal } from './FullScreenModal.js';
import { ModalWindow } from './ModalWindow.js';

function renderModal() {
  const onClose = jest.fn();
  render(
    <ModalWindow isVisible onClose={onClose}>
      <Text>Content</Text>
    </ModalWindow>,
  );
  return onClose;
}

function openConfirmation() {
  let result;
  act(() => {
    result = requestConfirmation({ title: 'Discard?', message: 'It’s lost.', confirmLabel: 'Yes' });
  });
  return result;
}

function pressAndroidBack() {
  fireEvent(screen.getByText('Content', { includeHiddenElements: true }), 'requestClose');
}

it("closes on Android's back button", () => {
  const onClose = renderModal();

  pressAndroidBack();

  expect(onClose).toHaveBeenCalled();
});

it("closes only an open confirmation on Android's back button", () => {
  const onClose = renderModal();
  openConfirmation();

  pressAndroidBack();

  expect(screen.queryByText('Discard?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});

it('cancels an open confirmation when it closes', async () => {
  renderModal();
  const result = openConfirmation();

  screen.rerender(<ModalWindow isVisible={false} isClosing />);

  expect(await result).toBe(false);
});

it('keeps a full-screen modal over the screen until its closing transition ends', async () => {
  const content = <Text>Content</Text>;
  render(<FullScreenModal isVisible>{content}</FullScreenModal>);

  screen.rerender(<FullScreenModal isVisible={false}>{content}</FullScreenModal>);

  expect(screen.getByText('Content')).toBeOnTheScreen();
  await waitForElementToBeRemoved(() => screen.getByText('Content'));
});

it('blocks touches on a confirmation until it has faded in', async () => {
  renderModal();

  openConfirmation();

  expect(screen.getByTestId('touch blocker')).toBeOnTheScreen();
  await waitForElementToBeRemoved(() => screen.getByTestId('touch blocker'));
});

it('blocks touches on a confirmation that replaces another', async () => {
  renderModal();
  openConfirmation();
  await waitForElementToBeRemoved(() => screen.getByTestId('touch blocker'));

  act(() => void requestConfirmation({ title: 'Discard your comment?', confirmLabel: 'Discard' }));

  expect(screen.getByTestId('touch blocker')).toBeOnTheScreen();
});

it("moves the screen reader's focus to a confirmation", async () => {
  renderModal();

  openConfirmation();

  await waitFor(() =>
    expect(AccessibilityInfo.sendAccessibilityEvent).toHaveBeenCalledWith(
      expect.anything(),
      'focus',
    ),
  );
});

it('hides its content from TalkBack while a confirmation is open', () => {
  renderModal();

  openConfirmation();

  const [hiddenView] = screen.UNSAFE_getAllByProps({ 'aria-hidden': true });
  expect(within(hiddenView).getByText('Content', { includeHiddenElements: true })).toBeTruthy();
});
