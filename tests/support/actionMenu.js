import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ActionSheetIOS, Platform } from 'react-native';

// iOS draws its action sheet natively, so the test responds to the call instead of pressing a view.
const showIosSheet = jest
  .spyOn(ActionSheetIOS, 'showActionSheetWithOptions')
  .mockImplementation(() => {});

/** Chooses `label` in the open action menu. */
export async function chooseMenuAction(label) {
  if (Platform.OS === 'android') {
    const button = (await screen.findAllByRole('button', { name: label })).at(-1);
    // The menu ignores a press while it slides in, so this retries.
    await waitFor(() => {
      fireEvent.press(button);
      expect(screen.queryAllByLabelText(label).includes(button)).toBe(false);
    });
    return;
  }
  await waitFor(() => expect(showIosSheet.mock.lastCall[0].options).toContain(label));
  const [{ options }, onSelect] = showIosSheet.mock.lastCall;
  showIosSheet.mockClear();
  act(() => {
    onSelect(options.indexOf(label));
  });
}
