import { test as baseTest, expect } from '@playwright/test';

export { expect };

const PHONE = { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } };
const SMALL_PHONE = { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } };

const devToolsSessions = new WeakMap();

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

/** Waits until images have loaded and the page has stopped changing, or for at most 3 seconds. */
function waitForStablePage(page) {
  return page.evaluate(async () => {
    const deadline = performance.now() + 3000;
    let stableCount = 0;
    let previousHtml;
    while (stableCount < 3 && performance.now() < deadline) {
      await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), 100));
      const html = document.body.innerHTML;
      const isStable =
        html === previousHtml && [...document.images].every((image) => image.complete);
      stableCount = isStable ? stableCount + 1 : 0;
      previousHtml = html;
    }
  });
}

export async function saveScreenshot(page, fileName) {
  await waitForStablePage(page);
  await page.screenshot({ path: `screenshots/${fileName}.png`, animations: 'disabled' });
}

/** Saves `<name>-light.png` and `<name>-dark.png`; `hasSmallVariant` adds one at 320×568. */
export async function captureScreen(page, name, { hasSmallVariant = false } = {}) {
  await saveScreenshot(page, `${name}-light`);
  await page.emulateMedia({ colorScheme: 'dark' });
  await saveScreenshot(page, `${name}-dark`);
  await page.emulateMedia({ colorScheme: 'light' });
  if (!hasSmallVariant) return;
  await emulatePhone(page, SMALL_PHONE);
  await saveScreenshot(page, `${name}-small-light`);
  await emulatePhone(page, PHONE);
  await waitForStablePage(page);
}

export const test = baseTest.extend({
  // Fails the test on an uncaught error in the app.
  page: async ({ page }, runTest) => {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.stack));
    await emulatePhone(page, PHONE);
    await runTest(page);
    expect(pageErrors).toEqual([]);
  },

  /** A second phone, with its own storage. */
  otherPage: async ({ browser }, runTest) => {
    const context = await browser.newContext();
    const page = await context.newPage();
    await emulatePhone(page, PHONE);
    await runTest(page);
    await context.close();
  },
});
