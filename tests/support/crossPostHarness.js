import { after } from 'mocha';
import { setUpBackend } from './functionsHarness.js';
import { startFakeNetworks } from '../../dev/networks/fakeNetworks.js';
import { createLoopbackNetworkAccess } from '../../dev/networks/loopbackNetworkAccess.js';
import { createTestUser } from './factories.js';
import { createNetworkAccount } from './networkAccounts.js';

/** Like setUpBackend, with the real adapters connected to fake networks of the file's own. */
export function setUpBackendWithNetworks() {
  const fakeNetworks = {};
  const backend = setUpBackend(async () => {
    Object.assign(fakeNetworks, await startFakeNetworks());
    return { networkAccess: createLoopbackNetworkAccess({ ports: fakeNetworks.ports }) };
  });
  after(() => fakeNetworks.stop());

  function createAccount(network) {
    return createNetworkAccount(network, { ports: fakeNetworks.ports });
  }

  async function linkNewAccount(user, network) {
    const account = createAccount(network);
    await account.linkToUser(user);
    return account;
  }

  async function createLinkedUser(network) {
    const user = await createTestUser(backend);
    return { user, account: await linkNewAccount(user, network) };
  }

  return { backend, fakeNetworks, createAccount, linkNewAccount, createLinkedUser };
}
