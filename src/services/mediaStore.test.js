import { File } from 'expo-file-system';
import { fileStore } from './fileStore.js';
import { createMediaStore } from './mediaStore.js';

// jest-expo supplies expo-file-system's own in-memory native module.
async function uploadPhoto(onProgress, options) {
  await fileStore.writeBytes('photo.jpg', Uint8Array.of(1, 2, 3, 4));
  const mediaStore = createMediaStore({
    mediaUrl: 'https://media.test',
    getIdToken: async () => 'token',
  });
  return mediaStore.upload(
    fileStore.getUri('photo.jpg'),
    'posts/maya/a',
    onProgress,
    undefined,
    options,
  );
}

const spyOnUpload = () => jest.spyOn(File.prototype, 'upload');

afterEach(() => jest.restoreAllMocks());

it('sends a PUT request with the ID token', async () => {
  const uploadSpy = spyOnUpload();
  await uploadPhoto();

  const [url, options] = uploadSpy.mock.lastCall;
  expect(url).toBe('https://media.test/posts/maya/a');
  expect(options).toMatchObject({
    httpMethod: 'PUT',
    headers: { Authorization: 'Bearer token', 'Content-Type': 'image/jpeg' },
  });
});

it.each([
  [true, 'foreground'],
  [false, 'background'],
])('when isWifiOnly is %s, uploads in a %s session', async (isWifiOnly, expectedSessionType) => {
  const uploadSpy = spyOnUpload();
  await uploadPhoto(undefined, { isWifiOnly });

  expect(uploadSpy.mock.lastCall[1].sessionType).toBe(expectedSessionType);
});

it('reports native progress as a fraction', async () => {
  spyOnUpload().mockImplementation(async (url, options) => {
    options.onProgress({ bytesSent: 1, totalBytes: 4 });
    return { status: 200, body: '' };
  });
  const onProgress = jest.fn();
  await uploadPhoto(onProgress);

  expect(onProgress.mock.calls).toEqual([[0.25]]);
});

it('throws the code of a 4xx response, for which the native task resolves', async () => {
  spyOnUpload().mockResolvedValue({ status: 403, body: '{"errorCode":"notOwner"}' });

  await expect(uploadPhoto()).rejects.toMatchObject({ errorCode: 'notOwner' });
});
