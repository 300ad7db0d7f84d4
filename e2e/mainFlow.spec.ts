import { pressButton } from './support/controls';
import { createEmail, expect, test } from './support/fixtures';

test('sign up, pair a cabinet, see its climate and switch its light on', async ({
  page,
  backend,
  unpairedCabinet,
}) => {
  const email = createEmail();

  await page.goto('/');
  await page.getByLabel('E-mail address').fill(email);
  await pressButton(page, 'Send me a code');
  await page.getByLabel('Sign-in code').fill(await backend.readMailedCode(email));

  await pressButton(page, 'Add your first cabinet');
  await page.getByRole('radio', { name: 'Wine' }).click();
  await pressButton(page, 'Continue');
  await page.getByLabel('Name', { exact: true }).fill('Cellar');
  await pressButton(page, 'Continue');
  await page.getByLabel('Setup code', { exact: true }).fill(unpairedCabinet.setupCode);
  await pressButton(page, 'Continue');
  await page.getByLabel('Wi-Fi name').fill('Maple House');
  await page.getByLabel('Wi-Fi password').fill('correct-password');
  await pressButton(page, 'Continue');
  // The account takes its unit from the en-US browser.
  await expect(page.getByTestId('climate-panel')).toContainText('Target 55.4 °F');

  await unpairedCabinet.sendReading({ tempC: 12.5, humidity: 64 });
  await page.reload();
  await expect(page.getByTestId('cabinet-card')).toContainText(/Cellar.*Online.*54\.5°F64%/);
  await page.getByTestId('cabinet-card').click();
  await expect(page.getByTestId('climate-panel')).toContainText(/54\.5°F.*64%/);

  await page.getByRole('switch', { name: 'Light' }).click();
  await expect.poll(() => unpairedCabinet.getState()).toMatchObject({ lightOn: true });
  await expect(page.getByRole('switch', { name: 'Light' })).toBeChecked();
});
