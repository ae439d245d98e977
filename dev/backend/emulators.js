import { fork } from 'node:child_process';
import { once } from 'node:events';
import { open, readFile, writeFile } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { setTimeout } from 'node:timers/promises';

import { PROJECT_ID } from '../addresses.js';

const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../..');
const START_TIMEOUT_SECONDS = 240;
const POLL_INTERVAL_MS = 100;
const LOG_EXCERPT_LINE_COUNT = 25;

const CLI_ENVIRONMENT = {
  // Without a limit, each concurrent request starts a worker process of about 140 MB.
  FUNCTIONS_EMULATOR_PARALLEL: String(Math.min(availableParallelism(), 4)),
  FUNCTIONS_DISCOVERY_TIMEOUT: '90',
  // Discovery otherwise listens on a random port from 8000 to 9000, which can be Metro's.
  FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
  // The JVM's optimizing compiler and parallel collector would take CPU time from the clients.
  JAVA_TOOL_OPTIONS: '-Xmx1g -XX:TieredStopAtLevel=1 -XX:+UseSerialGC',
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  NO_COLOR: '1',
};

/** The CLI reads ports only from its configuration file, so each stack has its own copy. */
async function writeConfig({ host, ports, runDirectory }) {
  const resolvePath = (relativePath) => path.join(ROOT_DIRECTORY, relativePath);
  const config = JSON.parse(await readFile(resolvePath('firebase.dev.json'), 'utf8'));

  config.firestore.rules = resolvePath(config.firestore.rules);
  config.firestore.indexes = resolvePath(config.firestore.indexes);
  config.functions.source = path.relative(runDirectory, resolvePath(config.functions.source));
  for (const name of ['auth', 'firestore', 'functions', 'tasks', 'eventarc', 'hub', 'logging']) {
    config.emulators[name] = { host, port: ports[name] };
  }
  config.emulators.firestore.websocketPort = ports.firestoreWebSocket;

  await writeFile(path.join(runDirectory, 'firebase.json'), JSON.stringify(config));
}

async function waitUntilReady(child, logPath) {
  const deadline = Date.now() + START_TIMEOUT_SECONDS * 1000;
  for (;;) {
    const log = await readFile(logPath, 'utf8');
    // The CLI reports readiness even when the functions did not load.
    const hasFailed = !child.connected || log.includes('Failed to load function definition');
    if (hasFailed || Date.now() > deadline) {
      const excerpt = log.trimEnd().split('\n').slice(-LOG_EXCERPT_LINE_COUNT).join('\n');
      throw new Error(`The emulators did not start. The end of ${logPath}:\n${excerpt}`);
    }
    if (log.includes('All emulators ready')) return;
    await setTimeout(POLL_INTERVAL_MS);
  }
}

/**
 * Starts the Firebase emulators in `names`. Their logs, sockets and hub locator file are written
 * to `runDirectory`. With `exportDirectory`, data is imported from it and exported to it on exit.
 */
export async function startEmulators({
  names,
  host,
  ports,
  runDirectory,
  exportDirectory,
  environment,
}) {
  await writeConfig({ host, ports, runDirectory });
  const command = ['firebase', 'emulators:start', '--project', PROJECT_ID, '--only', names.join()];
  if (exportDirectory) command.push('--import', exportDirectory, '--export-on-exit');

  const logPath = path.join(runDirectory, 'emulators.log');
  const logFile = await open(logPath, 'w');
  // Detached, so that Ctrl-C does not reach the CLI: a second interrupt makes it skip the export
  // and leave the JVM running.
  const child = fork(path.join(import.meta.dirname, 'supervisor.js'), command, {
    cwd: runDirectory,
    detached: true,
    env: { ...process.env, ...CLI_ENVIRONMENT, ...environment, TMPDIR: runDirectory },
    stdio: ['ignore', logFile.fd, logFile.fd, 'ipc'],
  });
  const exitPromise = once(child, 'exit');
  await logFile.close();

  async function stop() {
    if (child.connected) child.disconnect();
    await exitPromise;
  }

  try {
    await waitUntilReady(child, logPath);
  } catch (error) {
    await stop();
    throw error;
  }
  return { logPath, stop, waitForExit: () => exitPromise };
}
