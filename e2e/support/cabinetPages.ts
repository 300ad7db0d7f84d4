import type { Page } from '@playwright/test';

import { pressButton } from './controls';
import type { Translate } from './translation';

export async function openCabinetDetail(page: Page): Promise<void> {
  await page.goto('/');
  await page.getByTestId('cabinet-card').first().click();
  await page.getByTestId('climate-panel').waitFor();
}

export async function openCabinetSettings(page: Page, t: Translate): Promise<void> {
  await openCabinetDetail(page);
  await pressButton(page, t('cabinets:settings.title'));
}

/** Opens Add Cabinet in an empty account and completes the category and name steps. */
export async function openSetupCodeStep(page: Page, t: Translate): Promise<void> {
  await page.goto('/');
  await pressButton(page, t('home:empty.addCabinet'));
  await pressButton(page, t('common:continue'));
  await page.getByLabel(t('common:name'), { exact: true }).fill('Study humidor');
  await pressButton(page, t('common:continue'));
}

/** Completes the setup code and Wi-Fi steps, which starts the pairing. */
export async function submitNetworkSteps(
  page: Page,
  t: Translate,
  { setupCode, ssid = 'Maple House', password = 'correct-password' }: NetworkDetails,
): Promise<void> {
  await page.getByLabel(t('pairing:setupCode'), { exact: true }).fill(setupCode);
  await pressButton(page, t('common:continue'));
  await page.getByLabel(t('pairing:ssid')).fill(ssid);
  await page.getByLabel(t('pairing:password')).fill(password);
  await pressButton(page, t('common:continue'));
}

interface NetworkDetails {
  setupCode: string;
  ssid?: string;
  password?: string;
}
