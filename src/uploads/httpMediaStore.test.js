import { ErrorCode } from '../../functions/shared/errorCodes.js';
import { createHttpMediaStore } from './httpMediaStore.js';

const KEY = 'posts/maya/a';

function createMediaStore(putFile) {
  let tokenCount = 0;
  const getIdToken = async () => `token${(tokenCount += 1)}`;
  return createHttpMediaStore({ mediaUrl: 'https://media.test', getIdToken, putFile });
}

function createStalledTransport() {
  return jest.fn(
    ({ signal }) => new Promise((resolve, reject) => signal.addEventListener('abort', reject)),
  );
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('sends a new ID token with each upload', async () => {
  const putFile = jest.fn().mockResolvedValue({ status: 200, body: '{}' });
  const mediaStore = createMediaStore(putFile);
  await mediaStore.upload('file:///a.jpg', KEY);
  await mediaStore.upload('file:///a.jpg', KEY);

  const headers = putFile.mock.calls.map(([request]) => request.headers.Authorization);
  expect(headers).toEqual(['Bearer token1', 'Bearer token2']);
});

it.each([
  [415, '{"errorCode":"uploadNotJpeg"}', ErrorCode.UPLOAD_NOT_JPEG],
  [413, '<h1>Too large</h1>', ErrorCode.UPLOAD_TOO_LARGE],
  [400, '', ErrorCode.INVALID_ARGUMENT],
  [503, '{"errorCode":"internal"}', ErrorCode.NETWORK],
])('reports status %i with body %j as %s', async (status, body, errorCode) => {
  const mediaStore = createMediaStore(async () => ({ status, body }));

  await expect(mediaStore.upload('file:///a.jpg', KEY)).rejects.toMatchObject({ errorCode });
});

it('reports a network error after 120 s without progress', async () => {
  const onError = jest.fn();
  createMediaStore(createStalledTransport()).upload('file:///a.jpg', KEY).catch(onError);
  await jest.advanceTimersByTimeAsync(120_000);

  expect(onError).toHaveBeenCalledWith(expect.objectContaining({ errorCode: ErrorCode.NETWORK }));
});

it('continues a slow upload that reports progress', async () => {
  const putFile = createStalledTransport();
  createMediaStore(putFile).upload('file:///a.jpg', KEY);
  await jest.advanceTimersByTimeAsync(119_000);
  const [request] = putFile.mock.calls[0];
  request.onProgress(0.1);
  await jest.advanceTimersByTimeAsync(119_000);

  expect(request.signal.aborted).toBe(false);
});

it('removes a key with an authenticated DELETE request', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response(null, { status: 204 }));
  await createMediaStore().remove(KEY);

  expect(fetch).toHaveBeenCalledWith('https://media.test/posts/maya/a', {
    method: 'DELETE',
    headers: { Authorization: 'Bearer token1' },
  });
});

it('downloads the bytes of the original', async () => {
  jest.spyOn(globalThis, 'fetch').mockResolvedValue(new Response('abc'));

  expect([...(await createMediaStore().download(KEY))]).toEqual([97, 98, 99]);
});
