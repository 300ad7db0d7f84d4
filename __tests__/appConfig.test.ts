import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';

import packageJson from '../package.json';

const ROOT_DIRECTORY = path.dirname(__dirname);
const PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocalNetworkUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const config = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  }),
);
const { ios, android } = config._internal.modResults;
const { manifest } = android.manifest;

function readPermissionStrings(language) {
  const filePath = path.join(ROOT_DIRECTORY, config.locales[language]);
  return JSON.parse(readFileSync(filePath, 'utf8')).ios;
}

function findAndroidPermission(name) {
  return manifest['uses-permission']
    .map((element) => element.$)
    .find((attributes) => attributes['android:name'] === `android.permission.${name}`);
}

test('lists the config plugin of every dependency that has one', () => {
  const expectedPlugins = Object.keys(packageJson.dependencies).filter((name) =>
    existsSync(path.join(ROOT_DIRECTORY, 'node_modules', name, 'app.plugin.js')),
  );
  const pluginNames = config.plugins.map((plugin) => [plugin].flat()[0]);

  expect(pluginNames).toEqual(expect.arrayContaining(expectedPlugins));
});

describe('iOS', () => {
  test('declares only the permissions that the app uses, with their English strings', () => {
    const usageDescriptions = Object.entries(ios.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageDescriptions)).toEqual(readPermissionStrings('en'));
  });

  test.each(['en', 'fr', 'de', 'zh-Hans'])('has every permission string in %s', (language) => {
    expect(Object.keys(readPermissionStrings(language))).toEqual(PERMISSION_KEYS);
  });

  test('has the entitlements to join the setup hotspot', () => {
    expect(ios.entitlements).toMatchObject({
      'com.apple.developer.networking.HotspotConfiguration': true,
      'com.apple.developer.networking.wifi-info': true,
    });
  });

  test('allows HTTP on the local network only', () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsLocalNetworking: true });
  });

  test('permits the background task', () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain('processing');
  });

  test('follows the system color scheme', () => {
    expect(ios.infoPlist.UIUserInterfaceStyle).toBe('Automatic');
  });
});

describe('Android', () => {
  test.each(['CAMERA', 'ACCESS_FINE_LOCATION', 'ACCESS_COARSE_LOCATION', 'SCHEDULE_EXACT_ALARM'])(
    'requests %s',
    (name) => {
      expect(findAndroidPermission(name)).toEqual({ 'android:name': `android.permission.${name}` });
    },
  );

  test.each(['RECORD_AUDIO', 'READ_EXTERNAL_STORAGE', 'WRITE_EXTERNAL_STORAGE'])(
    'removes %s, which libraries declare',
    (name) => {
      expect(findAndroidPermission(name)['tools:node']).toBe('remove');
    },
  );

  test('allows HTTP for the setup hotspot', () => {
    expect(manifest.application[0].$['android:usesCleartextTraffic']).toBe('true');
  });

  test('disables backup', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test('raises the AsyncStorage size limit', () => {
    expect(android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '100',
    });
  });
});
