import { createOAuthAPIClient, createRestAPIClient, MastoHttpError } from 'masto';

import { createResponseError, createUnavailableError } from '../networkErrors.js';

export function createClients(dispatcher, { serverUrl, accessToken }) {
  // Pixelfed reports errors as JSON only to a request that accepts JSON.
  const requestInit = { dispatcher, headers: { Accept: 'application/json' } };
  return {
    rest: createRestAPIClient({ url: serverUrl, accessToken, requestInit }),
    oauth: createOAuthAPIClient({ url: serverUrl, requestInit }),
  };
}

export function translateError(error) {
  if (!(error instanceof MastoHttpError)) return createUnavailableError(error);
  const retryAtMs = Date.parse(error.cause.headers.get('X-RateLimit-Reset'));
  return createResponseError(error.statusCode, retryAtMs);
}
