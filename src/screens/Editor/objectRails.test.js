import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { pressControlAndFlush } from '../../../tests/support/pressControlAndFlush.js';
import { getGeometry } from '../../imaging/outputGeometry.js';
import {
  BLUE,
  encodeQuadrants,
  GREEN,
  RED,
  YELLOW,
} from '../../imaging/testSupport/colorAssertions.js';
import {
  dragOnStage,
  getCanvasColor,
  layOutStage,
  moveSlider,
  openStage,
  performStageActions,
  pinchStage,
  STAGE_SIZE,
  tapStage,
  waitForColor,
} from './testSupport/editorActions.js';
import { renderEditor } from './testSupport/renderEditor.js';

const PHOTO_SIZE = { width: 128, height: 128 };
const CENTER = { x: 0.5, y: 0.5 };
const TOP_LEFT = { x: 0.25, y: 0.25 };
const BOTTOM_RIGHT = { x: 0.75, y: 0.75 };
const HEART_RED = [244, 67, 54];
const WHITE = [255, 255, 255];
const CROP_MARGIN = 24 / STAGE_SIZE;

async function renderRail(label) {
  const editor = await renderEditor({
    photoBytes: encodeQuadrants(PHOTO_SIZE.width, PHOTO_SIZE.height),
  });
  await openStage(label);
  return editor;
}

async function addHeart() {
  await pressControlAndFlush('Love');
  await pressControlAndFlush('Heart');
}

function typeText(text) {
  return fireEventAsync.changeText(screen.getByLabelText('Bubble text'), text);
}

async function enterTextAt(point, text) {
  await tapStage(point);
  await typeText(text);
  await pressControlAndFlush('Done');
}

describe('Text', () => {
  it('places a bubble where the photo is tapped', async () => {
    const { getOperations } = await renderRail('Text');

    await enterTextAt(TOP_LEFT, 'Hello');

    expect(getOperations()).toMatchObject([{ params: { text: 'Hello', center: TOP_LEFT } }]);
  });

  it('focuses the text field after its sheet has opened', async () => {
    await renderRail('Text');
    TextInput.prototype.focus.mockClear();

    await tapStage(CENTER);

    await waitFor(() => expect(TextInput.prototype.focus).toHaveBeenCalledTimes(1));
  });

  it('keeps a bubble that is placed at the edge on the photo', async () => {
    await renderRail('Text');

    await enterTextAt({ x: 0.99, y: 0.25 }, 'Hello');

    await waitForColor({ x: 0.8, y: 0.2 }, WHITE);
    expect(getCanvasColor({ x: 0.995, y: 0.25 })).toEqual(GREEN);
  });

  it('accepts 👍🏽 whole after 139 letters', async () => {
    const { getOperations } = await renderRail('Text');
    const text = `${'a'.repeat(139)}👍🏽`;

    await enterTextAt(CENTER, text);

    expect(getOperations()[0].params.text).toBe(text);
  });

  it('keeps the last character when another is typed in the middle at the limit', async () => {
    await renderRail('Text');
    const text = `${'a'.repeat(139)}z`;
    await tapStage(CENTER);
    await typeText(text);

    await typeText(`b${text}`);

    expect(screen.getByLabelText('Bubble text')).toHaveDisplayValue(text);
  });

  it('edits the selected bubble when it is tapped', async () => {
    const { getOperations } = await renderRail('Text');
    await enterTextAt(CENTER, 'Hello');

    await enterTextAt(CENTER, 'Goodbye');

    expect(getOperations()).toMatchObject([{ params: { text: 'Goodbye' } }]);
  });

  it('adds no step for blank text', async () => {
    const { getOperations } = await renderRail('Text');

    await enterTextAt(CENTER, ' \n ');

    expect(getOperations()).toEqual([]);
  });

  it('extends the tail to where its handle is dragged', async () => {
    await renderRail('Text');
    await enterTextAt(CENTER, 'Hello');
    const { cx, cy } = screen.getByTestId('tail handle').props;

    await dragOnStage({ x: cx / STAGE_SIZE, y: cy / STAGE_SIZE }, { x: 0.5, y: 0.1 });

    await waitForColor({ x: 0.5, y: 0.25 }, WHITE);
  });

  it('points the tail up with a screen reader action', async () => {
    const { getOperations } = await renderRail('Text');
    await enterTextAt(CENTER, 'Hello');

    await performStageActions('Point the tail up');

    expect(getOperations()[0].params.tail.angle).toBeCloseTo(-Math.PI / 2);
  });
});

