import { fireEvent, screen } from '@testing-library/react-native';

/** Presses the control whose accessibility label is `label`, once it is on screen. */
export async function pressControl(label) {
  fireEvent.press(await screen.findByLabelText(label));
}
