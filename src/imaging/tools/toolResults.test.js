import fc from 'fast-check';
import sharp from 'sharp';
import { getMean, getMeanError, getPsnr, isGray } from '../testSupport/pixelMath.js';
import { loadSamplePhoto } from '../testSupport/samplePhotos.js';
import { createEdit, decodePixels, encodePng, renderPixels } from '../testSupport/testImages.js';
import { openTestPreview } from '../testSupport/testPreview.js';

const SIZE = 64;
// Red and green give each pixel's position, so a distortion's output shows where it read from.
const POSITION_PHOTO = encodePng(SIZE, SIZE, (x, y) => [4 * x, 4 * y, 0]);

function applyTool(photoBytes, tool, params) {
  return renderPixels(photoBytes, createEdit({ tool, params }));
}

async function mapColor(rgb, tool, params) {
  return (
    await applyTool(
      encodePng(8, 8, () => rgb),
      tool,
      params,
    )
  ).getPixel(4, 4);
}

describe('color tools', () => {
  it('blackAndWhite gives a gray', async () => {
    expect(isGray(await mapColor([200, 30, 30], 'blackAndWhite'))).toBe(true);
  });

  it('sepia turns blue to brown', async () => {
    const [red, green, blue] = await mapColor([60, 120, 220], 'sepia');

    expect([red > green, green > blue]).toEqual([true, true]);
  });

  it('negative mixes with the photo by strength', async () => {
    expect(await mapColor([255, 0, 55], 'negative', { strength: 20 })).toEqual([204, 51, 84]);
  });

  it('duotone maps black to the chosen shadow color', async () => {
    expect(await mapColor([0, 0, 0], 'duotone', { shadowColor: '#102030' })).toEqual([16, 32, 48]);
  });

  it.each([
    ['brightness', [120, 120, 120]],
    ['contrast', [180, 180, 180]],
    ['saturation', [160, 100, 100]],
    ['temperature', [120, 120, 120]],
    ['highlights', [190, 190, 190]],
    ['shadows', [50, 50, 50]],
  ])('%s lowers the red of %j below 50 and raises it above 50', async (tool, rgb) => {
    expect((await mapColor(rgb, tool, { strength: 10 }))[0]).toBeLessThan(rgb[0] - 10);
    expect((await mapColor(rgb, tool, { strength: 90 }))[0]).toBeGreaterThan(rgb[0] + 10);
  });
});

describe('blur', () => {
  it.each([
    [25, 5],
    [100, 20],
  ])('at strength %i has a sigma of %i pixels on a 1000 px photo', async (strength, sigma) => {
    const stepEdge = encodePng(1000, 16, (x) => (x < 500 ? [0, 0, 0] : [255, 255, 255]));

    const output = await applyTool(stepEdge, 'blur', { strength });

    // One sigma past an edge, a Gaussian has risen to 84.1%.
    const level = getMean([499, 500].map((x) => output.getPixel(x + sigma, 8)[0])) / 255;
    expect(Math.abs(level - 0.841)).toBeLessThan(0.02);
  });
});

describe('distortions', () => {
  it.each([
    ['leftToRight', [60, 10], [3, 10]],
    ['rightToLeft', [3, 10], [60, 10]],
    ['topToBottom', [10, 60], [10, 3]],
    ['bottomToTop', [10, 3], [10, 60]],
  ])('mirror %s shows at %j the pixel from %j', async (direction, target, [x, y]) => {
    const output = await applyTool(POSITION_PHOTO, 'mirror', { direction });

    expect(output.getPixel(...target)).toEqual([4 * x, 4 * y, 0]);
  });

  it('faceWarp moves the pixel under the finger to the end of the drag', async () => {
    const from = { x: 20.5 / SIZE, y: 30.5 / SIZE };
    const to = { x: 34.5 / SIZE, y: 36.5 / SIZE };

    const output = await applyTool(POSITION_PHOTO, 'faceWarp', {
      pushes: [{ from, to, radius: 0.1 }],
    });

    expect(output.getPixel(34, 36)).toEqual([4 * 20, 4 * 30, 0]);
  });

  it.each(['bulge', 'pinch', 'swirl'])('%s leaves pixels past its radius', async (tool) => {
    const output = await applyTool(POSITION_PHOTO, tool, { radius: 0.25 });

    expect(output.getPixel(14, 32)).toEqual([4 * 14, 4 * 32, 0]);
  });
});

describe('redEye', () => {
  const SKIN = [225, 165, 140];
  const CATCHLIGHT = [255, 245, 245];
  const EYE_PHOTO = encodePng(200, 100, (x, y) => {
    const distance = Math.hypot(x - 60, y - 50);
    if (distance < 2) {
      return CATCHLIGHT;
    }
    return distance < 7 ? [200, 40, 50] : SKIN;
  });

  async function correctEye() {
    const { preview } = await openTestPreview(EYE_PHOTO);
    const eye = preview.findRedEye(createEdit(), { point: { x: 69 / 200, y: 0.5 } });
    return applyTool(EYE_PHOTO, 'redEye', { eyes: [eye] });
  }

  it('darkens the whole pupil after a tap just beside it', async () => {
    expect((await correctEye()).getPixel(54, 50)).toEqual([0.8 * 40, 40, 50]);
  });

  it('keeps the catchlight', async () => {
    expect((await correctEye()).getPixel(60, 50)).toEqual(CATCHLIGHT);
  });

  it('keeps the skin around the pupil', async () => {
    expect((await correctEye()).getPixel(70, 50)).toEqual(SKIN);
  });

  it('finds no eye at a tap on skin', async () => {
    const { preview } = await openTestPreview(EYE_PHOTO);

    expect(preview.findRedEye(createEdit(), { point: { x: 0.8, y: 0.5 } })).toBeNull();
  });
});

describe('focus', () => {
  // Uniform integers from -4 to 4 have a standard deviation of 1% of 255.
  function addNoise({ width, height, getPixel }) {
    const noise = fc.sample(fc.noBias(fc.integer({ min: -4, max: 4 })), {
      seed: 1,
      numRuns: 3 * width * height,
    });
    return encodePng(width, height, (x, y) => getPixel(x, y).map((value) => value + noise.pop()));
  }

  it.each([1.5, 2.5])('gains 1.5 dB on a noisy photo blurred with sigma %d', async (blurSigma) => {
    const sharpBytes = await loadSamplePhoto('astronaut', 128, 128);
    const blur = { sigma: blurSigma, precision: 'float', minAmplitude: 0.001 };
    const blurredBytes = addNoise(decodePixels(await sharp(sharpBytes).blur(blur).toBuffer()));
    const original = decodePixels(sharpBytes);

    const restored = await applyTool(blurredBytes, 'focus', { blurSigma });

    const gain = getPsnr(restored, original) - getPsnr(decodePixels(blurredBytes), original);
    expect(gain).toBeGreaterThanOrEqual(1.5);
  });
});

it('pixelate has the same cells in a preview that is not a power of two smaller', async () => {
  const photoBytes = await loadSamplePhoto('paint-brushes', 1600, 160);
  const edit = createEdit({ tool: 'pixelate', params: { strength: 100 } });
  const getCells = ({ width, getPixel }) => ({
    width: 20,
    height: 2,
    getPixel: (x, y) => getPixel(((x + 0.5) * width) / 20, ((y + 0.5) * width) / 20),
  });

  const previewed = await renderPixels(photoBytes, edit, { maxEdge: 1000 });
  const exported = await renderPixels(photoBytes, edit);

  expect(getMeanError(getCells(previewed), getCells(exported))).toBeLessThan(1.5);
});
