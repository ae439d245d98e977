import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressControlAndFlush } from '../../../tests/support/pressControlAndFlush.js';
import { clamp } from '../../imaging/sizes.js';
import { encodePng } from '../../imaging/testSupport/testImages.js';
import { TOOL_NAMES } from '../../imaging/tools/registry.js';
import { RAILS } from './rails.js';
import {
  dragOnStage,
  getCanvasColor,
  layOutStage,
  moveSlider,
  openStage,
  performStageActions,
  pinchStage,
  tapStage,
  tickSlider,
  waitForColor,
} from './testSupport/editorActions.js';
import { renderEditor } from './testSupport/renderEditor.js';
import { BLUE, NEGATIVE_RED, RED, RED_POINT } from './testSupport/testPhoto.js';

function getTools(editor) {
  return editor.getOperations().map(({ tool }) => tool);
}

it('offers each tool of the engine on exactly one rail', () => {
  const railTools = RAILS.flatMap(({ toolLabels }) => Object.keys(toolLabels));
  expect(railTools.sort()).toEqual([...TOOL_NAMES].sort());
});

describe('Effects', () => {
  let editor;
  beforeEach(async () => {
    editor = await renderEditor();
    await pressControlAndFlush('Negative');
    await waitForColor(RED_POINT, NEGATIVE_RED);
  });

  it('replaces the active effect', async () => {
    await pressControlAndFlush('Sepia');
    expect(getTools(editor)).toEqual(['sepia']);
  });

  it('adds a second effect after Keep', async () => {
    await pressControlAndFlush('Keep and add another');
    await pressControlAndFlush('Sepia');
    expect(getTools(editor)).toEqual(['negative', 'sepia']);
  });

  it('removes the active effect', async () => {
    await pressControlAndFlush('Remove this step');
    await waitForColor(RED_POINT, RED);
  });

  it('draws a slider tick without a Redux action', async () => {
    const onAction = jest.fn();
    editor.store.subscribe(onAction);
    await tickSlider('Strength', 0);
    await waitForColor(RED_POINT, RED);
    expect(onAction).not.toHaveBeenCalled();
  });

  it('does not render the rest of the screen on a slider tick', async () => {
    const stageProps = screen.getByTestId('stage').props;
    await tickSlider('Strength', 40);
    expect(screen.getByText('40')).toBeOnTheScreen();
    expect(screen.getByTestId('stage').props).toBe(stageProps);
  });

  it('makes a whole slider drag one undo step', async () => {
    await tickSlider('Strength', 70);
    await moveSlider('Strength', 30);
    await pressControlAndFlush('Undo');
    expect(editor.getOperations()).toMatchObject([{ params: { strength: 100 } }]);
  });

  it('shows the original only while compare is held', async () => {
    const compareButton = screen.getByLabelText('Hold to compare with the original');
    fireEvent(compareButton, 'pressIn');
    await waitForColor(RED_POINT, RED);
    fireEvent(compareButton, 'pressOut');
    await waitForColor(RED_POINT, NEGATIVE_RED);
  });

  it('sets the tint color from the palette', async () => {
    await pressControlAndFlush('Tint');
    await pressControlAndFlush('Tint color');
    await pressControlAndFlush('White');
    expect(editor.getOperations()[0].params.color).toBe('#FFFFFF');
  });

  it('sets the tint color from the custom color sheet', async () => {
    await pressControlAndFlush('Tint');
    await pressControlAndFlush('Tint color');
    await pressControlAndFlush('Custom color');
    await moveSlider('Hue', 120);
    await moveSlider('Saturation', 100);
    await moveSlider('Lightness', 50);
    await pressControlAndFlush('Use this color');
    expect(editor.getOperations()[0].params.color).toBe('#00FF00');
  });

  it('keeps the color when the custom color sheet is confirmed unchanged', async () => {
    await pressControlAndFlush('Tint');
    await pressControlAndFlush('Tint color');
    await pressControlAndFlush('Mint');
    await pressControlAndFlush('Custom color');
    await pressControlAndFlush('Use this color');
    expect(editor.getOperations()[0].params.color).toBe('#94FEEC');
  });

  it('keeps the undo history across a restart', async () => {
    await pressControlAndFlush('Sepia');
    await editor.restartEditor();
    await layOutStage();
    await pressControlAndFlush('Undo');
    await waitForColor(RED_POINT, NEGATIVE_RED);
  });
});

