import { fireEventAsync, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { pressControlAndFlush } from '../../../../tests/support/pressControlAndFlush.js';
import { CircleOutlines } from '../canvas/CircleOutlines.js';
import {
  beginDrag,
  dragOnStage,
  getCanvasColor,
  getStage,
  layOutStage,
  moveSlider,
  openStage,
  performStageActions,
  pinchStage,
  tapStage,
  waitForColor,
} from '../testSupport/editorActions.js';
import { renderEditor } from '../testSupport/renderEditor.js';
import {
  BLUE,
  BLUE_POINT,
  NEGATIVE_BLUE,
  NEGATIVE_RED,
  RED,
  RED_POINT,
} from '../testSupport/testPhoto.js';

const CORNER_POINT = { x: 0.1, y: 0.1 };

// Negative is applied to the selection, so a pixel is selected when it shows its negative.
let editor;
beforeEach(async () => {
  editor = await renderEditor();
  await pressControlAndFlush('Negative');
  await openStage('Selection');
});

describe('Color mode', () => {
  beforeEach(() => tapStage(RED_POINT));

  it('selects only the tapped color', async () => {
    await pressControlAndFlush('Done');
    await waitForColor(CORNER_POINT, NEGATIVE_RED);
    expect(getCanvasColor(BLUE_POINT)).toEqual(BLUE);
  });

  it('adds each color that a drag crosses', async () => {
    await dragOnStage(RED_POINT, BLUE_POINT);
    await pressControlAndFlush('Done');
    await waitForColor(BLUE_POINT, NEGATIVE_BLUE);
  });

  it('keeps both colors when two taps arrive before a render', async () => {
    await pressControlAndFlush('Clear');
    await tapStage(RED_POINT, BLUE_POINT);
    await pressControlAndFlush('Done');
    expect(editor.getDraft().masks[0].colors).toMatchObject([{ rgb: RED }, { rgb: BLUE }]);
  });

  it('sets the tolerance of the selected swatch only', async () => {
    await tapStage(BLUE_POINT);
    await moveSlider('Tolerance', 55);
    await pressControlAndFlush('Done');
    expect(editor.getDraft().masks[0].colors).toMatchObject([
      { rgb: RED, tolerance: 30 },
      { rgb: BLUE, tolerance: 55 },
    ]);
  });

  it('removes the selected swatch', async () => {
    await tapStage(BLUE_POINT);
    await pressControlAndFlush('Picked color 1');
    await pressControlAndFlush('Remove');
    await pressControlAndFlush('Done');
    expect(editor.getDraft().masks[0].colors).toMatchObject([{ rgb: BLUE }]);
  });

  it('inverts the selection', async () => {
    await pressControlAndFlush('Invert');
    await pressControlAndFlush('Done');
    await waitForColor(BLUE_POINT, NEGATIVE_BLUE);
    expect(getCanvasColor(RED_POINT)).toEqual(RED);
  });

  it('shows the effect when the overlay is hidden', async () => {
    await pressControlAndFlush('Overlay');
    await waitForColor(RED_POINT, NEGATIVE_RED);
  });

  it('leaves the operation unmasked after Discard', async () => {
    await pressControlAndFlush('Cancel selection');
    await pressControlAndFlush('Discard');
    expect(editor.getDraft()).toMatchObject({ masks: [], operations: [{ maskId: null }] });
  });
});

describe('main colors', () => {
  beforeEach(() => pressControlAndFlush('Blue'));

  it('selects only the color whose name is pressed', async () => {
    await pressControlAndFlush('Done');
    await waitForColor(BLUE_POINT, NEGATIVE_BLUE);
    expect(getCanvasColor(RED_POINT)).toEqual(RED);
  });

  it('removes the color when its name is pressed again', async () => {
    await pressControlAndFlush('Blue');
    expect(screen.getByLabelText('Clear')).toBeDisabled();
  });
});

describe('with a screen reader', () => {
  it('announces the color and the position of the moved cursor', async () => {
    await performStageActions('Move right', 'Move in small steps', 'Move up');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Cursor on blue, 0 colors picked, 60% from the left, 48% from the top',
    );
  });

  it('stops the cursor at the edge of the photo', async () => {
    await performStageActions(...Array(6).fill('Move left'), 'Move right');
    expect(getStage()).toHaveAccessibilityValue({ text: /, 10% from the left/ });
  });

  it('picks the color under the cursor on a double tap', async () => {
    await performStageActions('Move left');
    await fireEventAsync(getStage(), 'accessibilityTap');
    await pressControlAndFlush('Done');
    expect(editor.getDraft().masks[0].colors).toMatchObject([{ rgb: RED }]);
  });

  it('paints a line between two cursor positions', async () => {
    await pressControlAndFlush('Brush');
    await performStageActions('Paint here', ...Array(4).fill('Move left'));
    await performStageActions('Paint a line from the last spot');
    await pressControlAndFlush('Done');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    expect(getCanvasColor(CORNER_POINT)).toEqual(RED);
  });
});

