// Usage: npm run dev [-- --lan]
import { existsSync, mkdirSync, rmSync, watch, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { parseArgs } from 'node:util';

import { DEFAULT_PORT_BASE, getPorts } from './addresses.js';
import { LOOPBACK_HOST, runWithBackend } from './backend/backend.js';
import { assertPortsAvailable } from './backend/prerequisites.js';
import { runCommand, runMain } from './backend/processes.js';
import './copyCanvasKit.js';
import { FAKE_APP_PASSWORD, FAKE_HOSTS } from './networks/hosts.js';
import { renderQrCode } from './renderQrCode.js';
import { TEST_ACCOUNTS, TEST_PASSWORD } from './seed/accounts.js';
import { seedBackend } from './seed/seedBackend.js';

const DATA_DIRECTORY = path.join(import.meta.dirname, '.data');
const SEED_MARKER_PATH = path.join(DATA_DIRECTORY, 'seeded');
const RELOAD_DELAY_MS = 500;
const METRO_POLL_INTERVAL_MS = 250;

function getLanHost() {
  const addresses = Object.values(networkInterfaces()).flat();
  const host =
    process.env.DAPPLE_HOST ??
    addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
  if (!host) throw new Error('--lan needs a network connection with an IPv4 address.');
  return host;
}

/** False on the first run, and after one that ended before its data was seeded and exported. */
function hasSavedData() {
  return existsSync(SEED_MARKER_PATH) && existsSync(path.join(DATA_DIRECTORY, 'emulators'));
}

/** The emulator watches only its entry's directory, dev/functions. */
function reloadFunctionsOnChange(hubPort) {
  const reloadUrl = `http://${LOOPBACK_HOST}:${hubPort}/functions/enableBackgroundTriggers`;
  const reloadFunctions = () =>
    fetch(reloadUrl, { method: 'PUT' }).catch(() => console.error('The functions did not reload.'));
  let timer;
  watch(path.join(import.meta.dirname, '../functions'), { recursive: true }, () => {
    clearTimeout(timer);
    timer = setTimeout(reloadFunctions, RELOAD_DELAY_MS);
  });
}

function printSummary({ host, ports, logPath }) {
  const getUrl = (name) => `http://${host}:${ports[name]}`;
  const emails = Object.values(TEST_ACCOUNTS).map(({ email }) => email);
  console.log(`
  Preview        ${getUrl('preview')}
  Mail inbox     ${getUrl('inbox')}
  Fake Mastodon  ${getUrl('mastodon')}  (server ${FAKE_HOSTS.mastodon[0]})
  Fake Pixelfed  ${getUrl('pixelfed')}  (server ${FAKE_HOSTS.pixelfed[0]})
  Fake Bluesky   ${getUrl('bluesky')}  (maya.bsky.social, ${FAKE_APP_PASSWORD})
  Backend log    ${logPath}

  Test logins    ${emails.join(`\n${' '.repeat(17)}`)}
  Password       ${TEST_PASSWORD}
`);
}

function printPhoneLink(metroUrl) {
  const url = `exp+dapple://expo-development-client/?url=${encodeURIComponent(metroUrl)}`;
  console.log(`${renderQrCode(url)}\n\n  Scan this on a phone that has the development build.\n`);
}

function runMetro({ host, port, isLan, signal }) {
  const expoPath = createRequire(import.meta.url).resolve('expo/bin/cli');
  const options = ['--port', String(port), isLan ? '--lan' : '--localhost'];
  const environment = {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    // Skips Expo's downloads at start-up. It also turns off Expo's own QR code.
    EXPO_UNSTABLE_HEADLESS: '1',
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
  // Expo listens on "localhost", which must resolve to the IPv4 address that the summary prints.
  const nodeCommand = [process.execPath, '--dns-result-order=ipv4first'];
  const command = [...nodeCommand, expoPath, 'start', import.meta.dirname, ...options];
  return runCommand(command, { environment, signal });
}

/** Resolves to true once Metro responds, or to false if `metroExit` settles first. */
async function waitForMetro(port, metroExit) {
  let hasExited = false;
  metroExit.finally(() => {
    hasExited = true;
  });
  while (!hasExited) {
    const response = await fetch(`http://${LOOPBACK_HOST}:${port}/status`).catch(() => null);
    if (response) return true;
    await delay(METRO_POLL_INTERVAL_MS);
  }
  return false;
}

await runMain(async (signal) => {
  const isLan = parseArgs({ options: { lan: { type: 'boolean' } } }).values.lan;
  const host = isLan ? getLanHost() : LOOPBACK_HOST;
  const portBase = Number(process.env.DAPPLE_PORT_BASE ?? DEFAULT_PORT_BASE);
  const ports = getPorts(portBase);
  await assertPortsAvailable(LOOPBACK_HOST, ports);

  const shouldSeed = !hasSavedData();
  if (shouldSeed) rmSync(DATA_DIRECTORY, { recursive: true, force: true });
  mkdirSync(DATA_DIRECTORY, { recursive: true });

  console.log('Starting the backend…');
  return runWithBackend({ portBase, host, dataDirectory: DATA_DIRECTORY }, async ({ logPath }) => {
    if (signal.aborted) return 0;
    if (shouldSeed) {
      console.log('Seeding demo data…');
      await seedBackend(portBase);
      writeFileSync(SEED_MARKER_PATH, '');
    }
    reloadFunctionsOnChange(ports.hub);
    const metroExit = runMetro({ host, port: ports.preview, isLan, signal });
    if (await waitForMetro(ports.preview, metroExit)) {
      printSummary({ host, ports, logPath });
      if (isLan) printPhoneLink(`http://${host}:${ports.preview}`);
    }
    const exitCode = await metroExit;
    console.log('Saving data and stopping the backend…');
    return signal.aborted ? 0 : exitCode;
  });
});
