import { defineConfig } from '@playwright/test';
import { execSync } from 'node:child_process';
import { getPorts } from './dev/addresses.js';

const previewPort = getPorts(Number(process.env.DAPPLE_PORT_BASE)).preview;
// The headless shell is faster, because it builds no browser window around each page.
const FIND_CHROMIUM_COMMAND = 'command -v chromium-headless-shell || command -v chromium';
const chromiumPath =
  process.env.CHROMIUM_PATH ?? execSync(FIND_CHROMIUM_COMMAND, { encoding: 'utf8' }).trim();

export default defineConfig({
  outputDir: `test-results/${previewPort}`,
  reporter: 'list',
  workers: 2,
  timeout: 240_000,
  expect: { timeout: 45_000 },
  use: {
    baseURL: `http://127.0.0.1:${previewPort}`,
    actionTimeout: 45_000,
    deviceScaleFactor: 1,
    hasTouch: true,
    isMobile: true,
    permissions: ['clipboard-read', 'clipboard-write'],
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: chromiumPath,
      // Phones do not hint fonts, and hinting changes the width of text.
      args: ['--enable-unsafe-swiftshader', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'e2e', testDir: 'tests/e2e', fullyParallel: true },
    // These files change the same seeded accounts.
    {
      name: 'screenshots',
      testDir: 'tests/screenshots',
      workers: 1,
      use: { deviceScaleFactor: 2 },
    },
  ],
  webServer: { command: 'node dev/servePreview.js', port: previewPort, reuseExistingServer: true },
});
