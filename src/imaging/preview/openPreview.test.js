import { getMaxError, getMeanError, isGray } from '../testSupport/pixelMath.js';
import { countLeakedObjects, countSkiaCalls } from '../testSupport/skiaSpies.js';
import {
  createEdit,
  createMask,
  decodePixels,
  drawPicturePixels,
  encodePng,
  renderPixels,
  runtime,
} from '../testSupport/testImages.js';
import { openTestPreview } from '../testSupport/testPreview.js';
import { openPreview } from './openPreview.js';

const VIEW = { width: 64, height: 64 };
const PHOTO_BYTES = encodePng(64, 64, (x, y) => [4 * x, 4 * y, 90]);
const COLOR_MASK = createMask({ colors: [{ rgb: [200, 40, 90], tolerance: 60 }] });
const ONE_DRAW = { drawCount: 1, passCount: 0, readbackCount: 0, compileCount: 0 };

function createHistory(length) {
  const tools = ['sepia', 'bulge', 'contrast', 'blur', 'saturation'];
  return Array.from({ length }, (_, index) => ({
    tool: tools[index % tools.length],
    params: { strength: 60 },
    mask: index % 3 === 0 ? COLOR_MASK : undefined,
  }));
}

async function countTickCalls(getOperations, liveOperationId) {
  const { preview } = await openTestPreview(PHOTO_BYTES);
  const recordTick = (strength) =>
    preview.record(createEdit(...getOperations(strength)), { ...VIEW, liveOperationId }).dispose();
  recordTick(70);
  return countSkiaCalls(() => recordTick(71));
}

describe('a strength tick', () => {
  it.each([0, 10, 30, 199])('is one draw after %i earlier operations', async (depth) => {
    const getOperations = (strength) => [
      ...createHistory(depth),
      { tool: 'brightness', params: { strength }, mask: COLOR_MASK },
    ];

    expect(await countTickCalls(getOperations, `op${depth}`)).toEqual(ONE_DRAW);
  });

  it('is one draw on the first of 30 operations', async () => {
    const getOperations = (strength) => [
      { tool: 'hue', params: { strength } },
      ...createHistory(29),
    ];

    expect(await countTickCalls(getOperations, 'op0')).toEqual(ONE_DRAW);
  });

  it('is one draw on a multi-pass tool', async () => {
    const getOperations = (strength) => [{ tool: 'sketch', params: { strength } }];

    expect(await countTickCalls(getOperations, 'op0')).toEqual(ONE_DRAW);
  });

  it('is one draw on a distortion that precedes a masked operation', async () => {
    const getOperations = (strength) => [
      { tool: 'bulge', params: { strength } },
      { tool: 'sepia', mask: COLOR_MASK },
    ];

    expect(await countTickCalls(getOperations, 'op0')).toEqual(ONE_DRAW);
  });

  it('omits a later masked distortion', async () => {
    const { showEdit } = await openTestPreview(PHOTO_BYTES);
    const edit = createEdit({ tool: 'sepia' }, { tool: 'mirror', mask: COLOR_MASK });

    const output = showEdit(edit, { liveOperationId: 'op0' });

    expect(getMaxError(output, showEdit({ ...edit, cursor: 1 }))).toBe(0);
  });

  it('replays a frame as one picture', async () => {
    const getOperations = (strength) => [{ tool: 'hue', params: { strength } }, { tool: 'frame' }];

    expect(await countTickCalls(getOperations, 'op0')).toEqual({ ...ONE_DRAW, drawCount: 2 });
  });
});

it('makes the same calls for a brush move on the 200th stroke as on the first', async () => {
  const { preview } = await openTestPreview(PHOTO_BYTES);
  const edit = createEdit();
  const callCounts = [];
  let mask = createMask();

  for (let index = 0; index < 200; index++) {
    const stroke = preview.beginStroke(edit, { mask, radius: 0.2, softness: 0.5 });
    const selection = { mask, stroke, isOverlayVisible: true };
    const moveBrush = (x) => {
      stroke.extend({ x, y: 0.5 });
      preview.record(edit, { ...VIEW, selection }).dispose();
    };
    moveBrush(0.2);
    callCounts.push(countSkiaCalls(() => moveBrush(0.3)));
    stroke.commit(`stroke${index}`);
    mask = createMask({ brushBitmapUri: `stroke${index}` });
  }

  expect(callCounts[199]).toEqual({ ...callCounts[0], passCount: 0 });
});

