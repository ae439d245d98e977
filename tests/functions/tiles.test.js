import { expect } from 'expect';
import { it } from 'mocha';
import sharp from 'sharp';
import { createNaturalEarthSource } from '../../dev/functions/naturalEarthSource.js';
import { setUpBackend } from '../support/functionsHarness.js';

const PACIFIC_TILE = '6/6/32';
const SAHARA_TILE = '9/290/220';
const PARIS_TILE = '9/259/176';

const backend = setUpBackend({ tileSource: createNaturalEarthSource() });

function fetchTile(path) {
  return fetch(`${backend.url}/tiles/${path}.jpg`);
}

async function readTile(path) {
  const response = await fetchTile(path);
  return Buffer.from(await response.arrayBuffer());
}

async function measureChannels(path) {
  const {
    channels: [red, , blue],
  } = await sharp(await readTile(path)).stats();
  return { red, blue };
}

it('serves a 512 px JPEG', async () => {
  const metadata = await sharp(await readTile('light/0/0/0')).metadata();

  expect(metadata).toMatchObject({ format: 'jpeg', width: 512, height: 512 });
});

it('draws the open ocean in blue', async () => {
  const { red, blue } = await measureChannels(`light/${PACIFIC_TILE}`);

  expect(blue.min).toBeGreaterThan(red.max + 50);
});

it('draws land without places in one light color', async () => {
  const { red } = await measureChannels(`light/${SAHARA_TILE}`);

  expect(red.min).toBeGreaterThan(200);
});

it('draws dark labels where there are places', async () => {
  const { red } = await measureChannels(`light/${PARIS_TILE}`);

  expect(red.min).toBeLessThan(100);
});

it('draws dark land in the dark theme', async () => {
  const { red } = await measureChannels(`dark/${SAHARA_TILE}`);

  expect(red.max).toBeLessThan(64);
});

it('lets any cache keep a tile for a week', async () => {
  const response = await fetchTile(`light/${PACIFIC_TILE}`);

  expect(response.headers.get('cache-control')).toBe('public, max-age=604800');
});

it('stores a rendered tile in the blob store', async () => {
  const image = await readTile('light/3/1/4');

  expect(await backend.blobStore.get('tiles/natural-earth/light/3/1/4')).toEqual(image);
});

it('serves a stored tile without rendering it', async () => {
  const storedImage = Buffer.from('stored tile');
  await backend.blobStore.put('tiles/natural-earth/light/3/2/4', storedImage);

  expect(await readTile('light/3/2/4')).toEqual(storedImage);
});

for (const path of [
  'light/2/4/0',
  'light/2/0/4',
  'light/2/-1/0',
  'light/19/0/0',
  'light/1/a/0',
  'sepia/0/0/0',
]) {
  it(`returns status 404 for ${path}`, async () => {
    expect((await fetchTile(path)).status).toBe(404);
  });
}
