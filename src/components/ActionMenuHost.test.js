import { ActionSheetProvider } from '@expo/react-native-action-sheet';
import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';
import { ActionMenuHost } from './ActionMenuHost.js';

it("keeps the screens outside the view that Android's action sheet reparents", () => {
  render(
    <ActionMenuHost>
      <Text>Screen</Text>
    </ActionMenuHost>,
  );

  const sheetTexts = screen.UNSAFE_getByType(ActionSheetProvider).findAllByType('Text');
  expect(sheetTexts).not.toContain(screen.getByText('Screen'));
});
