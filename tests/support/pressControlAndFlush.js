import { act, fireEvent, screen } from '@testing-library/react-native';

/** Like pressControl, and also flushes the state updates of an async press handler. */
export async function pressControlAndFlush(label) {
  const control = await screen.findByLabelText(label);
  // The handler's promise is not returned: it can stay pending while a dialog is open.
  await act(async () => {
    fireEvent.press(control);
  });
}
