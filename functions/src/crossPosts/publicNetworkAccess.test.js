import { once } from 'node:events';
import { createServer } from 'node:http';
import { gzipSync } from 'node:zlib';
import { expect } from 'expect';
import { afterEach, describe, it } from 'mocha';
import { buildConnector } from 'undici';
import { createLimitedDispatcher } from './limitedDispatcher.js';
import { connectToPublicAddress, isPublicAddress } from './publicConnector.js';
import { createPublicNetworkAccess } from './publicNetworkAccess.js';

const openServers = [];

afterEach(() => {
  for (const server of openServers.splice(0)) server.close().closeAllConnections();
});

async function startLoopbackServer(handleRequest) {
  const server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  openServers.push(server);
  const { port } = server.address();
  const result = { port, url: `http://127.0.0.1:${port}`, connectionCount: 0 };
  server.on('connection', () => (result.connectionCount += 1));
  return result;
}

/** Returns the response body, or the message of the error that ended the request. */
function fetchOutcome(url, dispatcher) {
  return fetch(url, { dispatcher })
    .then((response) => response.text())
    .catch((error) => error.cause.message);
}

describe('isPublicAddress', () => {
  it('accepts global unicast addresses', () => {
    expect(['93.184.215.14', '172.32.0.1', '2a00:1450::1'].map(isPublicAddress)).not.toContain(
      false,
    );
  });

  for (const [kind, addresses] of Object.entries({
    loopback: ['127.0.0.1', '127.8.8.8', '::1'],
    unspecified: ['0.0.0.0', '::'],
    private: ['10.0.0.1', '172.31.255.255', '192.168.1.1', '100.64.0.1', 'fd00::1'],
    'link-local': ['169.254.1.1', 'fe80::1'],
    'IPv4-in-IPv6': ['::ffff:127.0.0.1', '::7f00:1', '64:ff9b::a00:1', '2002:a00:1::'],
    reserved: ['192.0.2.1', '198.18.0.1', '224.0.0.1', '255.255.255.255', '2001:db8::1', 'ff02::1'],
    malformed: ['', 'example', '0x7f.1', '2130706433'],
  })) {
    it(`rejects ${kind} addresses`, () => {
      expect(addresses.filter(isPublicAddress)).toEqual([]);
    });
  }
});

describe('the production dispatcher', () => {
  for (const [origin, expectedMessage] of [
    ['http://127.0.0.1', 'protocol http: is not https:'],
    ['https://127.0.0.1', '127.0.0.1 is not a public address'],
    ['https://[::ffff:127.0.0.1]', '::ffff:7f00:1 is not a public address'],
    ['https://localhost', 'localhost is not a public address'],
  ]) {
    it(`opens no connection to ${origin}`, async () => {
      const server = await startLoopbackServer();
      const dispatcher = await createPublicNetworkAccess().createDispatcher();
      expect(await fetchOutcome(`${origin}:${server.port}`, dispatcher)).toBe(expectedMessage);
      expect(server.connectionCount).toBe(0);
    });
  }

  it('checks the address of a redirect', async () => {
    const privateServer = await startLoopbackServer();
    const redirectingServer = await startLoopbackServer((request, response) => {
      response.writeHead(302, { Location: `https://127.0.0.1:${privateServer.port}` }).end();
    });
    // The first server stands in for a public one.
    function connect(options, callback) {
      const isRedirectingServer = Number(options.port) === redirectingServer.port;
      return (isRedirectingServer ? buildConnector({}) : connectToPublicAddress)(options, callback);
    }

    const outcome = await fetchOutcome(redirectingServer.url, createLimitedDispatcher({ connect }));
    expect(outcome).toBe('127.0.0.1 is not a public address');
    expect(privateServer.connectionCount).toBe(0);
  });
});

describe('createLimitedDispatcher', () => {
  it('ends a response of more than 2 MB', async () => {
    const { url } = await startLoopbackServer((request, response) => {
      response.end(Buffer.alloc(2_000_001));
    });
    expect(await fetchOutcome(url, createLimitedDispatcher({}))).toBe(
      'Response content exceeded max size',
    );
  });

  it('rejects a compressed response', async () => {
    const { url } = await startLoopbackServer((request, response) => {
      response.writeHead(200, { 'Content-Encoding': 'gzip' }).end(gzipSync('{}'));
    });
    expect(await fetchOutcome(url, createLimitedDispatcher({}))).toMatch('response is compressed');
  });

  it('ends a response that keeps sending data past the timeout', async () => {
    const { url } = await startLoopbackServer((request, response) => {
      const timer = setInterval(() => response.write('.'), 10);
      response.on('close', () => clearInterval(timer));
    });
    expect(await fetchOutcome(url, createLimitedDispatcher({ timeoutMs: 200 }))).toBe(
      'request exceeded 200 ms',
    );
  });
});

it('gives the app only HTTPS URLs to open', () => {
  const urls = ['https://mastodon.example/@maya/1', 'javascript:alert(1)', 'dapple://photos/1', ''];
  expect(urls.map(createPublicNetworkAccess().getBrowserUrl)).toEqual([urls[0], null, null, null]);
});
