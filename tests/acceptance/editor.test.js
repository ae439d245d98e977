import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { decodePixels } from '../../src/imaging/testSupport/testImages.js';
import {
  dragOnStage,
  getCanvasColor,
  moveSlider,
  openStage,
  tapStage,
  waitForColor,
} from '../../src/screens/Editor/testSupport/editorActions.js';
import {
  createTwoColorPhoto,
  getChroma,
  PHOTO_SIZE,
  RED,
} from '../../src/screens/Editor/testSupport/testPhoto.js';
import { pressControlAndFlush } from '../support/pressControlAndFlush.js';
import { renderApp } from '../support/renderApp.js';

const JPEG_TOLERANCE = 4;

function getColorError(rgb, expectedRgb) {
  return Math.max(...rgb.map((channel, index) => Math.abs(channel - expectedRgb[index])));
}

/** Saves from the Editor, and returns the colors of the photo's red and blue halves in the gallery. */
async function saveToGallery(photoLibrary) {
  await pressControlAndFlush('Save');
  await screen.findByText('Saved to your gallery');
  const { getPixel } = decodePixels(photoLibrary.savedPhotos[0]);
  return {
    redHalf: getPixel(PHOTO_SIZE * 0.25, PHOTO_SIZE / 2),
    blueHalf: getPixel(PHOTO_SIZE * 0.75, PHOTO_SIZE / 2),
  };
}

let photoLibrary;
beforeEach(async () => {
  ({ photoLibrary } = await renderApp());
  photoLibrary.setNextPhotos([{ bytes: createTwoColorPhoto() }]);
  await pressControlAndFlush('New photo');
  await openStage('Library');
});

it('check 1: signed out, sepia on the whole photo is saved to the gallery and the Feed prompts sign-in', async () => {
  await pressControlAndFlush('Sepia');
  const savedColors = await saveToGallery(photoLibrary);
  for (const [red, green, blue] of Object.values(savedColors)) {
    expect(red).toBeGreaterThan(green + JPEG_TOLERANCE);
    expect(green).toBeGreaterThan(blue + JPEG_TOLERANCE);
  }

  await pressControlAndFlush('Done');
  expect(await screen.findByText(/Sign in to see your friends’ photos/)).toBeOnTheScreen();
});

it('check 2: Black & White on a red selection with tolerance 30 keeps the red and turns the rest gray', async () => {
  await openStage('Selection');
  await tapStage({ x: 0.25, y: 0.5 });
  expect(screen.getByLabelText('Tolerance')).toHaveAccessibilityValue({ text: '30' });
  await pressControlAndFlush('Done');
  await pressControlAndFlush('Black & White');

  const { redHalf, blueHalf } = await saveToGallery(photoLibrary);
  expect(getColorError(redHalf, RED)).toBeLessThanOrEqual(JPEG_TOLERANCE);
  expect(getChroma(blueHalf)).toBeLessThanOrEqual(JPEG_TOLERANCE);
});

it('check 3: Undo after Blur on a brush mask restores the image', async () => {
  // Both points are beside the edge between the two colors, where a blur is visible.
  const paintedPoint = { x: 0.48, y: 0.3 };
  const unpaintedPoint = { x: 0.48, y: 0.8 };
  await waitFor(() => expect(getChroma(getCanvasColor(paintedPoint))).toBeGreaterThan(0));
  const sharpColor = getCanvasColor(paintedPoint);

  await openStage('Selection');
  await pressControlAndFlush('Brush');
  await moveSlider('Brush size', 80);
  await dragOnStage({ x: 0.3, y: 0.3 }, { x: 0.7, y: 0.3 });
  await pressControlAndFlush('Done');
  await waitForColor(paintedPoint, sharpColor);
  await pressControlAndFlush('Blur');
  await waitFor(() =>
    expect(getColorError(getCanvasColor(paintedPoint), sharpColor)).toBeGreaterThan(5),
  );
  expect(getCanvasColor(unpaintedPoint)).toEqual(sharpColor);

  await pressControlAndFlush('Undo');
  await waitForColor(paintedPoint, sharpColor);
});

it('check 4: input stops at 140 when a text bubble is given 141 characters', async () => {
  await openStage('Text');
  await tapStage({ x: 0.5, y: 0.5 });
  const field = await screen.findByLabelText('Bubble text');

  await userEvent.paste(field, 'a'.repeat(138));
  await userEvent.type(field, 'xyz');

  expect(field).toHaveDisplayValue(`${'a'.repeat(138)}xy`);
  expect(screen.getByText('140 / 140')).toBeOnTheScreen();
});
