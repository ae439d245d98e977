import { getMaxError, getMeanError, reducePixels } from '../testSupport/pixelMath.js';
import { loadSamplePhoto } from '../testSupport/samplePhotos.js';
import {
  createEdit,
  createMask,
  decodePixels,
  encodePng,
  renderPixels,
} from '../testSupport/testImages.js';
import { openTestPreview } from '../testSupport/testPreview.js';
import { getTool, TOOL_NAMES } from './registry.js';

const SIZE = 64;
const PIXEL_TOOL_NAMES = TOOL_NAMES.filter((name) => getTool(name).kind === 'pixel');
const TWO_WAY_TOOL_NAMES = [
  'brightness',
  'contrast',
  'saturation',
  'temperature',
  'hue',
  'highlights',
  'shadows',
];
const FINE_TEXTURE_TOOL_NAMES = ['sketch', 'ink', 'cartoon', 'halftone', 'grain', 'emboss'];

// These tools do nothing until the user has touched the photo.
const TOUCH_PARAMS = {
  faceWarp: { pushes: [{ from: { x: 0.45, y: 0.5 }, to: { x: 0.55, y: 0.5 }, radius: 0.3 }] },
  redEye: { eyes: [{ x: 0.5, y: 0.5, radius: 0.4 }] },
};

function createToolEdit(tool, { strength = 80, mask } = {}) {
  return createEdit({ tool, params: { ...TOUCH_PARAMS[tool], strength }, mask });
}

function getLeftHalf(pixels) {
  return { ...pixels, width: SIZE / 2 };
}

function getRightHalf(pixels) {
  return { ...getLeftHalf(pixels), getPixel: (x, y) => pixels.getPixel(x + SIZE / 2, y) };
}

function renderOnRightHalf(photoBytes, tool) {
  const bitmap = encodePng(SIZE, SIZE, (x) => [x < SIZE / 2 ? 0 : 255, 0, 0]);
  const edit = createToolEdit(tool, { mask: createMask({ brushBitmapUri: 'right.png' }) });
  return renderPixels(photoBytes, edit, { readBrushBitmap: () => bitmap });
}

let photoBytes;
let original;
let stripBytes;

beforeAll(async () => {
  photoBytes = await loadSamplePhoto('paint-brushes', SIZE, SIZE);
  original = decodePixels(photoBytes);
  // Tools scale with the long edge, so a strip has a real photo's proportions in few pixels.
  stripBytes = await loadSamplePhoto('paint-brushes', 2048, 16);
});

describe.each(PIXEL_TOOL_NAMES)('%s', (tool) => {
  it('changes nothing at neutral strength', async () => {
    const strength = TWO_WAY_TOOL_NAMES.includes(tool) ? 50 : 0;

    const output = await renderPixels(photoBytes, createToolEdit(tool, { strength }));

    expect(getMaxError(output, original)).toBe(0);
  });

  it('changes only the pixels inside the mask', async () => {
    const output = await renderOnRightHalf(photoBytes, tool);

    expect(getMaxError(getRightHalf(output), getRightHalf(original))).toBeGreaterThan(8);
    expect(getMaxError(getLeftHalf(output), getLeftHalf(original))).toBe(0);
  });

  it('previews as it exports when another operation follows', async () => {
    const params = { ...TOUCH_PARAMS[tool], strength: 80 };
    const edit = createEdit({ tool, params }, { tool: 'negative' });
    const { showEdit } = await openTestPreview(photoBytes);

    expect(getMeanError(showEdit(edit), await renderPixels(photoBytes, edit))).toBeLessThan(0.5);
  });

  it('has a half-size preview that matches the downscaled export', async () => {
    const edit = createToolEdit(tool);
    const factor = FINE_TEXTURE_TOOL_NAMES.includes(tool) ? 4 : 1;
    const { showEdit } = await openTestPreview(stripBytes);

    const previewed = reducePixels(showEdit(edit, { width: 1024, height: 8 }), factor);
    const exported = reducePixels(await renderPixels(stripBytes, edit), 2 * factor);

    expect(getMeanError(previewed, exported)).toBeLessThanOrEqual(3);
  });
});
