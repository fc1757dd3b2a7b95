// Runs the steps of the native builds that need no platform SDK: autolinking and codegen.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';
import { outputDirectory, projectDirectory } from './support/settings';

type AutolinkingConfig = {
  project: { ios: object | null; android: object | null };
  dependencies: Record<string, { platforms: { ios: object | null; android: { libraryName?: string } | null } }>;
};

const xcodeProjectPath = 'ios/Skillyard.xcodeproj/project.pbxproj';

function checkAutolinking({ project, dependencies }: AutolinkingConfig): void {
  assert(project.ios && project.android, 'Autolinking did not find both native projects');
  for (const [name, { platforms }] of Object.entries(dependencies)) {
    assert(platforms.ios && platforms.android, `${name} is not linked on both platforms`);
    assert(name in packageJson.dependencies, `${name} is linked into the app but is not listed in "dependencies"`);
  }
  console.log(`Autolinking: ${Object.keys(dependencies).length} libraries on both platforms`);
}

function checkCodegen({ dependencies }: AutolinkingConfig): void {
  const codegenDirectory = path.join(outputDirectory, 'codegen');
  rmSync(codegenDirectory, { recursive: true, force: true });
  execFileSync(process.execPath, [
    require.resolve('react-native/scripts/generate-codegen-artifacts'),
    ...['--path', projectDirectory, '--targetPlatform', 'all', '--outputPath', codegenDirectory, '--forceOutputPath'],
  ]);

  const specNames = Object.values(dependencies).flatMap(({ platforms }) => platforms.android?.libraryName ?? []);
  for (const specName of specNames) {
    const headerPaths = [
      `android/app/build/generated/source/codegen/jni/${specName}.h`,
      `build/generated/ios/ReactCodegen/${specName}/${specName}.h`,
    ];
    for (const headerPath of headerPaths) {
      assert(existsSync(path.join(codegenDirectory, headerPath)), `Codegen did not write ${headerPath}`);
    }
  }
  console.log(`Codegen: ${specNames.length} specifications on both platforms`);
}

function assertFileContains(filePath: string, text: string): void {
  assert(readFileSync(filePath, 'utf8').includes(text), `${filePath} does not contain ${text}`);
}

function checkIosFonts(): void {
  for (const fontName of readdirSync('src/app/assets/fonts').filter((name) => name.endsWith('.otf'))) {
    assertFileContains('ios/Skillyard/Info.plist', fontName);
    assertFileContains(xcodeProjectPath, fontName);
  }
}

function checkVersions(): void {
  assertFileContains('android/app/build.gradle', `versionName "${packageJson.version}"`);
  assertFileContains(xcodeProjectPath, `MARKETING_VERSION = ${packageJson.version};`);
}

const config = JSON.parse(execFileSync('react-native', ['config'], { encoding: 'utf8' })) as AutolinkingConfig;
checkAutolinking(config);
checkCodegen(config);
checkIosFonts();
checkVersions();
