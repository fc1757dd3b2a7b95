// Regenerates the OpenAPI file and the app's API types, and fails if either was out of date.
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';

const generatedPaths = ['server/openapi.json', 'src/generated/api.ts'];
const previousContents = generatedPaths.map((filePath) => readFileSync(filePath, 'utf8'));

execFileSync('npm', ['run', '--silent', 'generate:api'], { stdio: 'inherit' });

const stalePaths = generatedPaths.filter(
  (filePath, index) => readFileSync(filePath, 'utf8') !== previousContents[index],
);
if (stalePaths.length > 0) {
  console.error(`Out of date and now regenerated: ${stalePaths.join(', ')}. Commit the result.`);
  process.exitCode = 1;
}
