import { randomBytes } from 'node:crypto';

/** Everything that one fake network stores. It is JSON, so it can be saved between runs. */
export function createState() {
  return { apps: [], codes: [], tokens: [], media: [], posts: [], faults: {} };
}

export function createSecret() {
  return `secret-${randomBytes(16).toString('hex')}`;
}

export function issueToken(state, fields) {
  const token = {
    ...fields,
    accessToken: createSecret(),
    refreshToken: createSecret(),
    isAccessValid: true,
    isRefreshValid: true,
  };
  state.tokens.push(token);
  return token;
}

export function getBearerToken(request) {
  return request.get('Authorization')?.replace(/^Bearer /, '');
}

export function findAccessToken(state, value) {
  return state.tokens.find((token) => token.isAccessValid && token.accessToken === value);
}

export function findRefreshToken(state, value) {
  return state.tokens.find((token) => token.isRefreshValid && token.refreshToken === value);
}

export function revokeToken(token) {
  Object.assign(token, { isAccessValid: false, isRefreshValid: false });
}
