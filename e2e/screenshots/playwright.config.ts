import { defineConfig } from '@playwright/test';

import baseConfig from '../../playwright.config';
import type { LanguageOption } from '../support/fixtures';

const NARROW_VIEWPORT = { width: 320, height: 640 };

export default defineConfig<LanguageOption>({
  ...baseConfig,
  testDir: '.',
  testMatch: '*.shots.ts',
  outputDir: '../../test-results/screenshots',
  timeout: 120_000,
  use: { ...baseConfig.use, deviceScaleFactor: 2 },
  projects: [
    { name: 'light', use: { colorScheme: 'light' } },
    { name: 'dark', use: { colorScheme: 'dark' } },
    { name: 'german', use: { language: 'de', locale: 'de-DE', viewport: NARROW_VIEWPORT } },
    { name: 'chinese', use: { language: 'zh', locale: 'zh-CN', viewport: NARROW_VIEWPORT } },
  ],
});
