// Builds the production entry's iOS and Android Hermes bundles, and fails if they contain dev/ files.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { EXPO_CLI_PATH, ROOT_DIRECTORY } from './paths.mjs';

const PLATFORMS = ['ios', 'android'];
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'dist');

const readOutputFile = (file) =>
  JSON.parse(readFileSync(path.join(OUTPUT_DIRECTORY, file), 'utf8'));

function checkBundle(platform) {
  const { bundle } = readOutputFile('metadata.json').fileMetadata[platform];
  if (!bundle.endsWith('.hbc')) {
    throw new Error(`Expected Hermes bytecode for ${platform}, got ${bundle}`);
  }

  // Source paths start with a slash and are relative to the repository root.
  const { sources } = readOutputFile(`${bundle}.map`);
  if (!sources.includes('/App.tsx')) {
    throw new Error(`Expected /App.tsx among the sources of ${bundle}.map`);
  }
  const devSources = sources.filter((source) => source.startsWith('/dev/'));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev files: ${devSources.join(', ')}`);
  }
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}

execFileSync(
  process.execPath,
  [EXPO_CLI_PATH, 'export', '--source-maps', ...PLATFORMS.flatMap((name) => ['--platform', name])],
  { cwd: ROOT_DIRECTORY, stdio: 'inherit' },
);
PLATFORMS.forEach(checkBundle);
