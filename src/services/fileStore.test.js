import { File } from 'expo-file-system';
import { fileStore } from './fileStore.js';

// jest-expo supplies expo-file-system's own in-memory native module.
const BYTES = Uint8Array.of(1, 2, 3);

async function readFile(path) {
  return [...(await fileStore.readBytes(fileStore.getUri(path)))];
}

it('creates missing directories when it writes', async () => {
  await fileStore.writeBytes('first/second/photo.jpg', BYTES);

  expect(await readFile('first/second/photo.jpg')).toEqual([1, 2, 3]);
});

it('returns the size of a file in bytes', async () => {
  await fileStore.writeBytes('photo.jpg', BYTES);

  expect(await fileStore.getByteCount(fileStore.getUri('photo.jpg'))).toBe(3);
});

it('throws storageWriteFailed when the native write throws', async () => {
  jest.spyOn(File.prototype, 'write').mockImplementationOnce(() => {
    throw new Error('No space left on device');
  });

  await expect(fileStore.writeBytes('photo.jpg', BYTES)).rejects.toMatchObject({
    errorCode: 'storageWriteFailed',
  });
});

it('copies over an existing file', async () => {
  await fileStore.writeBytes('source.jpg', BYTES);
  await fileStore.writeBytes('copies/photo.jpg', Uint8Array.of(9));

  await fileStore.copyFile(fileStore.getUri('source.jpg'), 'copies/photo.jpg');

  expect(await readFile('copies/photo.jpg')).toEqual([1, 2, 3]);
});

it.each(['drafts/1/photo.jpg', 'drafts/1'])('removes the path %s', async (path) => {
  await fileStore.writeBytes('drafts/1/photo.jpg', BYTES);

  await fileStore.remove(path);

  expect(await fileStore.hasFile('drafts/1/photo.jpg')).toBe(false);
});

it('ignores the removal of a missing path', async () => {
  await expect(fileStore.remove('missing')).resolves.toBeUndefined();
});

it('throws localFileMissing when it reads a missing file', async () => {
  await expect(readFile('missing.jpg')).rejects.toMatchObject({ errorCode: 'localFileMissing' });
});
