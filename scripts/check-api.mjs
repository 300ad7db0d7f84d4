// Regenerates the OpenAPI file and the app's API types, and fails if either was stale.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from './paths.mjs';

const GENERATED_FILES = ['server/openapi.json', 'src/api/schema.d.ts'];

const readFile = (file) => readFileSync(path.join(ROOT_DIRECTORY, file), 'utf8');

const previousContents = GENERATED_FILES.map(readFile);
execFileSync('npm', ['run', '--silent', 'generate:api'], { cwd: ROOT_DIRECTORY, stdio: 'inherit' });
const staleFiles = GENERATED_FILES.filter(
  (file, index) => readFile(file) !== previousContents[index],
);

if (staleFiles.length > 0) {
  console.error(`Stale generated files, now regenerated. Commit them: ${staleFiles.join(', ')}`);
  process.exit(1);
}
