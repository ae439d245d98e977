import { screen, userEvent } from '@testing-library/react-native';

import {
  layOutStage,
  openStage,
  tapStage,
} from '../../src/screens/Editor/testSupport/editorActions.js';
import { createTwoColorPhoto } from '../../src/screens/Editor/testSupport/testPhoto.js';
import { pressControlAndFlush } from '../support/pressControlAndFlush.js';
import { renderApp } from '../support/renderApp.js';

it('check 4: input stops at 140 when a text bubble is given 141 characters', async () => {
  const { photoLibrary } = await renderApp();
  photoLibrary.setNextPhotos([{ bytes: createTwoColorPhoto() }]);
  await pressControlAndFlush('New photo');
  await pressControlAndFlush('Library');
  await layOutStage();
  await openStage('Text');
  await tapStage({ x: 0.5, y: 0.5 });
  const field = await screen.findByLabelText('Bubble text');

  await userEvent.paste(field, 'a'.repeat(138));
  await userEvent.type(field, 'xyz');

  expect(field).toHaveDisplayValue(`${'a'.repeat(138)}xy`);
  expect(screen.getByText('140 / 140')).toBeOnTheScreen();
});
