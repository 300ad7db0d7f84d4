import { writeFile } from 'node:fs/promises';

import { expect, test as baseTest } from '@playwright/test';

import type { Locale } from '../../src/api/schema';
import { type Account, createAccount, storeSession } from './account';
import { Backend } from './backend';
import { startPreviewServer } from './previewServer';
import { PairedCabinet, type PairingOptions, SimulatedCabinet } from './simulatedCabinet';
import { createTranslator, type Translate } from './translation';

const BACKEND_TIMEOUT_MS = 120_000;

export interface LanguageOption {
  /** The language of `account` and `t`: a directory name in src/i18n/locales. */
  language: Locale;
}

interface TestFixtures extends LanguageOption {
  backend: Backend;
  /** A new user. With this fixture, `page.goto('/')` opens the app signed in. */
  account: Account;
  /** Pairs a new simulated cabinet with `account`, without the app. */
  pairCabinet: (options?: PairingOptions) => Promise<PairedCabinet>;
  /** A simulated cabinet to pair through the app. */
  unpairedCabinet: SimulatedCabinet;
  t: Translate;
}

interface WorkerFixtures {
  workerBackend: Backend;
  previewUrl: string;
}

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  language: ['en', { option: true }],

  workerBackend: [
    async ({}, provide) => {
      const backend = new Backend();
      try {
        await backend.start();
        await provide(backend);
      } finally {
        await backend.stop();
      }
    },
    { scope: 'worker', timeout: BACKEND_TIMEOUT_MS },
  ],

  previewUrl: [
    async ({}, provide) => {
      const server = await startPreviewServer();
      await provide(server.url);
      server.stop();
    },
    { scope: 'worker' },
  ],

  backend: [
    async ({ workerBackend }, provide, testInfo) => {
      // The clock only moves forward, so the test after one that advanced it gets a new backend.
      if (workerBackend.isClockAdvanced) {
        await workerBackend.stop();
        await workerBackend.start();
      }
      await provide(workerBackend);
      if (testInfo.status !== testInfo.expectedStatus) {
        await writeFile(testInfo.outputPath('backend.log'), workerBackend.output);
      }
    },
    { timeout: BACKEND_TIMEOUT_MS },
  ],

  baseURL: ({ previewUrl }, provide) => provide(previewUrl),

  context: async ({ context, backend }, provide) => {
    await context.addInitScript((vitrineApiUrl) => {
      Object.assign(globalThis, { vitrineApiUrl });
    }, backend.apiUrl);
    const uncaughtErrors: Error[] = [];
    context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
    await provide(context);
    expect(uncaughtErrors, 'uncaught errors in the app').toEqual([]);
  },

  account: async ({ backend, context, language, previewUrl }, provide) => {
    const account = await createAccount(backend, language);
    await storeSession(context, previewUrl, account);
    await provide(account);
  },

  pairCabinet: ({ backend, account }, provide) =>
    provide(async (options = {}) => {
      const cabinet = new PairedCabinet(backend, account);
      await cabinet.pair(options);
      return cabinet;
    }),

  unpairedCabinet: ({ backend }, provide) => provide(new SimulatedCabinet(backend)),

  t: async ({ language }, provide) => provide(await createTranslator(language)),
});

export { createAccount, createEmail } from './account';
export { expect };
