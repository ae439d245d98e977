import { expect, getControl, runWithLargeText, saveScreenshot } from './playwright.js';

function getMenuAction(page, label) {
  // The confirmation that an action opens can have a button with the same label.
  const menuContent = page.locator('[aria-modal] :not([data-testid="confirm dialog"] *)');
  return menuContent.and(page.getByText(label, { exact: true })).last();
}

/** Taps `label` in the open action menu. The menu ignores taps while it slides in, so this retries. */
export async function tapMenuAction(page, label) {
  const action = getMenuAction(page, label);
  await action.waitFor();
  await expect(async () => {
    if (await action.isVisible()) await action.tap({ timeout: 5_000 });
    await expect(action).toBeHidden({ timeout: 2_000 });
  }).toPass();
}

/**
 * Captures a menu with large text, in dark and in light, and leaves it open. A menu keeps the theme
 * and size that it opened with, so `openMenu` is called for each.
 */
export async function captureMenu(page, name, openMenu) {
  async function captureInTheme(colorScheme, prefix = name) {
    await page.emulateMedia({ colorScheme });
    await openMenu();
    await getMenuAction(page, 'Cancel').waitFor();
    await saveScreenshot(page, `${prefix}-${colorScheme}`);
  }

  await runWithLargeText(page, async () => {
    await captureInTheme('light', `${name}-large-text`);
    await tapMenuAction(page, 'Cancel');
  });
  await captureInTheme('dark');
  await tapMenuAction(page, 'Cancel');
  await captureInTheme('light');
}

/** Opens the menu of Photo detail and taps the action `label`. */
export async function choosePhotoOption(page, label) {
  // A feed card has the same button, and stays visible until a double tap is ruled out.
  await getControl(page, 'Photo', 'heading').waitFor();
  await getControl(page, 'Photo options').tap();
  await tapMenuAction(page, label);
}