describe('record', () => {
  it('matches the export for a history of masked effects and distortions', async () => {
    const edit = createEdit(...createHistory(12));
    const { showEdit } = await openTestPreview(PHOTO_BYTES);

    expect(getMeanError(showEdit(edit), await renderPixels(PHOTO_BYTES, edit))).toBeLessThan(0.5);
  });

  it('runs one pass per operation on the first frame of a long history', async () => {
    const edit = createEdit(...new Array(40).fill({ tool: 'bulge', mask: COLOR_MASK }));
    const { preview } = await openTestPreview(PHOTO_BYTES);

    expect(countSkiaCalls(() => preview.record(edit, VIEW).dispose()).passCount).toBe(40);
  });

  it('omits later distortions while a mask is edited', async () => {
    const { showEdit } = await openTestPreview(PHOTO_BYTES);
    const edit = createEdit({ tool: 'sepia', mask: COLOR_MASK }, { tool: 'mirror' });

    const output = showEdit(edit, { selection: { mask: COLOR_MASK, operationId: 'op0' } });

    expect(getMaxError(output, showEdit({ ...edit, cursor: 1 }))).toBe(0);
  });

  it('returns to the earlier pixels when the cursor moves back', async () => {
    const edit = createEdit(...createHistory(4));
    const { showEdit } = await openTestPreview(PHOTO_BYTES);
    const before = showEdit({ ...edit, cursor: 3 });

    showEdit(edit);

    expect(getMaxError(showEdit({ ...edit, cursor: 3 }), before)).toBe(0);
  });

  it('shows the source with isOriginal', async () => {
    const { showEdit } = await openTestPreview(PHOTO_BYTES);

    const output = showEdit(createEdit({ tool: 'sepia' }, { tool: 'sticker' }), {
      isOriginal: true,
    });

    expect(getMaxError(output, decodePixels(PHOTO_BYTES))).toBe(0);
  });

  it('tints only the selection red with isOverlayVisible', async () => {
    const { showEdit } = await openTestPreview(PHOTO_BYTES);
    const mask = createMask({ colors: [{ rgb: [0, 252, 90], tolerance: 30 }] });

    const output = showEdit(createEdit(), { selection: { mask, isOverlayVisible: true } });

    expect(output.getPixel(0, 63)[0]).toBeGreaterThan(120);
    expect(output.getPixel(0, 0)).toEqual([0, 0, 90]);
  });

  it('resolves single source pixels at a high pixelRatio', async () => {
    const stripes = encodePng(2048, 8, (x) => [255 * (x % 2), 0, 0]);
    const { preview } = await openTestPreview(stripes);
    const view = { width: 2048 / 3, height: 8 / 3, pixelRatio: 3 };

    const output = drawPicturePixels(preview.record(createEdit(), view), { width: 2, height: 1 });

    expect([output.getPixel(0, 0)[0], output.getPixel(1, 0)[0]]).toEqual([255, 0]);
  });

  it('applies a brush bitmap that loads after the first frame', async () => {
    const readBrushBitmap = async () => encodePng(8, 8, () => [255, 0, 0]);
    const { preview, showEdit } = await openTestPreview(PHOTO_BYTES, { readBrushBitmap });
    const edit = createEdit({ tool: 'negative', mask: createMask({ brushBitmapUri: 'all.png' }) });
    showEdit(edit);

    await preview.load(edit);

    expect(showEdit(edit).getPixel(0, 0)).toEqual([255, 255, 165]);
  });
});

it('centers the magnifier on the point, without color effects', async () => {
  const { preview } = await openTestPreview(PHOTO_BYTES);
  const options = { point: { x: 10.5 / 64, y: 40.5 / 64 }, size: 33, span: 0.1 };

  const picture = preview.recordMagnifier(createEdit({ tool: 'negative' }), options);

  expect(drawPicturePixels(picture, VIEW).getPixel(16, 16)).toEqual([40, 160, 90]);
});

it('centers the detail view on the point, with the operation applied', async () => {
  const { preview } = await openTestPreview(PHOTO_BYTES);
  const options = {
    operationId: 'op0',
    point: { x: 10.5 / 64, y: 40.5 / 64 },
    width: 33,
    height: 33,
  };

  const picture = preview.recordDetail(createEdit({ tool: 'negative' }), options);

  expect(drawPicturePixels(picture, VIEW).getPixel(16, 16)).toEqual([215, 95, 165]);
});

it('renders an effect thumbnail from the photo', async () => {
  const { preview } = await openTestPreview(PHOTO_BYTES);

  const [, base64] = preview.renderEffectThumbnail({ tool: 'blackAndWhite' }).split(',');

  const thumbnail = decodePixels(Buffer.from(base64, 'base64'));
  expect(isGray(thumbnail.getPixel(180, 180))).toBe(true);
  expect(thumbnail.getPixel(180, 180)[0]).toBeGreaterThan(thumbnail.getPixel(10, 10)[0] + 150);
});

it('disposes every image, surface, shader and picture with the preview', async () => {
  const edit = createEdit(...createHistory(20), { tool: 'sticker', mask: COLOR_MASK });

  const leakedCount = await countLeakedObjects(async () => {
    const preview = await openPreview(runtime, { photoBytes: PHOTO_BYTES });
    preview.record(edit, VIEW).dispose();
    preview.renderEffectThumbnail({ tool: 'bloom' });
    preview.encodeJpeg(edit, 32);
    preview.pickShades(edit, { point: { x: 0.5, y: 0.5 }, tolerance: 30 });
    const stroke = preview.beginStroke(edit, { mask: COLOR_MASK, radius: 0.1, softness: 0.5 });
    stroke.extend({ x: 0.5, y: 0.5 });
    stroke.commit('stroke.png');
    preview.dispose();
  });

  expect(leakedCount).toBe(0);
});
