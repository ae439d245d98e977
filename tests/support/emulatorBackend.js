import { getFunctionsUrl, getPorts, PROJECT_ID } from '../../dev/addresses.js';
import { createTestClient } from './testClient.js';

export const backendAddress = { host: '127.0.0.1', portBase: Number(process.env.DAPPLE_PORT_BASE) };

export function getServerUrl(serverName) {
  return `http://${backendAddress.host}:${getPorts(backendAddress.portBase)[serverName]}`;
}

async function createUser(account) {
  const response = await fetch(
    `${getServerUrl('auth')}/identitytoolkit.googleapis.com/v1/projects/${PROJECT_ID}/accounts`,
    {
      method: 'POST',
      headers: {
        Authorization: 'Bearer owner',
        'Content-Type': 'application/json',
        Connection: 'close',
      },
      body: JSON.stringify(account),
    },
  );
  const body = await response.json();
  if (!response.ok) throw new Error(`creating ${account.email} failed: ${body.error.message}`);
  return { uid: body.localId };
}

/** The running emulators, in the shape that factories.js takes. */
export const backend = {
  url: getFunctionsUrl(backendAddress.host, backendAddress.portBase),
  projectId: PROJECT_ID,
  auth: { createUser },
  createClient: (idToken) => createTestClient(backend, idToken),
};
