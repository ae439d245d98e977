import { CodedError, ErrorCode } from '../../functions/shared/errorCodes.js';

const STALL_TIMEOUT_MS = 120_000;

function parseErrorCode({ status, body }) {
  // A proxy in front of the media function responds without a JSON body.
  const defaultCode = status === 413 ? ErrorCode.UPLOAD_TOO_LARGE : ErrorCode.INVALID_ARGUMENT;
  try {
    return JSON.parse(body).errorCode ?? defaultCode;
  } catch {
    return defaultCode;
  }
}

/** Resolves to the body of a 2xx response, and otherwise throws a `CodedError`. */
async function readResponseBody(description, responsePromise) {
  const response = await responsePromise.catch((cause) => {
    if (cause instanceof CodedError) throw cause;
    throw new CodedError(ErrorCode.NETWORK, `${description} received no response`, { cause });
  });
  if (response.status >= 200 && response.status < 300) return response.body;

  const isClientError = response.status >= 400 && response.status < 500;
  const errorCode = isClientError ? parseErrorCode(response) : ErrorCode.NETWORK;
  throw new CodedError(errorCode, `${description} returned status ${response.status}`);
}

/**
 * Creates a MediaStore that talks to the media function.
 *
 * `putFile({ localUri, url, headers, onProgress, signal, isWifiOnly })` is the platform's
 * transport. It reports progress from 0 to 1, resolves to `{ status, body }` for any response, and
 * rejects without one.
 */
export function createHttpMediaStore({ mediaUrl, getIdToken, putFile }) {
  function urlFor(key, rendition) {
    return rendition ? `${mediaUrl}/${key}?rendition=${rendition}` : `${mediaUrl}/${key}`;
  }

  async function getAuthorizationHeader() {
    return { Authorization: `Bearer ${await getIdToken()}` };
  }

  async function sendPutRequest(localUri, key, { onProgress, signal, isWifiOnly }) {
    const controller = new AbortController();
    const abortRequest = () => controller.abort();
    if (signal?.aborted) abortRequest();
    signal?.addEventListener('abort', abortRequest);
    let stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);

    try {
      return await putFile({
        localUri,
        url: urlFor(key),
        headers: { ...(await getAuthorizationHeader()), 'Content-Type': 'image/jpeg' },
        signal: controller.signal,
        isWifiOnly,
        onProgress(progress) {
          clearTimeout(stallTimer);
          stallTimer = setTimeout(abortRequest, STALL_TIMEOUT_MS);
          onProgress?.(progress);
        },
      });
    } finally {
      clearTimeout(stallTimer);
      signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function sendRequest(method, key) {
    const response = await fetch(urlFor(key), { method, headers: await getAuthorizationHeader() });
    const body = response.ok ? new Uint8Array(await response.arrayBuffer()) : await response.text();
    return { status: response.status, body };
  }

  return {
    urlFor,
    upload: (localUri, key, onProgress, signal, { isWifiOnly = false } = {}) =>
      readResponseBody(
        `PUT ${key}`,
        sendPutRequest(localUri, key, { onProgress, signal, isWifiOnly }),
      ),
    download: (key) => readResponseBody(`GET ${key}`, sendRequest('GET', key)),
    remove: (key) => readResponseBody(`DELETE ${key}`, sendRequest('DELETE', key)),
  };
}
