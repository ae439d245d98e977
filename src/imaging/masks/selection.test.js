import { getDeltaE, getMaxError, getMean, mapPixels } from '../testSupport/pixelMath.js';
import { loadSamplePhoto } from '../testSupport/samplePhotos.js';
import {
  createEdit,
  createMask,
  decodePixels,
  encodePng,
  renderPixels,
} from '../testSupport/testImages.js';
import { openTestPreview } from '../testSupport/testPreview.js';
import { isDistinctColor } from './colorDistance.js';

const SIZE = 64;
const RED = [200, 30, 30];
const BLUE = [30, 60, 200];
const RED_MASK = createMask({ colors: [{ rgb: RED, tolerance: 30 }] });
// Red on the left, blue on the right.
const SPLIT_PHOTO = encodePng(SIZE, SIZE, (x) => (x < SIZE / 2 ? RED : BLUE));

const invertColor = (rgb) => rgb.map((channel) => 255 - channel);

describe('color masks', () => {
  const getRampColor = (x, y) => [130 + 2 * (x % 60), 2 * y, (7 * (x + y)) % 90];

  it.each([1, 3, 64])('select the pixels within tolerance × 0.5 of %i colors', async (count) => {
    const colors = Array.from({ length: count }, (_, index) => ({
      rgb: [200 - index, 30 + index, 30],
      tolerance: 30 - (index % 20),
    }));
    const edit = createEdit({ tool: 'negative', mask: createMask({ colors }) });
    function getPixel(x, y) {
      const color = getRampColor(x, y);
      const isMatch = colors.some(({ rgb, tolerance }) => getDeltaE(color, rgb) <= tolerance / 2);
      return isMatch ? invertColor(color) : color;
    }

    const output = await renderPixels(encodePng(SIZE, SIZE, getRampColor), edit);

    expect(getMaxError(output, { getPixel })).toBe(0);
  });

  it.each([
    ['near black', [6, 9, 4]],
    ['dark blue', [14, 20, 52]],
    ['green', [40, 160, 70]],
    ['near white', [244, 240, 235]],
  ])('have an exact boundary around %s', async (_name, rgb) => {
    // Every color of a cube with 16 levels a side, around the picked color.
    const getCubeColor = (x, y) =>
      [x % 16, y % 16, 4 * Math.floor(x / 16) + Math.floor(y / 16)].map(
        (offset, channel) => Math.max(0, rgb[channel] - 8) + offset,
      );
    const mask = createMask({ colors: [{ rgb, tolerance: 6 }] });
    function getPixel(x, y) {
      const color = getCubeColor(x, y);
      return getDeltaE(color, rgb) <= 3 ? invertColor(color) : color;
    }

    const output = await renderPixels(
      encodePng(SIZE, SIZE, getCubeColor),
      createEdit({ tool: 'negative', mask }),
    );

    expect(getMaxError(output, { getPixel })).toBe(0);
  });

  it('select only the exact color at tolerance 0', async () => {
    const photoBytes = encodePng(2, 1, (x) => [200 + x, 30, 30]);
    const mask = createMask({ colors: [{ rgb: RED, tolerance: 0 }] });

    const output = await renderPixels(photoBytes, createEdit({ tool: 'negative', mask }));

    expect(mapPixels(output, output.getPixel)).toEqual([invertColor(RED), [201, 30, 30]]);
  });

  it('read the source colors after an earlier color effect', async () => {
    const edit = createEdit({ tool: 'negative' }, { tool: 'negative', mask: RED_MASK });

    expect((await renderPixels(SPLIT_PHOTO, edit)).getPixel(8, 8)).toEqual(RED);
  });

  it('follow an earlier distortion', async () => {
    const edit = createEdit({ tool: 'mirror' }, { tool: 'negative', mask: RED_MASK });

    expect((await renderPixels(SPLIT_PHOTO, edit)).getPixel(56, 8)).toEqual(invertColor(RED));
  });

  it.each([
    [true, false, RED],
    [false, true, RED],
    [true, true, invertColor(RED)],
  ])(
    'with inverted %s and isMaskInverted %s leave red as %j',
    async (inverted, isMaskInverted, expected) => {
      const edit = createEdit({
        tool: 'negative',
        mask: { ...RED_MASK, inverted },
        isMaskInverted,
      });

      expect((await renderPixels(SPLIT_PHOTO, edit)).getPixel(8, 8)).toEqual(expected);
    },
  );
});

it('blends by max(brush, colorMatch × (1 − eraser))', async () => {
  const getCoverage = (x, y) => [4 * y, 8 * (x % 32), 0];
  const edit = createEdit({ tool: 'negative', mask: { ...RED_MASK, brushBitmapUri: 'brush.png' } });
  function getPixel(x, y) {
    const [brush, eraser] = getCoverage(x, y).map((value) => value / 255);
    const isRed = x < SIZE / 2;
    const selection = Math.max(brush, Number(isRed) * (1 - eraser));
    return (isRed ? RED : BLUE).map((value) => selection * (255 - value) + (1 - selection) * value);
  }

  const readBrushBitmap = () => encodePng(SIZE, SIZE, getCoverage);
  const output = await renderPixels(SPLIT_PHOTO, edit, { readBrushBitmap });

  // Rounding to 8 bits is the only error.
  expect(getMaxError(output, { getPixel })).toBeLessThan(0.501);
});

