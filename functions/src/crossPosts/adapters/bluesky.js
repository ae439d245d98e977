import { Agent, RichText, XRPCError } from '@atproto/api';
import { getPdsEndpoint, TID } from '@atproto/common-web';

import { countGraphemes } from '../../../shared/text.js';
import { fitCaption } from '../fitCaption.js';
import { fitImage } from '../fitImage.js';
import { createResponseError, createUnavailableError } from '../networkErrors.js';

const HANDLE_RESOLVER_URL = 'https://bsky.social';
const PLC_DIRECTORY_URL = 'https://plc.directory';
// Current servers accept 2 MB; older self-hosted servers accept 1 MB.
const IMAGE_LIMITS = { maxByteCount: 1_000_000, maxPixelCount: 4_000_000 };
const MAX_TEXT_GRAPHEMES = 300;
const MAX_TEXT_BYTES = 3000;
const TOKEN_ERROR_NAMES = ['ExpiredToken', 'InvalidToken'];

export function translateError(error) {
  // The client reports a missing or invalid response with a status below 100.
  if (!(error instanceof XRPCError) || error.status < 400) return createUnavailableError(error);
  // Token errors arrive with status 400.
  const status = TOKEN_ERROR_NAMES.includes(error.error) ? 401 : error.status;
  return createResponseError(status, Number(error.headers?.['ratelimit-reset']) * 1000);
}

function isWithinTextLimit(text) {
  return countGraphemes(text) <= MAX_TEXT_GRAPHEMES && Buffer.byteLength(text) <= MAX_TEXT_BYTES;
}

/** Links, hashtags and mentions are plain text on Bluesky unless the record has facets for them. */
async function createRichText(agent, caption) {
  const richText = new RichText({ text: fitCaption(caption, isWithinTextLimit) });
  await richText.detectFacets(agent);
  // The mention of an unknown handle has an empty DID, which makes the record invalid.
  const facets = richText.facets?.filter(({ features }) => features.every(({ did }) => did !== ''));
  return { text: richText.text, facets };
}

export function createAdapter(dispatcher) {
  function createAgent(serverUrl, token) {
    return new Agent({
      service: serverUrl,
      headers: token && { authorization: `Bearer ${token}` },
      fetch: (url, init) => fetch(url, { ...init, dispatcher }),
    });
  }

  /** Finds the server that hosts the account, which is the only one to receive its password. */
  async function findServerUrl(handle) {
    const { did } = (await createAgent(HANDLE_RESOLVER_URL).resolveHandle({ handle })).data;
    const documentUrl = did.startsWith('did:web:')
      ? `https://${did.slice('did:web:'.length)}/.well-known/did.json`
      : `${PLC_DIRECTORY_URL}/${encodeURIComponent(did)}`;
    const response = await fetch(documentUrl, { dispatcher });
    return new URL(getPdsEndpoint(await response.json())).origin;
  }

  function createCredentials(serverUrl, { did, accessJwt, refreshJwt }) {
    return { serverUrl, accountId: did, accessToken: accessJwt, refreshToken: refreshJwt };
  }

  return {
    async exchangeAppPassword({ handle, appPassword }) {
      const serverUrl = await findServerUrl(handle);
      const { data } = await createAgent(serverUrl).com.atproto.server.createSession({
        identifier: handle,
        password: appPassword,
      });
      return { accountName: `@${handle}`, credentials: createCredentials(serverUrl, data) };
    },

    async refreshCredentials({ serverUrl, refreshToken }) {
      const agent = createAgent(serverUrl, refreshToken);
      return createCredentials(serverUrl, (await agent.com.atproto.server.refreshSession()).data);
    },

    async revokeCredentials({ serverUrl, refreshToken }) {
      await createAgent(serverUrl, refreshToken).com.atproto.server.deleteSession();
    },

    // Every attempt writes the record key in the checkpoint, so a repeat makes no second post.
    async publishPhoto({ serverUrl, accountId, accessToken }, { caption, jpegBytes, checkpoint }) {
      const agent = createAgent(serverUrl, accessToken);
      const { bytes, width, height } = await fitImage(jpegBytes, IMAGE_LIMITS);
      const { data } = await agent.uploadBlob(bytes, { encoding: 'image/jpeg' });
      const richText = await createRichText(agent, caption);
      const recordKey = checkpoint.getValue() ?? (await checkpoint.saveValue(TID.nextStr()));

      await agent.com.atproto.repo.putRecord({
        repo: accountId,
        collection: 'app.bsky.feed.post',
        rkey: recordKey,
        record: {
          $type: 'app.bsky.feed.post',
          ...richText,
          createdAt: new Date(TID.fromStr(recordKey).timestamp() / 1000).toISOString(),
          embed: {
            $type: 'app.bsky.embed.images',
            images: [{ image: data.blob, alt: '', aspectRatio: { width, height } }],
          },
        },
      });
      return `https://bsky.app/profile/${accountId}/post/${recordKey}`;
    },
  };
}
