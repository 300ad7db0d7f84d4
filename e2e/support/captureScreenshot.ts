import path from 'node:path';

import { type Page, test } from '@playwright/test';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
const MAX_ATTEMPT_COUNT = 10;
const ATTEMPT_INTERVAL_MS = 150;

/**
 * Writes the viewport to screenshots/<project>/<name>.png. Waits for two identical frames, so that
 * transitions have finished; with an endless animation, the last attempt is kept.
 */
export async function captureScreenshot(page: Page, name: string): Promise<void> {
  const outputPath = path.join(OUTPUT_DIRECTORY, test.info().project.name, `${name}.png`);
  // A phone has no pointer, so no button may appear hovered.
  await page.mouse.move(0, 0);
  let previousImage: Buffer | undefined;
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const image = await page.screenshot({ path: outputPath, animations: 'disabled' });
    if (previousImage?.equals(image)) return;
    previousImage = image;
    await page.waitForTimeout(ATTEMPT_INTERVAL_MS);
  }
}
