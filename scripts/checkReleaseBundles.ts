// Builds the iOS and Android release bundles as Xcode and Gradle do, and fails if one contains development code.
import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import accounts from '../dev/accounts.json';
import { outputDirectory, projectDirectory } from './support/settings';

type SourceMap = { sections: { map: { sources: string[] } }[] };

const bundleDirectory = path.join(outputDirectory, 'bundles');
const releaseApiUrl = 'https://skillyard.example';
const releaseSourcePattern = /^(src\/|node_modules\/|index\.js$|(app|package)\.json$|__prelude__$)/;
const hermescPath = path.join(
  projectDirectory,
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

function runBundler(platform: string, apiUrl: string) {
  const bundlePath = path.join(bundleDirectory, `${platform}.js`);
  const { status, stdout, stderr } = spawnSync(
    'react-native',
    [
      ...['bundle', '--platform', platform, '--entry-file', 'index.js', '--dev', 'false', '--minify', 'false'],
      ...['--bundle-output', bundlePath, '--sourcemap-output', `${bundlePath}.map`],
      ...['--assets-dest', path.join(bundleDirectory, platform)],
    ],
    { encoding: 'utf8', env: { ...process.env, API_URL: apiUrl } },
  );
  return { bundlePath, status, log: stdout + stderr };
}

function checkContents(bundlePath: string): void {
  const { sections } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as SourceMap;
  const foreignSources = sections
    .flatMap(({ map }) => map.sources)
    .map((source) => path.relative(projectDirectory, source))
    .filter((source) => !releaseSourcePattern.test(source));
  assert.deepEqual(foreignSources, [], `${bundlePath} contains files from outside src: ${foreignSources.join(', ')}`);

  const code = readFileSync(bundlePath, 'utf8');
  assert(code.includes(releaseApiUrl), `${bundlePath} does not contain API_URL`);
  for (const { email } of accounts) assert(!code.includes(email), `${bundlePath} contains the test login ${email}`);
}

function compileBytecode(bundlePath: string): void {
  if (process.platform === 'linux' && process.arch !== 'x64') {
    console.log(`${bundlePath}: not compiled, because hermesc has no Linux build for ${process.arch}`);
    return;
  }
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermescPath, ['-w', '-O', '-emit-binary', '-out', bytecodePath, bundlePath], { stdio: 'inherit' });
  console.log(`${path.basename(bytecodePath)}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of bytecode`);
}

mkdirSync(bundleDirectory, { recursive: true });

const insecureBuild = runBundler('android', 'http://skillyard.example');
assert.notEqual(insecureBuild.status, 0, 'The release build accepted an http API_URL');
assert.match(insecureBuild.log, /needs an https address/);

for (const platform of ['ios', 'android']) {
  const { bundlePath, status, log } = runBundler(platform, releaseApiUrl);
  assert.equal(status, 0, log);
  checkContents(bundlePath);
  compileBytecode(bundlePath);
}
