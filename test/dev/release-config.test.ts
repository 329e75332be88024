import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { spawnExpo } from '../../dev/server/expo';
import { TRIAL_RELEASE } from '../../dev/server/local-settings';

/** The native projects' settings, as the config plugins would write them. */
async function introspect(env, ...flags) {
  const expo = spawnExpo('mobile', ['config', '--type', 'introspect', ...flags], { env, stdio: 'pipe' });
  const [stdout, stderr] = await Promise.all([text(expo.stdout), text(expo.stderr)]);
  return { stdout, stderr };
}

test('a release names every setting that it lacks, and refuses plain HTTP', async () => {
  const { stderr } = await introspect({
    ...TRIAL_RELEASE,
    API_URL: 'http://machiakari.test',
    GOOGLE_MAPS_API_KEY: '',
  });
  expect(stderr).toMatch(/API_URL: .*https:\/\//);
  expect(stderr).toContain('GOOGLE_MAPS_API_KEY: a key for the Maps SDK');
});

test('a release speaks HTTPS only, registers for no push, and asks in both languages for just the permissions that it uses', async () => {
  const config = JSON.parse((await introspect(TRIAL_RELEASE, '--json')).stdout);
  const { ios, android } = config._internal.modResults;
  const reasons = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
  expect(reasons.sort()).toEqual([
    'NSCameraUsageDescription',
    'NSLocationWhenInUseUsageDescription',
    'NSPhotoLibraryUsageDescription',
  ]);
  for (const reason of reasons) {
    expect(ios.infoPlist[reason]).toBe(config.locales.en.ios[reason]);
    expect(config.locales.ja.ios[reason]).toMatch(/使います。$/);
  }
  expect(ios.infoPlist.NSAppTransportSecurity).toEqual({ NSAllowsArbitraryLoads: false });
  expect(ios.entitlements).toEqual({});

  const { application, 'uses-permission': permissions } = android.manifest.manifest;
  const asked = permissions
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].split('.').at(-1));
  expect(asked.sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'INTERNET',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(application[0].$).toMatchObject({
    'android:usesCleartextTraffic': 'false',
    'android:allowBackup': 'false',
  });
  const metadata = application[0]['meta-data'].map(({ $ }) => [$['android:name'], $['android:value']]);
  expect(Object.fromEntries(metadata)).toMatchObject({
    'com.google.android.geo.API_KEY': TRIAL_RELEASE.GOOGLE_MAPS_API_KEY,
    firebase_messaging_auto_init_enabled: 'false',
  });
});
