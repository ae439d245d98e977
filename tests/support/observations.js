import { expect } from 'expect';

// What a test client can observe. Each request carries the client's own credentials.

export async function expectErrorCode(request, errorCode) {
  await expect(request).rejects.toMatchObject({ errorCode });
}

/** Returns the error code of each of the concurrent `requests` that fails. */
export async function getErrorCodes(requests) {
  const results = await Promise.allSettled(requests);
  return results
    .filter(({ status }) => status === 'rejected')
    .map(({ reason }) => reason.errorCode);
}

/** Uses Firestore's REST API, which applies the rules without keeping a stream open. */
export async function canReadDocument(backend, client, path) {
  const documentsUrl = `http://${process.env.FIRESTORE_EMULATOR_HOST}/v1/projects/${backend.projectId}/databases/(default)/documents`;
  const headers = client.idToken ? { Authorization: `Bearer ${client.idToken}` } : {};
  const response = await fetch(`${documentsUrl}/${path}`, { headers });
  await response.arrayBuffer();
  expect([200, 403]).toContain(response.status);
  return response.ok;
}

/** Returns `{ status, headers, bytes }` of a media request. */
export async function downloadImage(client, key, { rendition, headers } = {}) {
  const response = await client.sendRequest(
    `/media/${key}${rendition ? `?rendition=${rendition}` : ''}`,
    { headers },
  );
  return {
    status: response.status,
    headers: response.headers,
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

export async function getImageStatus(client, owner, postId) {
  return (await downloadImage(client, `posts/${owner.id}/${postId}`)).status;
}

/** Newest first. */
export async function readFeedPostIds(backend, user) {
  const feed = await backend.firestore
    .collection(`users/${user.id}/feed`)
    .orderBy('createdAt', 'desc')
    .get();
  return feed.docs.map((entry) => entry.id);
}

/** Returns the document paths and blob keys that contain any of `identifiers`. */
export async function findStoredReferences(backend, ...identifiers) {
  const hasIdentifier = (text) => identifiers.some((identifier) => text.includes(identifier));
  const documentPaths = Object.entries(await backend.readAllDocuments())
    .filter((entry) => hasIdentifier(JSON.stringify(entry)))
    .map(([documentPath]) => documentPath);
  return [...documentPaths, ...(await backend.blobStore.list('')).filter(hasIdentifier)];
}
