/** Exports both Hermes bundles and generates both native projects, then checks what they hold. */
import assert from 'node:assert/strict';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { ROOT_DIRECTORY, runCommand } from './commands';
import { exportHermesBundles } from './hermesBundles';

const EXPECTED_IOS_PERMISSIONS = [
  'NSCameraUsageDescription',
  // Added by the development client to find Metro. Its build phase removes it from release builds.
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

// The libraries' own manifests add CAMERA and POST_NOTIFICATIONS when Gradle merges them.
const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'INTERNET',
  'READ_EXTERNAL_STORAGE',
  'VIBRATE',
];

function checkBundles(): void {
  for (const { platform, sourcePaths } of exportHermesBundles()) {
    const developmentPaths = sourcePaths.filter((source) =>
      /^\/?(dev|e2e|src\/testing)\//.test(source)
    );
    assert.ok(sourcePaths.includes('/src/App.tsx'), `The ${platform} source map lacks src/App.tsx`);
    assert.deepEqual(developmentPaths, [], `The ${platform} bundle holds development code`);
  }
}

function listMatches(filePath: string, pattern: RegExp): string[] {
  const matches = readFileSync(filePath, 'utf8').matchAll(pattern);
  return [...matches].map(([, name]) => String(name)).sort();
}

/** Prebuild runs in a copy, because it would replace a teammate's android/ and ios/. */
function checkPermissions(): void {
  const projectDirectory = mkdtempSync(path.join(tmpdir(), 'dvorik-prebuild-'));
  for (const name of ['app.config.ts', 'assets', 'package.json', 'src']) {
    cpSync(path.join(ROOT_DIRECTORY, name), path.join(projectDirectory, name), { recursive: true });
  }
  symlinkSync(
    path.join(ROOT_DIRECTORY, 'node_modules'),
    path.join(projectDirectory, 'node_modules')
  );
  runCommand('expo', ['prebuild', '--no-install'], { cwd: projectDirectory });

  const manifestPath = path.join(projectDirectory, 'android/app/src/main/AndroidManifest.xml');
  const grantedPermission =
    /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g;
  assert.deepEqual(listMatches(manifestPath, grantedPermission), EXPECTED_ANDROID_PERMISSIONS);

  const plistPath = path.join(projectDirectory, 'ios/Dvorik/Info.plist');
  assert.deepEqual(
    listMatches(plistPath, /<key>(\w+UsageDescription)</g),
    EXPECTED_IOS_PERMISSIONS
  );
  rmSync(projectDirectory, { recursive: true });
}

checkPermissions();
checkBundles();
console.log('The native projects and bundles hold what is expected.');
