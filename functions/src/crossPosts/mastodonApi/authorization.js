import { z } from 'zod';

import { OAUTH_REDIRECT_URL } from '../../../shared/networks.js';
import { createClients } from './clients.js';

const WEBFINGER_PATH = '/.well-known/webfinger';

const nameSchema = z.string().min(1).max(255);
const tokenSchema = z.string().min(1).max(10_000);
const appSchema = z.object({ clientId: tokenSchema, clientSecret: tokenSchema });
const tokensSchema = z.object({ accessToken: tokenSchema, refreshToken: tokenSchema.nullish() });
const accountSchema = z.object({ id: nameSchema, username: nameSchema });

/** Sends an OAuth `grant` and returns `{ accessToken, refreshToken }`. */
export async function requestTokens(dispatcher, { serverUrl, clientId, clientSecret }, grant) {
  const { oauth } = createClients(dispatcher, { serverUrl });
  return tokensSchema.parse(await oauth.token.create({ clientId, clientSecret, ...grant }));
}

/** The adapter methods that link an account on a server with the Mastodon API. */
export function createAuthorizationMethods(dispatcher, scope) {
  /** A handle's domain can differ from its server's; it then redirects WebFinger to the server. */
  async function findServerUrl(host) {
    const response = await fetch(`https://${host}${WEBFINGER_PATH}`, { dispatcher });
    await response.body?.cancel();
    const { origin, pathname } = new URL(response.url);
    return pathname === WEBFINGER_PATH ? origin : `https://${host}`;
  }

  return {
    async registerApp({ host, website }) {
      const serverUrl = await findServerUrl(host);
      const { rest } = createClients(dispatcher, { serverUrl });
      const domain = nameSchema.parse((await rest.v2.instance.fetch()).domain);
      const app = await rest.v1.apps.create({
        clientName: 'Dapple',
        redirectUris: OAUTH_REDIRECT_URL,
        scopes: scope,
        website,
      });
      return { serverUrl, domain, ...appSchema.parse(app) };
    },

    getAuthorizationUrl(app, { state, codeChallenge }) {
      const query = new URLSearchParams({
        response_type: 'code',
        client_id: app.clientId,
        redirect_uri: OAUTH_REDIRECT_URL,
        scope,
        state,
        code_challenge: codeChallenge,
        code_challenge_method: 'S256',
      });
      return `${app.serverUrl}/oauth/authorize?${query}`;
    },

    async exchangeCode(app, { code, codeVerifier }) {
      const tokens = await requestTokens(dispatcher, app, {
        grantType: 'authorization_code',
        redirectUri: OAUTH_REDIRECT_URL,
        code,
        codeVerifier,
      });
      const { rest } = createClients(dispatcher, { ...app, ...tokens });
      const account = accountSchema.parse(await rest.v1.accounts.verifyCredentials());
      return {
        accountName: `@${account.username}@${app.domain}`,
        credentials: { ...app, ...tokens, accountId: account.id },
      };
    },
  };
}
