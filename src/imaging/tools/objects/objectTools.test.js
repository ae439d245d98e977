import sharp from 'sharp';

import { FRAME_STYLES } from '../../frames/frameStyles.js';
import { STICKER_LABELS } from '../../stickers/stickerCatalog.js';
import {
  BLUE,
  encodeQuadrants,
  expectColorNear,
  findPixels,
  GREEN,
  isColorNear,
  RED,
  YELLOW,
} from '../../testSupport/colorAssertions.js';
import {
  createEdit,
  createMask,
  decodePixels,
  encodePng,
  renderPixels,
  runtime,
} from '../../testSupport/testImages.js';

const GRAY = [128, 128, 128];
const WHITE = [255, 255, 255];
const HEART_RED = [244, 67, 54];
const GRAY_PHOTO = encodePng(128, 128, () => GRAY);
const QUADRANTS_PHOTO = encodeQuadrants(256, 128);

function renderTools(photoBytes, paramsByTool) {
  const operations = Object.entries(paramsByTool).map(([tool, params]) => ({ tool, params }));
  return renderPixels(photoBytes, createEdit(...operations));
}

function getMeanError(data, expectedData) {
  return (
    data.reduce((sum, value, index) => sum + Math.abs(value - expectedData[index]), 0) / data.length
  );
}

describe.each([
  ['text', { size: 0.3, text: 'Hi' }],
  ['sticker', {}],
  ['frame', {}],
])('%s', (tool, params) => {
  const original = decodePixels(QUADRANTS_PHOTO);

  it('is half opaque at strength 50', async () => {
    const opaque = await renderTools(QUADRANTS_PHOTO, { [tool]: params });
    const faded = await renderTools(QUADRANTS_PHOTO, { [tool]: { ...params, strength: 50 } });

    const changeRatio =
      getMeanError(faded.data, original.data) / getMeanError(opaque.data, original.data);
    expect(changeRatio).toBeCloseTo(0.5, 1);
  });

  it('is clipped to the selection', async () => {
    const mask = createMask({ colors: [{ rgb: RED, tolerance: 10 }] });
    const pixels = await renderPixels(QUADRANTS_PHOTO, createEdit({ tool, params, mask }));

    const [redCount, ...otherCounts] = [RED, GREEN, BLUE, YELLOW].map(
      (color) => findPixels(pixels, (pixel) => isColorNear(pixel, color, 0)).length,
    );
    expect(redCount).toBeLessThan(128 * 64 - 500);
    expect(otherCounts).toEqual(Array(3).fill(128 * 64));
  });
});

describe('text', () => {
  const isInk = (pixel) => Math.max(...pixel) < 100;

  function countInkRuns(pixels) {
    const columns = new Set(findPixels(pixels, isInk).map(({ x }) => x));
    return [...columns].filter((x) => !columns.has(x - 1)).length;
  }

  function renderCaption(text) {
    const photoBytes = encodePng(512, 128, () => GRAY);
    return renderTools(photoBytes, { text: { text, style: 'caption', size: 0.15 } });
  }

  it('joins the five letters of مرحبا into two groups', async () => {
    expect(countInkRuns(await renderCaption('مرحبا'))).toBeLessThanOrEqual(2);
  });

  it('draws the cake of "مرحبا 🎂" in color, to the left of the letters', async () => {
    const pixels = await renderCaption('مرحبا 🎂');

    const cakeColumns = findPixels(pixels, ([red, , blue]) => red - blue > 60).map(({ x }) => x);
    const letterColumns = findPixels(pixels, isInk).map(({ x }) => x);
    expect(cakeColumns.length).toBeGreaterThan(500);
    expect(letterColumns.length).toBeGreaterThan(500);
    expect(Math.max(...cakeColumns)).toBeLessThan(Math.min(...letterColumns));
  });

  it('draws the three separate strokes of the CJK character 川', async () => {
    expect(countInkRuns(await renderCaption('川'))).toBe(3);
  });

  it.each(['speech', 'thought', 'shout', 'comic', 'whisper'])(
    'points the tail of a %s bubble in its direction',
    async (style) => {
      const text = { text: 'Hi', style, size: 0.08, tail: { angle: 0, length: 400 } };
      const pixels = await renderTools(GRAY_PHOTO, { text });

      const columns = findPixels(pixels, (pixel) => !isColorNear(pixel, GRAY, 30)).map(
        ({ x }) => x - 64,
      );
      expect(Math.max(...columns)).toBeGreaterThan(36);
      expect(Math.min(...columns)).toBeGreaterThan(-24);
    },
  );

  it('puts white text on a dark bubble', async () => {
    const pixels = await renderTools(GRAY_PHOTO, {
      text: { text: 'Hi', size: 0.25, color: '#FFFFFF' },
    });

    expect(findPixels(pixels, (pixel) => isColorNear(pixel, WHITE)).length).toBeGreaterThan(100);
    expect(isInk(pixels.getPixel(64, 40))).toBe(true);
  });

  it('stays readable when the photo is flipped', async () => {
    const text = { text: 'Lp', style: 'plain', size: 0.4 };
    const unflipped = await renderTools(GRAY_PHOTO, { text });
    const flipped = await renderTools(GRAY_PHOTO, { text, crop: { isFlipped: true } });

    expect(getMeanError(flipped.data, unflipped.data)).toBeLessThan(0.1);
  });
});

