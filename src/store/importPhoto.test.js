import sharp from 'sharp';

import { createMemoryFileStore } from '../../dev/memoryFileStore.js';
import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { createFakePhotoLibrary } from '../../tests/support/fakePhotoLibrary.js';
import { exportPhoto } from '../imaging/exportPhoto.js';
import { openPreview } from '../imaging/preview/openPreview.js';
import {
  BLUE,
  encodeQuadrants,
  expectColorNear,
  GREEN,
  RED,
  YELLOW,
} from '../imaging/testSupport/colorAssertions.js';
import {
  createEdit,
  decodePixels,
  drawPicturePixels,
  encodePng,
  runtime,
} from '../imaging/testSupport/testImages.js';
import { importPhoto } from './importPhoto.js';

const QUADRANTS_PNG = encodeQuadrants(128, 96);
const HEIC_BYTES = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');

function createServices() {
  const fileStore = createMemoryFileStore();
  return {
    fileStore,
    imagingRuntime: runtime,
    photoLibrary: createFakePhotoLibrary({ fileStore }),
  };
}

// The stand-in library gives every picked file the extension .jpg.
async function importBytes(bytes, services = createServices()) {
  services.photoLibrary.setNextPhotos([{ bytes }]);
  const [pickedPhoto] = await services.photoLibrary.pickPhotos({ maxCount: 1 });
  await importPhoto(pickedPhoto, 'photo.jpg')(null, null, { services });
  return services.fileStore.files.get('photo.jpg');
}

async function importAndExport(bytes, services) {
  const photoBytes = await importBytes(bytes, services);
  return (await exportPhoto(runtime, { photoBytes, edit: createEdit() })).bytes;
}

function expectUprightQuadrants(bytes) {
  const { width, height, getPixel } = decodePixels(bytes);
  expect([width, height]).toEqual([128, 96]);
  expectColorNear(getPixel(32, 24), RED);
  expectColorNear(getPixel(96, 24), GREEN);
  expectColorNear(getPixel(32, 72), BLUE);
  expectColorNear(getPixel(96, 72), YELLOW);
}

/** Tags the stored values as Display P3 without converting them. */
async function createDisplayP3Jpeg(rgb) {
  const jpeg = await sharp(encodePng(64, 64, () => rgb))
    .jpeg({ quality: 100 })
    .toBuffer();
  const { icc } = await sharp(await sharp(jpeg).withIccProfile('p3').toBuffer()).metadata();
  const segment = Buffer.concat([Buffer.from('\xff\xe2\0\0ICC_PROFILE\0\x01\x01', 'latin1'), icc]);
  segment.writeUInt16BE(segment.length - 2, 2);
  return Buffer.concat([jpeg.subarray(0, 2), segment, jpeg.subarray(2)]);
}

/** Only the header has this size, so the file is small. */
async function createJpegHeader({ width, height }) {
  const jpeg = await sharp(QUADRANTS_PNG).jpeg().toBuffer();
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  jpeg.writeUInt16BE(height, frameOffset + 5);
  jpeg.writeUInt16BE(width, frameOffset + 7);
  return jpeg;
}

