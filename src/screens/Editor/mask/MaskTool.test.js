import { screen } from '@testing-library/react-native';
import {
  beginDrag,
  dragOnStage,
  getCanvasColor,
  layOutStage,
  moveSlider,
  openStage,
  pinchStage,
  pressControl,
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
  await pressControl('Negative');
  await openStage('Selection');
});

describe('Color mode', () => {
  beforeEach(() => tapStage(RED_POINT));

  it('selects only the tapped color', async () => {
    await pressControl('Done');
    await waitForColor(CORNER_POINT, NEGATIVE_RED);
    expect(getCanvasColor(BLUE_POINT)).toEqual(BLUE);
  });

  it('adds each color that a drag crosses', async () => {
    await dragOnStage(RED_POINT, BLUE_POINT);
    await pressControl('Done');
    await waitForColor(BLUE_POINT, NEGATIVE_BLUE);
  });

  it('sets the tolerance of the selected swatch only', async () => {
    await tapStage(BLUE_POINT);
    await moveSlider('Tolerance', 55);
    await pressControl('Done');
    expect(editor.getDraft().masks[0].colors).toMatchObject([
      { rgb: RED, tolerance: 30 },
      { rgb: BLUE, tolerance: 55 },
    ]);
  });

  it('removes the selected swatch', async () => {
    await tapStage(BLUE_POINT);
    await pressControl('Picked color 1');
    await pressControl('Remove');
    await pressControl('Done');
    expect(editor.getDraft().masks[0].colors).toMatchObject([{ rgb: BLUE }]);
  });

  it('inverts the selection', async () => {
    await pressControl('Invert');
    await pressControl('Done');
    await waitForColor(BLUE_POINT, NEGATIVE_BLUE);
    expect(getCanvasColor(RED_POINT)).toEqual(RED);
  });

  it('shows the effect when the overlay is hidden', async () => {
    await pressControl('Overlay');
    await waitForColor(RED_POINT, NEGATIVE_RED);
  });

  it('leaves the operation unmasked after Discard', async () => {
    await pressControl('Cancel selection');
    await pressControl('Discard');
    expect(editor.getDraft()).toMatchObject({ masks: [], operations: [{ maskId: null }] });
  });
});

describe('Brush mode', () => {
  beforeEach(() => pressControl('Brush'));

  it('selects only the area along a stroke', async () => {
    await dragOnStage(RED_POINT, BLUE_POINT);
    await pressControl('Done');
    await waitForColor({ x: 0.4, y: 0.5 }, NEGATIVE_RED);
    expect(getCanvasColor(CORNER_POINT)).toEqual(RED);
  });

  it('draws a stroke in progress without a React render', async () => {
    await pressControl('Overlay');
    editor.onRender.mockClear();
    const drag = await beginDrag(RED_POINT);
    await drag.moveFinger(BLUE_POINT);
    await waitForColor(BLUE_POINT, NEGATIVE_BLUE);
    expect(editor.onRender).not.toHaveBeenCalled();
  });

  it('renders at most twice for a whole stroke', async () => {
    editor.onRender.mockClear();
    await dragOnStage(RED_POINT, CORNER_POINT, BLUE_POINT);
    expect(editor.onRender.mock.calls.length).toBeLessThanOrEqual(2);
  });

  it('undoes one stroke at a time', async () => {
    await tapStage(RED_POINT);
    await tapStage(BLUE_POINT);
    await pressControl('Undo');
    await pressControl('Done');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    expect(getCanvasColor(BLUE_POINT)).toEqual(BLUE);
  });

  it('erases a painted area', async () => {
    await dragOnStage(RED_POINT, BLUE_POINT);
    await pressControl('Erase');
    await tapStage(BLUE_POINT);
    await pressControl('Done');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    expect(getCanvasColor(BLUE_POINT)).toEqual(BLUE);
  });

  it('paints nothing when a second finger lands during a stroke', async () => {
    const drag = await beginDrag(RED_POINT);
    await drag.addSecondFinger();
    await drag.moveFinger(BLUE_POINT);
    await drag.liftFingers();
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });

  it('paints a finer dot under the finger when zoomed in', async () => {
    await pinchStage({ scale: 2 });
    await tapStage({ x: 0, y: 0.5 });
    await pressControl('Done');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    // The radius of 20 points is 0.078 of the photo unzoomed, and 0.039 at a scale of 2.
    expect(getCanvasColor({ x: 0.25, y: 0.56 })).toEqual(RED);
  });

  it('resumes an unfinished selection after a restart', async () => {
    await tapStage(RED_POINT);
    await editor.restartEditor();
    await layOutStage();
    await pressControl('Overlay');
    await waitForColor(RED_POINT, NEGATIVE_RED);
    expect(getCanvasColor(CORNER_POINT)).toEqual(RED);
  });

  it('keeps only the bitmap of the last stroke after Done', async () => {
    await tapStage(RED_POINT);
    await tapStage(BLUE_POINT);
    await pressControl('Done');
    const draftPaths = [...editor.services.fileStore.files.keys()].filter((path) =>
      path.startsWith('drafts/'),
    );
    expect(draftPaths).toEqual([editor.getDraft().masks[0].brushBitmapUri]);
  });

  it('takes a stroke back with a message when the disk is full', async () => {
    editor.services.fileStore.setDiskFull(true);
    await tapStage(RED_POINT);
    editor.services.fileStore.setDiskFull(false);
    expect(await screen.findByText(/storage may be full/)).toBeOnTheScreen();
    expect(screen.getByLabelText('Undo')).toBeDisabled();
  });
});
