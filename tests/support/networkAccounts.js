import { randomUUID } from 'node:crypto';
import { getPorts } from '../../dev/addresses.js';
import { createFakeAccount } from '../../dev/networks/fakeAccount.js';
import { backendAddress } from './emulatorBackend.js';

/** Returns a new account on a fake network; by default, on the one beside the emulators. */
export function createNetworkAccount(network, overrides) {
  const ports = getPorts(backendAddress.portBase);
  return createFakeAccount({
    ports,
    network,
    username: `user${randomUUID().slice(0, 8)}`,
    ...overrides,
  });
}
