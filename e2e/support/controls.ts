import { expect, type Locator, type Page } from '@playwright/test';

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const tab = (page: Page, name: string) => page.getByRole('tab', { name });

/** Reaches a control with the Tab key, and presses it. */
export async function pressByKeyboard(page: Page, control: Locator, key = 'Enter') {
  await expect(control).toBeEnabled();
  for (
    let tabs = 0;
    tabs < 50 && !(await control.evaluate((node) => node === document.activeElement));
    tabs++
  )
    await page.keyboard.press('Tab');
  await expect(control).toBeFocused();
  await page.keyboard.press(key);
}
