import { after, before } from 'mocha';
import { startTestBackend } from './testBackend.js';

/**
 * Starts a backend before the tests of the file and stops it after them. `services` replaces the
 * default stand-ins, and may be an async function that returns them.
 */
export function setUpBackend(services = {}) {
  const backend = {};
  before(async () => {
    const resolvedServices = typeof services === 'function' ? await services() : services;
    Object.assign(backend, await startTestBackend(resolvedServices));
  });
  after(() => backend.stop());
  return backend;
}
