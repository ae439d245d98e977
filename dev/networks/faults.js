export const RATE_LIMIT_WINDOW_MS = 30 * 60_000;

export function sendRateLimitError(response) {
  const resetDate = new Date(Date.now() + RATE_LIMIT_WINDOW_MS);
  response
    .status(429)
    .set('X-RateLimit-Reset', resetDate.toISOString())
    .set('RateLimit-Reset', String(Math.ceil(resetDate / 1000)))
    .json({ error: 'RateLimitExceeded' });
}

const FAULT_HANDLERS = {
  outage: (response) => response.status(502).send('<h1>502 Bad Gateway</h1>'),
  rateLimit: sendRateLimitError,
  rejection: (response) => response.status(403).json({ error: 'This action is not allowed' }),
  conflict: (response) => response.status(409).json({ error: 'Request already in progress.' }),
  hang: () => {},
};

/** Calls `next`, unless the account has a fault that replaces the response. */
export function applyFault(state, username, response, next) {
  const handleFault = FAULT_HANDLERS[state.faults[username]];
  if (handleFault) handleFault(response);
  else next();
}

/** Responds to a request that has created a post, unless the account's fault is `lostResponse`. */
export function sendPostResponse(state, username, response, body) {
  if (state.faults[username] === 'lostResponse') response.destroy();
  else response.json(body);
}
