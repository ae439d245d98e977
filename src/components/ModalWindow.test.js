import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { requestConfirmation } from './ConfirmDialog.js';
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
  act(() => {
    requestConfirmation({ title: 'Discard?', message: 'It will be lost.', confirmLabel: 'Yes' });
  });

  pressAndroidBack();

  expect(screen.queryByText('Discard?')).toBeNull();
  expect(onClose).not.toHaveBeenCalled();
});
