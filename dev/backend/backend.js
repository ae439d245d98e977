import { mkdir, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { getPorts } from '../addresses.js';
import { startInbox } from '../inbox/inbox.js';
import { startFakeNetworks } from '../networks/fakeNetworks.js';
import { startEmulators } from './emulators.js';
import { assertPortsAvailable, assertToolsInstalled } from './prerequisites.js';

export const LOOPBACK_HOST = '127.0.0.1';

/**
 * Starts the emulators, the mail inbox and the fake networks, awaits `run({ logPath })`, then stops
 * them. Rejects if the emulators exit first.
 *
 * @param options.host The address at which clients reach the servers.
 * @param options.dataDirectory Where data persists between runs. Without it, data is temporary.
 */
export async function runWithBackend(options, run) {
  const { portBase, host = LOOPBACK_HOST, dataDirectory } = options;
  const { emulatorNames = ['auth', 'firestore', 'functions'] } = options;
  const listenHost = host === LOOPBACK_HOST ? LOOPBACK_HOST : '0.0.0.0';
  const { preview: previewPort, ...ports } = getPorts(portBase);
  assertToolsInstalled();
  await assertPortsAvailable(listenHost, ports);

  const runDirectory = path.join(tmpdir(), `dapple-${portBase}`);
  const temporaryDataDirectory = path.join(runDirectory, 'data');
  await rm(runDirectory, { recursive: true, force: true });
  await mkdir(temporaryDataDirectory, { recursive: true });

  const servers = [];
  try {
    servers.push(
      await startInbox({
        host: listenHost,
        smtpPort: ports.smtp,
        httpPort: ports.inbox,
        previewUrl: `http://${host}:${previewPort}`,
      }),
    );
    const statePath = dataDirectory && path.join(dataDirectory, 'networks.json');
    servers.push(await startFakeNetworks({ host: listenHost, ports, statePath }));
    const emulators = await startEmulators({
      names: emulatorNames,
      host: listenHost,
      ports,
      runDirectory,
      exportDirectory: dataDirectory && path.join(dataDirectory, 'emulators'),
      environment: {
        DAPPLE_HOST: host,
        DAPPLE_PORT_BASE: String(portBase),
        DAPPLE_DATA_DIRECTORY: dataDirectory ?? temporaryDataDirectory,
      },
    });
    servers.push(emulators);

    const { logPath } = emulators;
    const exitFailure = emulators.waitForExit().then(() => {
      throw new Error(`The emulators exited unexpectedly; see ${logPath}`);
    });
    return await Promise.race([run({ logPath }), exitFailure]);
  } finally {
    for (const server of servers.reverse()) await server.stop();
    await rm(temporaryDataDirectory, { recursive: true, force: true });
  }
}
