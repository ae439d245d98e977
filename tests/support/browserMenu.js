import { expect, getControl } from './playwright.js';

/** Taps `label` in the open action menu. The menu ignores taps while it slides in, so this retries. */
export async function tapMenuAction(page, label) {
  const action = page.locator('[aria-modal]').getByText(label, { exact: true }).last();
  await action.waitFor();
  await expect(async () => {
    if (await action.isVisible()) await action.tap({ timeout: 5_000 });
    await expect(action).toBeHidden({ timeout: 2_000 });
  }).toPass();
}

/** Opens the menu of Photo detail and taps the action `label`. */
export async function choosePhotoOption(page, label) {
  await getControl(page, 'Photo options').tap();
  await tapMenuAction(page, label);
}
