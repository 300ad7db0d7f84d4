import type { Page } from '@playwright/test';

export function pressButton(page: Page, name: string): Promise<void> {
  return page.getByRole('button', { name, exact: true }).last().click();
}

/** Presses the topmost row or button whose text starts with `label`. */
export function pressRow(page: Page, label: string): Promise<void> {
  return page
    .getByRole('button', { name: new RegExp(`^${label}`) })
    .last()
    .click();
}

/** Sets the date or time field labelled `label` through the preview's picker. */
export async function pickDate(page: Page, label: string, value: string): Promise<void> {
  await page.getByRole('button', { name: `${label}, ` }).click();
  await page.getByTestId('date-picker').fill(value);
  await page.getByRole('dialog').getByRole('button').last().click();
}
