import { execFileSync } from 'node:child_process';
import { existsSync } from 'node:fs';
import { beforeAll, describe, expect, it } from 'vitest';
import { DRIVERS } from '@/lib/drivers/registry';

interface ManifestNode {
  $: Record<string, string>;
}

interface NativeFiles {
  ios: { infoPlist: Record<string, unknown>; entitlements: Record<string, unknown> };
  android: {
    manifest: { manifest: { application: ManifestNode[]; 'uses-permission': ManifestNode[] } };
    gradleProperties: unknown[];
  };
}

let native: NativeFiles;
let configText: string;

beforeAll(() => {
  configText = execFileSync(
    process.execPath,
    ['node_modules/expo/bin/cli', 'config', '--type', 'introspect', '--json'],
    { encoding: 'utf8', env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' } },
  );
  native = JSON.parse(configText)._internal.modResults;
}, 120_000);

it('names only assets that exist', () => {
  const assets = configText.match(/\.\/assets\/[^"]+/g) ?? [];
  expect(assets).toContain('./assets/images/icon.png');
  expect(assets.filter((path) => !existsSync(path))).toEqual([]);
});

describe('iOS', () => {
  it('allows plain HTTP on the local network only', () => {
    expect(native.ios.infoPlist.NSAppTransportSecurity).toMatchObject({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  it("may browse for every driver's service", () => {
    for (const { service } of DRIVERS)
      expect(native.ios.infoPlist.NSBonjourServices).toContain(`_${service.name}._tcp`);
  });

  it('asks for the local network and the location, in its own words, and for nothing else', () => {
    const prompts = Object.entries(native.ios.infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
    expect(Object.fromEntries(prompts)).toEqual({
      NSLocalNetworkUsageDescription: expect.stringContaining('your robot'),
      NSLocationWhenInUseUsageDescription: expect.stringContaining('Wi-Fi'),
    });
  });

  it('may read the Wi-Fi name, and has no push entitlement', () => {
    expect(native.ios.entitlements).toEqual({ 'com.apple.developer.networking.wifi-info': true });
  });

  it("embeds both font weights and follows the system's theme", () => {
    expect(native.ios.infoPlist).toMatchObject({
      UIAppFonts: ['Pretendard-Regular.otf', 'Pretendard-Bold.otf'],
      UIUserInterfaceStyle: 'Automatic',
    });
  });
});

describe('Android', () => {
  const permissions = (kind: 'asked' | 'removed'): string[] =>
    native.android.manifest.manifest['uses-permission']
      .filter(({ $ }) => ($['tools:node'] === 'remove') === (kind === 'removed'))
      .map(({ $ }) => $['android:name'].replace('android.permission.', ''));

  it('allows plain HTTP and keeps its data out of backups', () => {
    expect(native.android.manifest.manifest.application[0].$).toMatchObject({
      'android:usesCleartextTraffic': 'true',
      'android:allowBackup': 'false',
    });
  });

  it('may read the Wi-Fi name and bind to Wi-Fi', () => {
    expect(permissions('asked')).toEqual(
      expect.arrayContaining(['ACCESS_FINE_LOCATION', 'ACCESS_WIFI_STATE', 'CHANGE_NETWORK_STATE']),
    );
  });

  it('keeps the implicit local-network grant, which declaring the permission would remove', () => {
    expect(permissions('asked')).not.toContain('ACCESS_LOCAL_NETWORK');
  });

  it('cannot receive push messages', () => {
    expect(permissions('removed')).toContain('com.google.android.c2dm.permission.RECEIVE');
  });

  it('raises the storage limit', () => {
    expect(native.android.gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '64',
    });
  });
});