describe('Stickers', () => {
  it('undoes a drag in one step', async () => {
    await renderRail('Stickers');
    await addHeart();
    await dragOnStage(CENTER, TOP_LEFT, BOTTOM_RIGHT);
    await waitForColor(BOTTOM_RIGHT, HEART_RED);

    await pressControlAndFlush('Undo');

    await waitForColor(CENTER, HEART_RED);
  });

  it('resizes and rotates the selected sticker with a pinch', async () => {
    const { getOperations } = await renderRail('Stickers');
    await addHeart();
    const { size } = getOperations()[0].params;

    await pinchStage({ scale: 2, rotation: 0.5 });

    expect(getOperations()[0].params).toMatchObject({ size: 2 * size, rotation: 0.5 });
  });

  it.each([
    ['Move right', { center: { x: expect.closeTo(0.6), y: expect.closeTo(0.5) } }],
    ['Rotate clockwise', { rotation: expect.closeTo((15 * Math.PI) / 180) }],
  ])('applies the screen reader action "%s" to the sticker', async (label, expectedParams) => {
    const { getOperations } = await renderRail('Stickers');
    await addHeart();

    await performStageActions(label);

    expect(getOperations()[0].params).toMatchObject(expectedParams);
  });

  it('deletes the selected sticker', async () => {
    const { getOperations } = await renderRail('Stickers');
    await addHeart();

    await pressControlAndFlush('Delete sticker');

    expect(getOperations()).toEqual([]);
  });

  it('deletes the sticker when the stage receives the tap on its button', async () => {
    const { getOperations } = await renderRail('Stickers');
    await addHeart();

    await tapStage({ x: 0.7, y: 0.3 });

    expect(getOperations()).toEqual([]);
  });

  it('adds a sticker upright on a rotated and flipped photo', async () => {
    await renderRail('Crop');
    await pressControlAndFlush('Rotate');
    await pressControlAndFlush('Flip');
    await openStage('Stickers');

    await addHeart();

    // A heart is wide at the top and narrow at the bottom.
    await waitForColor({ x: 0.6, y: 0.4 }, HEART_RED);
    expect([0.34, 0.66].map((x) => getCanvasColor({ x, y: 0.62 }))).toEqual([GREEN, YELLOW]);
  });

  it('covers the same detail after a crop and two restarts', async () => {
    const { restartEditor } = await renderRail('Stickers');
    await addHeart();
    await moveSlider('Size', 10);
    await openStage('Crop');
    await dragOnStage(
      { x: CROP_MARGIN, y: CROP_MARGIN },
      { x: 76 / STAGE_SIZE, y: 76 / STAGE_SIZE },
    );

    for (let restartCount = 0; restartCount < 2; restartCount += 1) {
      await restartEditor();
      await layOutStage();
    }

    // The crop removes the first quarter, which moves the photo's center to one third.
    await waitForColor({ x: 1 / 3, y: 1 / 3 }, HEART_RED);
    expect(getCanvasColor(CENTER)).toEqual(YELLOW);
  });
});

describe('Frames', () => {
  it('draws the frame in the chosen color', async () => {
    await renderRail('Frames');
    await pressControlAndFlush('Instant');

    await pressControlAndFlush('Raspberry');

    await waitForColor({ x: 0.5, y: 0.95 }, [228, 19, 102]);
  });

  it('replaces the frame when another is chosen', async () => {
    const { getOperations } = await renderRail('Frames');
    await pressControlAndFlush('Instant');

    await pressControlAndFlush('Film');

    expect(getOperations()).toMatchObject([{ params: { style: 'film' } }]);
  });
});

describe('Crop', () => {
  it('applies an aspect preset to the rotated photo', async () => {
    const { getDraft } = await renderRail('Crop');
    await pressControlAndFlush('Rotate');

    await pressControlAndFlush('16:9');

    expect(getGeometry(getDraft(), PHOTO_SIZE)).toMatchObject({ width: 128, height: 72 });
  });

  it('keeps the preset ratio when an edge is dragged', async () => {
    await renderRail('Crop');
    await pressControlAndFlush('1:1');

    await dragOnStage({ x: CROP_MARGIN, y: 0.5 }, { x: 76 / STAGE_SIZE, y: 0.5 });

    expect(screen.getByText('96 × 96')).toBeOnTheScreen();
  });

  it('stops a dragged corner at the edge of the photo', async () => {
    await renderRail('Crop');

    await dragOnStage({ x: CROP_MARGIN, y: CROP_MARGIN }, { x: 76 / STAGE_SIZE, y: 0 });

    expect(screen.getByText('96 × 128')).toBeOnTheScreen();
  });

  it('keeps the box at least 64 pixels wide', async () => {
    await renderRail('Crop');

    await dragOnStage({ x: CROP_MARGIN, y: CROP_MARGIN }, { x: 1, y: CROP_MARGIN });

    expect(screen.getByText('64 × 128')).toBeOnTheScreen();
  });

  it('moves the corner that a screen reader action chooses', async () => {
    const { getOperations } = await renderRail('Crop');

    await performStageActions('Switch to the bottom right corner', 'Move left');

    const { box } = getOperations()[0].params;
    expect(box).toMatchObject({ x: expect.closeTo(0), width: expect.closeTo(0.9) });
  });

  it('mirrors the rotated photo from left to right', async () => {
    await renderRail('Crop');
    await pressControlAndFlush('Rotate');
    await waitForColor(TOP_LEFT, BLUE);

    await pressControlAndFlush('Flip');

    await waitForColor(TOP_LEFT, RED);
  });

  it('sets the output size with the slider', async () => {
    await renderRail('Crop');

    await moveSlider('Size', 75);

    expect(screen.getByText('96 × 96')).toBeOnTheScreen();
  });

  it('fits the box to the selection', async () => {
    const { getOperations } = await renderRail('Crop');
    await openStage('Selection');
    await tapStage(BOTTOM_RIGHT);

    await pressControlAndFlush('Done');

    const half = expect.closeTo(0.5, 1);
    await waitFor(() =>
      expect(getOperations()[0].params.box).toEqual({
        x: half,
        y: half,
        width: half,
        height: half,
      }),
    );
  });
});
