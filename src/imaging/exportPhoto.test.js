import sharp from 'sharp';
import { exportPhoto } from './exportPhoto.js';
import { getMaxError } from './testSupport/pixelMath.js';
import { countLeakedObjects } from './testSupport/skiaSpies.js';
import { createEdit, encodePng, renderPixels, runtime } from './testSupport/testImages.js';

const photoBytes = encodePng(96, 64, (x, y) => [2 * x, 4 * y, 90]);
const edit = createEdit({ tool: 'swirl' }, { tool: 'blur' }, { tool: 'bloom' }, { tool: 'sepia' });

async function getExportMetadata(sourceBytes) {
  const { bytes } = await exportPhoto(runtime, { photoBytes: sourceBytes, edit });
  return sharp(Buffer.from(bytes)).metadata();
}

function exportAndAbort() {
  const controller = new AbortController();
  const onProgress = (fraction) => fraction > 0.3 && controller.abort();
  return exportPhoto(runtime, { photoBytes, edit, onProgress, signal: controller.signal });
}

it('writes a JPEG of the source size', async () => {
  const metadata = await getExportMetadata(photoBytes);

  expect(metadata).toMatchObject({ format: 'jpeg', width: 96, height: 64 });
});

it('writes no EXIF data', async () => {
  const taggedBytes = await sharp(photoBytes)
    .withExif({ IFD0: { Make: 'Camera' } })
    .jpeg()
    .toBuffer();

  expect((await getExportMetadata(taggedBytes)).exif).toBeUndefined();
});

it('limits the long edge to 4096 pixels', async () => {
  const output = await renderPixels(
    encodePng(8192, 8, () => [0, 0, 0]),
    createEdit(),
  );

  expect([output.width, output.height]).toEqual([4096, 4]);
});

it('averages every source pixel when maxEdge reduces the photo', async () => {
  const stripes = encodePng(256, 64, (x) => [x % 8 === 0 ? 240 : 0, 0, 0]);

  const output = await renderPixels(stripes, createEdit(), { maxEdge: 32 });

  expect(output.getPixel(16, 4)).toEqual([240 / 8, 0, 0]);
});

it('leaves no seam between the tiles of a large photo', async () => {
  const create = { width: 1500, height: 1500, channels: 3, background: '#102030' };

  const output = await renderPixels(await sharp({ create }).png().toBuffer(), createEdit());

  expect(getMaxError({ ...output, width: 1 }, { getPixel: () => [16, 32, 48] })).toBe(0);
});

it('reports increasing progress from 0 to 1, with a value for each pass', async () => {
  const fractions = [];

  await exportPhoto(runtime, { photoBytes, edit, onProgress: (value) => fractions.push(value) });

  expect(fractions).toEqual([...new Set(fractions)].sort());
  expect([fractions[0], fractions.at(-1), fractions.length]).toEqual([0, 1, 6]);
});

it('disposes every Skia object that it creates', async () => {
  expect(await countLeakedObjects(() => exportPhoto(runtime, { photoBytes, edit }))).toBe(0);
});

it('rejects when the signal aborts between passes', async () => {
  await expect(exportAndAbort()).rejects.toThrow('aborted');
});

it('disposes its images when the signal aborts', async () => {
  const leakedCount = await countLeakedObjects(() => Promise.allSettled([exportAndAbort()]));

  expect(leakedCount).toBe(0);
});

it('rejects instead of writing a blank photo when the GPU draws nothing', async () => {
  function createSurface(width, height) {
    const surface = runtime.createSurface(width, height);
    surface.flush = () => surface.getCanvas().clear(runtime.Skia.Color('transparent'));
    return surface;
  }

  const result = exportPhoto({ ...runtime, createSurface }, { photoBytes, edit });

  await expect(result).rejects.toMatchObject({ errorCode: 'renderFailed' });
});
