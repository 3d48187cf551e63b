import { execFileSync } from 'node:child_process';

/** The native files that `expo prebuild` would generate for the project, as JSON. */
function introspectProject(projectDirectory) {
  const expoCli = ['--env-file=config/expo-cli.env', 'node_modules/expo/bin/cli'];
  const output = execFileSync(
    process.execPath,
    [...expoCli, 'config', projectDirectory, '--type', 'introspect', '--json'],
    { encoding: 'utf8' },
  );
  const { android, ios } = JSON.parse(output)._internal.modResults;
  return { manifest: android.manifest.manifest, ...ios };
}

// A blocked permission is also removed from every library's manifest when they are merged.
function listPermissions(manifest, { isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''));
}

const release = introspectProject('.');

describe('the Android release', () => {
  test('is not backed up to Google Drive', () => {
    expect(release.manifest.application[0].$['android:allowBackup']).toBe('false');
  });

  test.each([
    'INTERNET',
    'ACCESS_NETWORK_STATE',
    'READ_EXTERNAL_STORAGE',
    'WRITE_EXTERNAL_STORAGE',
    'RECORD_AUDIO',
    'SYSTEM_ALERT_WINDOW',
  ])('blocks the %s permission', (permission) => {
    expect(listPermissions(release.manifest, { isBlocked: true })).toContain(permission);
  });

  test('adds only VIBRATE to the permissions of its libraries', () => {
    expect(listPermissions(release.manifest, { isBlocked: false })).toEqual(['VIBRATE']);
  });
});

describe('the iOS release', () => {
  test('has usage strings for the camera and the photo library only', () => {
    const usageStrings = Object.entries(release.infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    );

    expect(Object.fromEntries(usageStrings)).toEqual({
      NSCameraUsageDescription: expect.stringContaining('receipt'),
      NSPhotoLibraryUsageDescription: expect.stringContaining('receipt'),
    });
  });

  test('has no entitlement, so no push and no iCloud', () => {
    expect(release.entitlements).toEqual({});
  });

  test.each(['UIFileSharingEnabled', 'UIBackgroundModes'])('does not set %s', (key) => {
    expect(release.infoPlist).not.toHaveProperty(key);
  });
});

test('a development build can reach Metro', () => {
  const { manifest } = introspectProject('dev');

  expect(listPermissions(manifest, { isBlocked: false })).toContain('INTERNET');
});
