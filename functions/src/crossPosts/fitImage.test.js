import { expect } from 'expect';
import { it } from 'mocha';
import sharp from 'sharp';
import { fitImage } from './fitImage.js';

const noise = { type: 'gaussian', mean: 128, sigma: 60 };
const jpegBytes = await sharp({ create: { width: 400, height: 300, channels: 3, noise } })
  .jpeg({ quality: 95 })
  .toBuffer();
const limits = { maxByteCount: jpegBytes.length, maxPixelCount: 400 * 300 };

it('returns the same bytes for an image at the limits', async () => {
  expect((await fitImage(jpegBytes, limits)).bytes).toBe(jpegBytes);
});

it('keeps the aspect ratio when it reduces the pixel count', async () => {
  const image = await fitImage(jpegBytes, { ...limits, maxPixelCount: 30_000 });
  expect(image).toMatchObject({ width: 200, height: 150 });
});

it('reduces an incompressible image to the byte limit', async () => {
  const { bytes } = await fitImage(jpegBytes, { ...limits, maxByteCount: 20_000 });
  expect(bytes.length).toBeLessThanOrEqual(20_000);
});

it('fails with networkRejected when no encoding fits', async () => {
  await expect(fitImage(jpegBytes, { ...limits, maxByteCount: 100 })).rejects.toMatchObject({
    errorCode: 'networkRejected',
  });
});