describe('Brush mode', () => {
  const waitForSavedStroke = () =>
    waitFor(() => expect(editor.getDraft().brushPaths).toHaveLength(1));
  beforeEach(() => pressControlAndFlush('Brush'));

  it('selects only the area along a stroke', async () => {
    await dragOnStage(RED_POINT, BLUE_POINT);
    await pressControlAndFlush('Done');
    await waitForColor({ x: 0.4, y: 0.5 }, NEGATIVE_RED);
    expect(getCanvasColor(CORNER_POINT)).toEqual(RED);
  });

  it('draws a stroke in progress without a React render', async () => {
    await pressControlAndFlush('Overlay');
    editor.onRender.mockClear();
    const drag = await beginDrag(RED_POINT);
    await drag.moveTouch(BLUE_POINT);
    await waitForColor(BLUE_POINT, NEGATIVE_BLUE);
    expect(editor.onRender).not.toHaveBeenCalled();
  });

  it('renders at most twice for a whole stroke', async () => {
    editor.onRender.mockClear();
    await dragOnStage(RED_POINT, CORNER_POINT, BLUE_POINT);
    expect(editor.onRender.mock.calls.length).toBeLessThanOrEqual(2);
  });

  it('hides the brush outline after a tap', async () => {
    await tapStage(RED_POINT);
    expect(screen.UNSAFE_getByType(CircleOutlines.type).props.circles.get()).toEqual([]);
  });

  it('undoes one stroke at a time', async () => {
    await tapStage(RED_POINT);
    await tapStage(BLUE_POINT);
    await pressControlAndFlush('Undo');
    await pressControlAndFlush('Done');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    expect(getCanvasColor(BLUE_POINT)).toEqual(BLUE);
  });

  it('keeps both strokes when they arrive before a render', async () => {
    await tapStage(RED_POINT, BLUE_POINT);
    await pressControlAndFlush('Done');
    await waitForColor(BLUE_POINT, NEGATIVE_BLUE);
    expect(getCanvasColor(RED_POINT)).toEqual(NEGATIVE_RED);
  });

  it('undoes to an unsaved stroke whose bitmap has left the image cache', async () => {
    const laterPoints = Array(13).fill(BLUE_POINT);
    await tapStage(CORNER_POINT, RED_POINT, ...laterPoints);
    for (let index = 0; index < laterPoints.length; index++) await pressControlAndFlush('Undo');
    await pressControlAndFlush('Done');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    expect([CORNER_POINT, BLUE_POINT].map(getCanvasColor)).toEqual([NEGATIVE_RED, BLUE]);
  });

  it('stops at the border between two colors with Snap to edges', async () => {
    await moveSlider('Brush size', 100);
    await pressControlAndFlush('Snap to edges');
    await dragOnStage({ x: 0.45, y: 0.3 }, { x: 0.45, y: 0.7 });
    await pressControlAndFlush('Done');
    await waitForColor({ x: 0.37, y: 0.5 }, NEGATIVE_RED);
    expect(getCanvasColor({ x: 0.53, y: 0.5 })).toEqual(BLUE);
  });

  it('erases a painted area', async () => {
    await dragOnStage(RED_POINT, BLUE_POINT);
    await pressControlAndFlush('Erase');
    await tapStage(BLUE_POINT);
    await pressControlAndFlush('Done');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    expect(getCanvasColor(BLUE_POINT)).toEqual(BLUE);
  });

  it('paints nothing when a second touch begins during a stroke', async () => {
    const drag = await beginDrag(RED_POINT);
    await drag.addSecondTouch();
    await drag.moveTouch(BLUE_POINT);
    await drag.endTouches();
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('paints a finer dot under the finger when zoomed in', async () => {
    await pinchStage({ scale: 2 });
    await tapStage({ x: 0, y: 0.5 });
    await pressControlAndFlush('Done');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    // The radius of 20 points is 0.078 of the photo unzoomed, and 0.039 at a scale of 2.
    expect(getCanvasColor({ x: 0.25, y: 0.56 })).toEqual(RED);
  });

  it('resumes an unfinished selection after a restart', async () => {
    await tapStage(RED_POINT);
    await waitForSavedStroke();
    await editor.restartEditor();
    await layOutStage();
    await pressControlAndFlush('Overlay');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    expect(getCanvasColor(CORNER_POINT)).toEqual(RED);
  });

  it('writes one bitmap for strokes in quick succession', async () => {
    const writeBytes = jest.spyOn(editor.services.fileStore, 'writeBytes');
    await tapStage(RED_POINT, BLUE_POINT, CORNER_POINT);
    await pressControlAndFlush('Done');
    expect(writeBytes).toHaveBeenCalledTimes(1);
  });

  it('keeps only the bitmap of the last stroke after Done', async () => {
    await tapStage(RED_POINT);
    await waitForSavedStroke();
    await tapStage(BLUE_POINT);
    await pressControlAndFlush('Done');
    const draftPaths = [...editor.services.fileStore.files.keys()].filter((path) =>
      path.startsWith('drafts/'),
    );
    expect(draftPaths).toEqual([editor.getDraft().masks[0].brushBitmapUri]);
  });

  describe('when the disk is full on Done', () => {
    beforeEach(async () => {
      editor.services.fileStore.setDiskFull(true);
      await tapStage(RED_POINT);
      await pressControlAndFlush('Done');
      editor.services.fileStore.setDiskFull(false);
    });

    it('shows a message', async () => {
      expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
    });

    it('keeps the stroke for another attempt', async () => {
      await pressControlAndFlush('Done');
      await waitForColor(RED_POINT, NEGATIVE_RED);
    });
  });
});
