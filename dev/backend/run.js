// Usage: node dev/backend/run.js [--only auth,firestore] [--seed] [-- COMMAND...]
// Starts the backend with temporary data, runs COMMAND and exits with its exit code.
// Without COMMAND, the backend runs until it is interrupted. When COMMAND runs this script again, as
// `npm test` does for each suite, that run uses the same backend.
import { once } from 'node:events';
import { parseArgs } from 'node:util';

import { getPorts, PROJECT_ID } from '../addresses.js';
import { seedBackend } from '../seed/seedBackend.js';
import { LOOPBACK_HOST, runWithBackend } from './backend.js';
import { runCommand, runMain } from './processes.js';

// Differs from the port base of `npm run dev`, so that both can run at once.
const TEST_PORT_BASE = 18081;

function getClientEnvironment(portBase) {
  const ports = getPorts(portBase);
  return {
    DAPPLE_BACKEND_IS_RUNNING: 'true',
    DAPPLE_PORT_BASE: String(portBase),
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    GCLOUD_PROJECT: PROJECT_ID,
    METADATA_SERVER_DETECTION: 'none',
  };
}

await runMain((signal) => {
  const { values, positionals: command } = parseArgs({
    allowPositionals: true,
    options: { only: { type: 'string' }, seed: { type: 'boolean' } },
  });
  if (process.env.DAPPLE_BACKEND_IS_RUNNING) return runCommand(command, { signal });

  const portBase = Number(process.env.DAPPLE_PORT_BASE ?? TEST_PORT_BASE);
  const emulatorNames = values.only?.split(',');

  return runWithBackend({ portBase, emulatorNames }, async ({ logPath }) => {
    if (values.seed) await seedBackend(portBase);
    if (command.length > 0) {
      return runCommand(command, { environment: getClientEnvironment(portBase), signal });
    }
    console.log(`Backend ready at port base ${portBase}. Log: ${logPath}`);
    if (!signal.aborted) await once(signal, 'abort');
    return 0;
  });
});
