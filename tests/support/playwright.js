import { test as baseTest, expect } from '@playwright/test';
import { mkdir, writeFile } from 'node:fs/promises';
import { MAX_FONT_SCALE } from '../../src/styles/tokens.js';
import {
  applyFontScale,
  defineFindNativeProp,
  findControlFaults,
  waitForStableDom,
} from './pageScripts.js';

export { expect };

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const IMAGE_URL_PATTERN = /\/(media|tiles)\//;
const IMAGE_TIMEOUT_MS = 10_000;

const devToolsSessions = new WeakMap();
const pendingImageRequests = new WeakMap();

function sendDevToolsCommand(page, command, parameters) {
  if (!devToolsSessions.has(page)) devToolsSessions.set(page, page.context().newCDPSession(page));
  return devToolsSessions.get(page).then((session) => session.send(command, parameters));
}

async function emulatePhone(page, { viewport, insets }) {
  await page.setViewportSize(viewport);
  await sendDevToolsCommand(page, 'Emulation.setSafeAreaInsetsOverride', { insets });
}

/** `type` is touchStart, touchMove or touchEnd; `points` holds `{ x, y }` for each finger down. */
export function dispatchTouch(page, type, points = []) {
  const touchPoints = points.map((point, id) => ({ ...point, id }));
  return sendDevToolsCommand(page, 'Input.dispatchTouchEvent', { type, touchPoints });
}

/** Moves one finger for each `[startPoint, endPoint]` in `paths`, then lifts them. */
export async function dragTouches(page, paths, stepCount = 8) {
  const getPoints = (fraction) =>
    paths.map(([start, end]) => ({
      x: start.x + (end.x - start.x) * fraction,
      y: start.y + (end.y - start.y) * fraction,
    }));
  await dispatchTouch(page, 'touchStart', getPoints(0));
  for (let step = 1; step <= stepCount; step += 1) {
    await dispatchTouch(page, 'touchMove', getPoints(step / stepCount));
  }
  await dispatchTouch(page, 'touchEnd');
}

/** The topmost visible control with this accessible name. */
export function getControl(page, name, role = 'button') {
  return page.getByRole(role, { name, exact: true }).last();
}

export async function signIn(page, { email, password }) {
  await page.goto('/');
  await getControl(page, 'Sign in').tap();
  await getControl(page, 'E-mail', 'textbox').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await getControl(page, 'Sign in').tap();
  await expect(getControl(page, 'Your profile')).toBeVisible();
}

/** Uses Chromium's fast PNG encoder, for which `page.screenshot` has no option. */
async function capturePng(page) {
  // Each DevTools session captures with its own device metrics.
  const { deviceScaleFactor } = baseTest.info().project.use;
  const metrics = { ...page.viewportSize(), deviceScaleFactor, mobile: true };
  await sendDevToolsCommand(page, 'Emulation.setDeviceMetricsOverride', metrics);
  const png = await sendDevToolsCommand(page, 'Page.captureScreenshot', { optimizeForSpeed: true });
  return Buffer.from(png.data, 'base64');
}

// A photo is fetched with headers, so the DOM shows no sign that it is still loading.
function trackImageRequests(page) {
  const requests = new Set();
  pendingImageRequests.set(page, requests);
  page.on('request', (request) => {
    if (request.method() === 'GET' && IMAGE_URL_PATTERN.test(request.url())) requests.add(request);
  });
  page.on('requestfinished', (request) => requests.delete(request));
  page.on('requestfailed', (request) => requests.delete(request));
  page.on('domcontentloaded', () => requests.clear());
}

/** The timeout is not an error, because some tests leave an image request unanswered. */
async function waitForStablePage(page) {
  const deadline = Date.now() + IMAGE_TIMEOUT_MS;
  const isLoading = () => pendingImageRequests.get(page)?.size > 0;
  let wasLoading;
  do {
    wasLoading = isLoading();
    await page.evaluate(waitForStableDom);
  } while ((wasLoading || isLoading()) && Date.now() < deadline);
}

export async function saveScreenshot(page, fileName) {
  await waitForStablePage(page);
  await mkdir('screenshots', { recursive: true });
  await writeFile(`screenshots/${fileName}.png`, await capturePng(page));
  expect.soft(await page.evaluate(findControlFaults), `Controls in ${fileName}`).toEqual([]);
}

/** Runs `action` at 320×568 with 130% text, then restores the regular phone. */
export async function runWithLargeText(page, action) {
  await emulatePhone(page, SMALL_PHONE);
  await page.evaluate(applyFontScale, MAX_FONT_SCALE);
  await page.evaluate(waitForStableDom);
  await action();
  await page.evaluate(applyFontScale, 1);
  await emulatePhone(page, PHONE);
  await page.evaluate(waitForStableDom);
}

/**
 * Saves `<name>-light.png` and `<name>-dark.png`. `hasSmallVariant` adds `<name>-small-light.png`
 * at 320×568, and `<name>-large-text-light.png` at that size with 130% text.
 */
export async function captureScreen(page, name, { hasSmallVariant = false } = {}) {
  await saveScreenshot(page, `${name}-light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  if (!hasSmallVariant) return;
  await emulatePhone(page, SMALL_PHONE);
  await saveScreenshot(page, `${name}-small-light`);
  await runWithLargeText(page, () => saveScreenshot(page, `${name}-large-text-light`));
}

async function setUpPage(page) {
  trackImageRequests(page);
  await page.addInitScript(defineFindNativeProp);
  await emulatePhone(page, PHONE);
}

export const test = baseTest.extend({
  // Fails the test on an uncaught error in the app.
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await setUpPage(page);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },

  /** A second phone, with its own storage. */
  otherPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await setUpPage(page);
    await runTest(page);
    await context.close();
  },
});
