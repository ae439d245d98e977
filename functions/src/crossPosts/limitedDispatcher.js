import { Agent, DecoratorHandler, util } from 'undici';

const REQUEST_TIMEOUT_MS = 30_000;
const MAX_RESPONSE_BYTES = 2_000_000;

/** Limits the total duration of a request, and rejects a compressed response. */
class LimitHandler extends DecoratorHandler {
  #timeoutMs;
  #timer;

  constructor(handler, timeoutMs) {
    super(handler);
    this.#timeoutMs = timeoutMs;
  }

  onConnect(abort) {
    // undici's own timeouts restart with every chunk, so they never end a slow response.
    const abortRequest = () => abort(new Error(`request exceeded ${this.#timeoutMs} ms`));
    this.#timer = setTimeout(abortRequest, this.#timeoutMs);
    return super.onConnect(abort);
  }

  onHeaders(statusCode, rawHeaders, ...rest) {
    // maxResponseSize counts compressed bytes, and fetch decompresses without a limit.
    const encoding = util.parseHeaders(rawHeaders)['content-encoding'] ?? 'identity';
    if (encoding !== 'identity') throw new Error('response is compressed; identity was requested');
    return super.onHeaders(statusCode, rawHeaders, ...rest);
  }

  onComplete(trailers) {
    clearTimeout(this.#timer);
    return super.onComplete(trailers);
  }

  onError(error) {
    clearTimeout(this.#timer);
    return super.onError(error);
  }
}

/**
 * Creates a `fetch` dispatcher for untrusted servers. `connect` is an undici connector; it opens
 * every socket, including those of redirects.
 */
export function createLimitedDispatcher({ connect, timeoutMs = REQUEST_TIMEOUT_MS }) {
  const agent = new Agent({ connect, maxResponseSize: MAX_RESPONSE_BYTES });
  return agent.compose((dispatch) => (options, handler) => {
    const headers = { ...options.headers, 'accept-encoding': 'identity', 'user-agent': 'Dapple' };
    return dispatch({ ...options, headers }, new LimitHandler(handler, timeoutMs));
  });
}