describe('importPhoto', () => {
  it.each(['jpeg', 'png', 'gif', 'webp'])('opens a %s file', async (format) => {
    const bytes = await sharp(QUADRANTS_PNG).toFormat(format, { quality: 100 }).toBuffer();

    expectUprightQuadrants(await importBytes(bytes));
  });

  it('opens a grayscale JPEG', async () => {
    const bytes = await sharp(encodePng(64, 64, () => [90, 90, 90]))
      .toColorspace('b-w')
      .jpeg()
      .toBuffer();

    expectColorNear(decodePixels(await importBytes(bytes)).getPixel(32, 32), [90, 90, 90]);
  });

  // Each row is the clockwise rotation, then the mirroring, with which a camera stores the scene.
  it.each([
    [1, 0, false],
    [2, 0, true],
    [3, 180, false],
    [4, 180, true],
    [5, 90, true],
    [6, 270, false],
    [7, 270, true],
    [8, 90, false],
  ])('exports EXIF orientation %i upright', async (orientation, degrees, isMirrored) => {
    const rotated = await sharp(QUADRANTS_PNG).rotate(degrees).toBuffer();
    const bytes = await sharp(rotated)
      .flop(isMirrored)
      .withMetadata({ orientation })
      .jpeg({ quality: 100 })
      .toBuffer();

    expectUprightQuadrants(await importAndExport(bytes));
  });

  it('exports HEIC content in a .jpg file as a JPEG', async () => {
    const services = createServices();
    services.photoLibrary.setTranscodedBytes(QUADRANTS_PNG);

    const exportedBytes = await importAndExport(HEIC_BYTES, services);

    expect(await sharp(exportedBytes).metadata()).toMatchObject({ format: 'jpeg', width: 128 });
  });

  it('decodes only the downsampled copy of a 16320×12240 photo', async () => {
    const services = createServices();
    services.photoLibrary.setTranscodedBytes(QUADRANTS_PNG);

    const photoBytes = await importBytes(
      await createJpegHeader({ width: 16320, height: 12240 }),
      services,
    );

    expect(services.photoLibrary.transcodeRequests).toEqual([
      { maxEdge: 4096, canHaveAlpha: false },
    ]);
    expectUprightQuadrants(photoBytes);
  });

  it('converts Display P3 to sRGB in the export', async () => {
    const bytes = await importAndExport(await createDisplayP3Jpeg([200, 100, 50]));

    const storedValues = await sharp(bytes, { ignoreIcc: true }).raw().toBuffer();
    expectColorNear([...storedValues.subarray(0, 3)], [215, 93, 31]);
  });

  it('converts Display P3 to sRGB in the preview', async () => {
    const photoBytes = await importBytes(await createDisplayP3Jpeg([200, 100, 50]));
    const preview = await openPreview(runtime, { photoBytes });
    const view = { width: 64, height: 64, pixelRatio: 1 };

    const { getPixel } = drawPicturePixels(preview.record(createEdit(), view), view);

    preview.dispose();
    expectColorNear(getPixel(32, 32), [215, 93, 31]);
  });

  it('puts white behind a transparent PNG', async () => {
    const bytes = await importAndExport(encodePng(64, 64, () => [0, 0, 0, 0]));

    expectColorNear(decodePixels(bytes).getPixel(32, 32), [255, 255, 255]);
  });

  it('keeps every column of a photo wider than one tile in position', async () => {
    const getGray = (x) => (x % 5 === 0 ? 230 : 30);
    const photoBytes = await importBytes(encodePng(2100, 64, (x) => Array(3).fill(getGray(x))));

    const { getPixel } = decodePixels(photoBytes);
    for (let x = 2040; x < 2100; x += 1)
      expectColorNear(getPixel(x, 32), Array(3).fill(getGray(x)));
  });

  it('removes EXIF metadata', async () => {
    const exif = { IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '37/1 47/1 17/1' } };
    const bytes = await sharp(QUADRANTS_PNG).withExif(exif).jpeg().toBuffer();

    expect((await sharp(await importBytes(bytes)).metadata()).exif).toBeUndefined();
  });

  it('opens a motion photo without its trailing video', async () => {
    const video = Buffer.from('ftypmp42 video frames');
    const bytes = Buffer.concat([await sharp(QUADRANTS_PNG).jpeg().toBuffer(), video]);

    expect(Buffer.from(await importBytes(bytes)).includes(video)).toBe(false);
  });

  it('opens a photo of 64×64 pixels', async () => {
    const photoBytes = await importBytes(encodeQuadrants(64, 64));

    expect(decodePixels(photoBytes)).toMatchObject({ width: 64, height: 64 });
  });

  it('opens a file of exactly 50 MB', async () => {
    const paddedBytes = Buffer.concat([await sharp(QUADRANTS_PNG).jpeg().toBuffer()], 50_000_000);

    expectUprightQuadrants(await importBytes(paddedBytes));
  });

  it('deletes the picked and transcoded temporary files', async () => {
    const services = createServices();
    services.photoLibrary.setTranscodedBytes(QUADRANTS_PNG);

    await importBytes(HEIC_BYTES, services);

    expect([...services.fileStore.files.keys()]).toEqual(['photo.jpg']);
  });

  it.each(['jpeg', 'png', 'gif', 'webp'])('rejects a truncated %s file', async (format) => {
    const bytes = await sharp(QUADRANTS_PNG).toFormat(format).toBuffer();

    await expect(importBytes(bytes.subarray(0, -40))).rejects.toMatchObject({
      errorCode: ErrorCode.PHOTO_UNREADABLE,
    });
  });

  it.each([
    ['an empty file', () => new Uint8Array(0), ErrorCode.PHOTO_UNREADABLE],
    ['a text file', () => Buffer.from('This file is not a photo.'), ErrorCode.PHOTO_UNREADABLE],
    ['a photo 63 pixels high', () => encodeQuadrants(200, 63), ErrorCode.PHOTO_TOO_SMALL],
    ['a file over 50 MB', () => new Uint8Array(50_000_001), ErrorCode.PHOTO_TOO_LARGE],
  ])('rejects %s', async (_, createBytes, errorCode) => {
    await expect(importBytes(createBytes())).rejects.toMatchObject({ errorCode });
  });

  it('rejects a TIFF 63 pixels high, whose size only the platform can read', async () => {
    const services = createServices();
    const pngBytes = encodeQuadrants(200, 63);
    services.photoLibrary.setTranscodedBytes(pngBytes);
    const tiffBytes = await sharp(pngBytes).tiff().toBuffer();

    await expect(importBytes(tiffBytes, services)).rejects.toMatchObject({
      errorCode: ErrorCode.PHOTO_TOO_SMALL,
    });
  });
});