describe('on a 320×568 screen', () => {
  const regularWindow = Dimensions.get('window');
  beforeAll(() => Dimensions.set({ window: { ...regularWindow, width: 320, height: 568 } }));
  afterAll(() => Dimensions.set({ window: regularWindow }));

  it('still shows the steps, compare, remove and keep buttons', async () => {
    await renderEditor();
    await pressControlAndFlush('Negative');
    for (const name of ['1 step', /^Hold to compare/, 'Remove this step', /^Keep and add/]) {
      expect(screen.getByLabelText(name)).toBeOnTheScreen();
    }
  });
});

describe('steps list', () => {
  let editor;
  beforeEach(async () => {
    editor = await renderEditor();
    await pressControlAndFlush('Sepia');
    await openStage('Adjust');
    await moveSlider('Strength', 80);
    await pressControlAndFlush('2 steps');
  });

  it('changes an earlier step in its original position', async () => {
    await pressControlAndFlush('Change Sepia');
    await moveSlider('Strength', 25);
    expect(editor.getOperations()).toMatchObject([
      { tool: 'sepia', params: { strength: 25 } },
      { tool: 'brightness', params: { strength: 80 } },
    ]);
  });

  it('deletes an earlier step', async () => {
    await pressControlAndFlush('Delete Sepia');
    expect(getTools(editor)).toEqual(['brightness']);
  });

  it('gives a selection to an earlier step only', async () => {
    await openStage('Select area for Sepia');
    await tapStage(RED_POINT);
    await pressControlAndFlush('Done');
    expect(editor.getOperations()).toMatchObject([
      { maskId: expect.any(String) },
      { maskId: null },
    ]);
  });
});

it('keeps one operation per adjustment', async () => {
  const editor = await renderEditor();
  await openStage('Adjust');
  await moveSlider('Strength', 60);
  await pressControlAndFlush('Contrast');
  await moveSlider('Strength', 70);
  await pressControlAndFlush('Brightness');
  await moveSlider('Strength', 40);
  expect(editor.getOperations()).toMatchObject([
    { tool: 'brightness', params: { strength: 40 } },
    { tool: 'contrast', params: { strength: 70 } },
  ]);
});

describe('Fun', () => {
  const leftPoint = { x: 0.25, y: 0.25 };
  const rightPoint = { x: 0.5, y: 0.25 };
  let editor;
  const getParams = () => editor.getOperations()[0].params;
  beforeEach(async () => {
    editor = await renderEditor();
    await openStage('Fun');
  });

  it('moves the center to a tap', async () => {
    await pressControlAndFlush('Bulge');
    await tapStage(leftPoint);
    expect(getParams().center).toEqual(leftPoint);
  });

  it('scales the radius by a pinch', async () => {
    await pressControlAndFlush('Swirl');
    await moveSlider('Size', 20);
    await pinchStage({ scale: 2 });
    expect(getParams().radius).toBe(0.4);
  });

  it('adds one face warp push per drag', async () => {
    await pressControlAndFlush('Face warp');
    await dragOnStage(leftPoint, { x: 0.4, y: 0.4 }, rightPoint);
    expect(getParams().pushes).toMatchObject([{ from: leftPoint, to: rightPoint }]);
  });

  it('marks both eyes with one drag', async () => {
    await pressControlAndFlush('Big eyes');
    await dragOnStage(leftPoint, rightPoint);
    expect(getParams().centers).toEqual([leftPoint, rightPoint]);
  });

  it('moves the center with a screen reader action', async () => {
    await pressControlAndFlush('Bulge');
    await performStageActions('Move down');
    expect(getParams().center).toEqual({ x: 0.5, y: expect.closeTo(0.6) });
  });

  it('adds a face warp push at the screen reader cursor', async () => {
    await pressControlAndFlush('Face warp');
    await performStageActions('Push left');
    expect(getParams().pushes).toMatchObject([
      { from: { x: 0.5, y: 0.5 }, to: { x: expect.closeTo(0.45), y: 0.5 } },
    ]);
  });

  it('marks both eyes with the screen reader cursor', async () => {
    await pressControlAndFlush('Big eyes');
    await performStageActions('Mark an eye here', 'Move right', 'Mark an eye here');
    expect(getParams().centers).toMatchObject([{ x: 0.5 }, { x: expect.closeTo(0.6) }]);
  });

  it('mirrors in the chosen direction', async () => {
    await pressControlAndFlush('Mirror');
    await pressControlAndFlush('Mirror right to left');
    await waitForColor(RED_POINT, BLUE);
  });
});

