import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:https';
import { expect } from 'expect';
import { after, it } from 'mocha';
import forge from 'node-forge';
import { createLimitedDispatcher } from './limitedDispatcher.js';
import { createClients } from './mastodonApi/clients.js';
import { connectToPublicAddress, createHttpsConnector } from './publicConnector.js';

function createSelfSignedCertificate(commonName) {
  const { privateKey, publicKey } = generateKeyPairSync('rsa', {
    modulusLength: 2048,
    publicKeyEncoding: { type: 'spki', format: 'pem' },
    privateKeyEncoding: { type: 'pkcs8', format: 'pem' },
  });
  const certificate = forge.pki.createCertificate();
  certificate.publicKey = forge.pki.publicKeyFromPem(publicKey);
  certificate.validity.notAfter = new Date(Date.now() + 3_600_000);
  certificate.setSubject([{ name: 'commonName', value: commonName }]);
  certificate.setIssuer(certificate.subject.attributes);
  certificate.sign(forge.pki.privateKeyFromPem(privateKey), forge.md.sha256.create());
  return { key: privateKey, cert: forge.pki.certificateToPem(certificate) };
}

const { key, cert } = createSelfSignedCertificate('localhost');
const echoServer = createServer({ key, cert }, (request, response) => {
  request.pipe(response.setHeader('Content-Type', 'application/json'));
});
await once(echoServer.listen(0, 'localhost'), 'listening');
after(() => echoServer.close().closeAllConnections());

const isLoopbackAddress = (address) => ['127.0.0.1', '::1'].includes(address);

function postStatus(connect) {
  const serverUrl = `https://localhost:${echoServer.address().port}`;
  const { rest } = createClients(createLimitedDispatcher({ connect }), { serverUrl });
  return rest.v1.statuses.create({ status: 'Fog' });
}

it('completes an HTTPS request to an allowed address', async () => {
  const connect = createHttpsConnector(isLoopbackAddress, { ca: cert });

  expect(await postStatus(connect)).toEqual({ status: 'Fog' });
});

it('rejects an untrusted certificate at an allowed address', async () => {
  await expect(postStatus(createHttpsConnector(isLoopbackAddress))).rejects.toMatchObject({
    cause: { code: 'DEPTH_ZERO_SELF_SIGNED_CERT' },
  });
});

it('applies the production address check to the requests of the Mastodon client', async () => {
  await expect(postStatus(connectToPublicAddress)).rejects.toMatchObject({
    cause: { message: 'localhost is not a public address' },
  });
});