describe('sticker', () => {
  it('draws every sticker as librsvg draws its SVG', async () => {
    const photoBytes = encodePng(96, 96, () => GRAY);
    await runtime.loadAssets();
    const { stickerSheet } = runtime.getAssets();
    const rows = stickerSheet.split('\n').map((line) => line.split('\t'));
    const mismatchedIds = [];
    for (const stickerId of Object.keys(STICKER_LABELS)) {
      const { data } = await renderTools(photoBytes, { sticker: { stickerId, size: 1 } });
      const [, viewBox, content] = rows.find(([id]) => id === stickerId);
      const svg = `<svg width="96" height="96"><rect width="96" height="96" fill="gray"/><svg viewBox="${viewBox}">${content}</svg></svg>`;
      const expectedData = await sharp(Buffer.from(svg)).raw().toBuffer();
      if (getMeanError(data, expectedData) > 1) mismatchedIds.push(stickerId);
    }

    expect(mismatchedIds).toEqual([]);
  });

  it('has edges at most 2 pixels wide in a 4096 px export', async () => {
    const pixels = await renderTools(
      encodePng(4096, 64, () => GRAY),
      { sticker: { size: 0.9 } },
    );

    const firstRow = { ...pixels, width: 2048, height: 1 };
    const edgePixels = findPixels(
      firstRow,
      (pixel) => !isColorNear(pixel, GRAY) && !isColorNear(pixel, HEART_RED),
    );
    expectColorNear(pixels.getPixel(2047, 0), HEART_RED);
    expect(edgePixels.length).toBeLessThanOrEqual(2);
  });

  it('is mirrored when isFlipped is set', async () => {
    const sticker = { stickerId: 'rainbow', size: 1 };
    const unflipped = await renderTools(GRAY_PHOTO, { sticker });
    const flipped = await renderTools(GRAY_PHOTO, { sticker: { ...sticker, isFlipped: true } });

    expect(flipped.getPixel(122, 5)).toEqual(GRAY);
    expectColorNear(flipped.getPixel(5, 5), unflipped.getPixel(122, 5));
  });
});

describe('frame', () => {
  it.each(Object.keys(FRAME_STYLES))(
    'draws %s in the chosen color around a clear center',
    async (style) => {
      const pixels = await renderTools(GRAY_PHOTO, { frame: { style, color: '#0000FF' } });

      const bluePixels = findPixels(pixels, ([red, , blue]) => blue - red > 100);
      expect(bluePixels.length).toBeGreaterThan(300);
      expect(bluePixels.filter(({ x, y }) => Math.hypot(x - 64, y - 64) < 36)).toEqual([]);
    },
  );
});

describe('crop', () => {
  it('copies the pixels of the box exactly', async () => {
    const photoBytes = encodePng(256, 128, (x, y) => [x, y, (x * y) % 256]);
    const box = { x: 0.251, y: 0.25, width: 0.5, height: 0.5 };

    const { data } = await renderTools(photoBytes, { crop: { box } });

    const expectedData = await sharp(photoBytes)
      .extract({ left: 64, top: 32, width: 128, height: 64 })
      .ensureAlpha()
      .raw()
      .toBuffer();
    expect(expectedData.equals(data)).toBe(true);
  });

  it.each([
    [{ quarterTurns: 1 }, [128, 256], BLUE],
    [{ quarterTurns: 2 }, [256, 128], YELLOW],
    [{ quarterTurns: 3 }, [128, 256], GREEN],
    [{ isFlipped: true }, [256, 128], GREEN],
    [{ strength: 50 }, [128, 64], RED],
    [{ strength: 0 }, [128, 64], RED],
  ])('with %j has the size %j and the top left color %j', async (crop, size, color) => {
    const { width, height, getPixel } = await renderTools(QUADRANTS_PHOTO, { crop });

    expect([width, height]).toEqual(size);
    expectColorNear(getPixel(8, 8), color);
  });

  it('leaves no empty corner when it straightens', async () => {
    const pixels = await renderTools(
      encodePng(256, 128, () => GRAY),
      { crop: { straightenDegrees: 20 } },
    );

    expect(findPixels(pixels, (pixel) => !isColorNear(pixel, GRAY))).toEqual([]);
  });
});
