import { spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';

export function assertToolsInstalled() {
  // macOS has a `java` command even without a runtime, so the exit status is checked.
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new Error('Java was not found on PATH. The Firestore emulator needs a JDK.');
  }
  if (spawnSync('command -v firebase', { shell: true }).status !== 0) {
    throw new Error('The Firebase CLI was not found on PATH. Run: npm install -g firebase-tools');
  }
}

/** @param ports Port numbers by server name. */
export async function assertPortsAvailable(host, ports) {
  for (const [name, port] of Object.entries(ports)) {
    const server = createServer().listen(port, host);
    try {
      await once(server, 'listening');
    } catch (error) {
      throw new Error(
        `Port ${port} (${name}) is not available (${error.code}). ` +
          'Stop the process that uses it, or set DAPPLE_PORT_BASE to another port.',
      );
    }
    await once(server.close(), 'close');
  }
}