describe('color picking', () => {
  it('averages 5×5 pixels', async () => {
    const photoBytes = encodePng(SIZE, SIZE, (x, y) => [x === 34 && y === 30 ? 250 : 0, 0, 0]);
    const { preview } = await openTestPreview(photoBytes);

    expect(preview.sampleColor(createEdit(), { point: { x: 0.5, y: 0.5 } })).toEqual([10, 0, 0]);
  });

  it('reads the nearest pixels at a point outside the photo', async () => {
    const { preview } = await openTestPreview(SPLIT_PHOTO);

    expect(preview.sampleColor(createEdit(), { point: { x: 1.4, y: -0.2 } })).toEqual(BLUE);
  });

  it('selects 90% of a shaded red bowl, and at most 5% of the rest, with one tap', async () => {
    const photoBytes = await loadSamplePhoto('red-bowl', 240, 162);
    const photo = decodePixels(photoBytes);
    const { preview, showEdit } = await openTestPreview(photoBytes);

    const shades = preview.pickShades(createEdit(), { point: { x: 0.3, y: 0.5 }, tolerance: 30 });
    const mask = createMask({ colors: shades.map((rgb) => ({ rgb, tolerance: 30 })) });
    const output = showEdit(createEdit({ tool: 'negative', mask }));

    const pixels = mapPixels(photo, (x, y) => {
      const [red, green, blue] = photo.getPixel(x, y);
      const isRed = red > 50 && red > 2 * Math.max(green, blue);
      return { isRed, isSelected: output.getPixel(x, y)[0] !== red };
    });
    const getSelectedShare = (subset) =>
      getMean(subset.map(({ isSelected }) => Number(isSelected)));
    expect(getSelectedShare(pixels.filter(({ isRed }) => isRed))).toBeGreaterThanOrEqual(0.9);
    expect(getSelectedShare(pixels.filter(({ isRed }) => !isRed))).toBeLessThanOrEqual(0.05);
  });

  it.each([
    [[205, 35, 30], false],
    [[170, 30, 30], true],
  ])('treats %j as distinct from red during a drag: %s', (rgb, expected) => {
    expect(isDistinctColor(rgb, [BLUE, RED])).toBe(expected);
  });
});

describe('getSelectionBounds', () => {
  it('returns the box around the selection', async () => {
    const { preview } = await openTestPreview(SPLIT_PHOTO);

    const bounds = preview.getSelectionBounds(createEdit(), {
      mask: RED_MASK,
      isMaskInverted: true,
    });

    expect(bounds).toEqual({ x: 0.5, y: 0, width: 0.5, height: 1 });
  });

  it('returns null for an empty selection', async () => {
    const { preview } = await openTestPreview(SPLIT_PHOTO);

    expect(preview.getSelectionBounds(createEdit(), { mask: createMask() })).toBeNull();
  });
});

describe('brush strokes', () => {
  // A vertical stroke at x = 26 that covers columns 14 to 38, across the border at 32.
  async function paintStroke({ mask = createMask(), isMaskInverted, ...brush } = {}) {
    const { preview, showEdit } = await openTestPreview(SPLIT_PHOTO);
    const getEdit = (stepMask) => createEdit({ tool: 'negative', mask: stepMask, isMaskInverted });
    const stroke = preview.beginStroke(getEdit(mask), {
      mask,
      radius: 0.2,
      softness: 0.1,
      ...brush,
    });
    [0.1, 0.9].forEach((y) => stroke.extend({ x: 0.41, y }));
    const during = showEdit(getEdit(mask), { selection: { mask, operationId: 'op0', stroke } });
    stroke.commit('stroke.png');
    const bitmapBytes = preview.encodeBrushBitmap('stroke.png');
    const edit = getEdit({ ...mask, brushBitmapUri: 'stroke.png' });
    return { during, after: showEdit(edit), edit, bitmapBytes };
  }

  it('select the whole path between two distant touch points', async () => {
    const { after } = await paintStroke();

    expect([after.getPixel(26, 32), after.getPixel(5, 32)]).toEqual([invertColor(RED), RED]);
  });

  it('select partly in the soft edge', async () => {
    const [red] = (await paintStroke({ softness: 1 })).after.getPixel(18, 32);

    expect(red).toBeGreaterThan(75);
    expect(red).toBeLessThan(180);
  });

  it('erase color matches', async () => {
    const { after } = await paintStroke({ mask: RED_MASK, isEraser: true });

    expect([after.getPixel(26, 32), after.getPixel(5, 32)]).toEqual([RED, invertColor(RED)]);
  });

  it.each([
    [false, invertColor(BLUE)],
    [true, BLUE],
  ])('with shouldSnapToEdges %s leave %j past an edge', async (shouldSnapToEdges, expected) => {
    const { after } = await paintStroke({ shouldSnapToEdges });

    expect([after.getPixel(30, 32), after.getPixel(34, 32)]).toEqual([invertColor(RED), expected]);
  });

  it.each([
    ['the brush', {}],
    ['the eraser', { mask: RED_MASK, isEraser: true }],
    ['an inverted mask', { isMaskInverted: true }],
  ])('look the same before and after release, for %s', async (_, options) => {
    const { during, after } = await paintStroke({ softness: 0.6, ...options });

    expect(getMaxError(during, after)).toBeLessThanOrEqual(3);
  });

  it('export as they were previewed', async () => {
    const { after, edit, bitmapBytes } = await paintStroke({ softness: 0.6 });

    const exported = await renderPixels(SPLIT_PHOTO, edit, { readBrushBitmap: () => bitmapBytes });

    expect(getMaxError(exported, after)).toBe(0);
  });
});