describe('Red-eye', () => {
  const eyePoint = { x: 0.5, y: 0.5 };
  let editor;
  beforeEach(async () => {
    const getColor = (x, y) => (Math.hypot(x - 64, y - 64) < 3 ? RED : [220, 220, 220]);
    editor = await renderEditor({ photoBytes: encodePng(128, 128, getColor) });
    await openStage('Red-eye');
  });

  it('darkens a tapped red pupil', async () => {
    await waitForColor(eyePoint, RED);
    await tapStage(eyePoint);
    await waitFor(() => expect(getCanvasColor(eyePoint)[0]).toBeLessThan(40));
  });

  it('darkens the red pupil under the screen reader cursor', async () => {
    await waitForColor(eyePoint, RED);
    await performStageActions('Fix or restore the eye here');
    await waitFor(() => expect(getCanvasColor(eyePoint)[0]).toBeLessThan(40));
  });

  it('removes the correction when the eye is tapped again', async () => {
    await tapStage(eyePoint);
    await tapStage(eyePoint);
    expect(editor.getOperations()).toEqual([]);
  });

  it('shows a message when the tap finds no red', async () => {
    await tapStage({ x: 0.1, y: 0.1 });
    expect(await screen.findByText(/No red eye there/)).toBeOnTheScreen();
  });
});

describe('Focus', () => {
  const darkSidePoint = { x: 30.5 / 64, y: 0.5 };
  let editor;
  beforeEach(async () => {
    // A ramp from 64 to 192 between columns 29 and 34.
    const levels = [64, 87, 115, 141, 169, 192];
    const getColor = (x) => Array(3).fill(levels[clamp(x - 29, 0, levels.length - 1)]);
    editor = await renderEditor({ photoBytes: encodePng(64, 64, getColor) });
    await openStage('Focus');
  });

  it('steepens a blurred edge', async () => {
    await waitFor(() => expect(getCanvasColor(darkSidePoint)[0]).toBeGreaterThan(85));
    await pressControlAndFlush('Restore focus');
    await moveSlider('Blur size', 20);
    await waitFor(() => expect(getCanvasColor(darkSidePoint)[0]).toBeLessThan(80));
  });

  it('reads the blur size slider in tenths of a pixel', async () => {
    await moveSlider('Blur size', 25);
    expect(editor.getOperations()).toMatchObject([{ params: { blurSigma: 2.5, strength: 100 } }]);
  });
});

it('shows an error when the photo file of the draft is missing', async () => {
  const editor = await renderEditor();
  await editor.services.fileStore.remove(editor.getDraft().sourcePath);
  await editor.restartEditor();
  expect(await screen.findByText('The photo is no longer on this phone.')).toBeOnTheScreen();
});
