// Fails if openapi.json or the generated client is stale, or a server error code has no app text.
import { execSync } from 'node:child_process';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

function readFiles(directory, extension) {
  return readdirSync(directory, { recursive: true })
    .filter((name) => name.endsWith(extension))
    .map((name) => readFileSync(join(directory, name), 'utf8'))
    .join('\n');
}

function readGeneratedFiles() {
  return readFileSync('apps/server/openapi.json') + readFiles('packages/api/src/generated', '.ts');
}

const problems = [];
const committed = readGeneratedFiles();
execSync('npm run --silent generate:api', { stdio: ['ignore', 'ignore', 'inherit'] });
if (readGeneratedFiles() !== committed) {
  problems.push('openapi.json or the generated client was stale. Commit the regenerated files.');
}

const errorTexts = readFiles('apps/mobile/src/i18n/errors', '.ts');
const raisedCodes = readFiles('apps/server/varanda', '.py').matchAll(
  /(?:Error\(\s*|code=)"(\w+)"/g,
);
for (const code of new Set([...raisedCodes].map((match) => match[1]))) {
  if (!errorTexts.includes(` ${code}: [`))
    problems.push(`Error code ${code} has no text in i18n/errors.`);
}

console.log(problems.join('\n') || 'The API client and error texts are current.');
process.exitCode = problems.length > 0 ? 1 : 0;
