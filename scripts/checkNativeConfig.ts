/** Checks the permissions that prebuild would write. */
import assert from 'node:assert/strict';

import { runExpo } from './runExpo';

interface ManifestPermission {
  $: { 'android:name': string; 'tools:node'?: string };
}

const { android, ios } = JSON.parse(runExpo(['config', '--type', 'introspect', '--json']))._internal
  .modResults;

const permissions: ManifestPermission[] = android.manifest.manifest['uses-permission'];
const locationPermissions = permissions
  .filter(({ $ }) => $['android:name'].includes('LOCATION'))
  .map(({ $ }) => `${$['tools:node'] ?? 'request'} ${$['android:name']}`);
assert.deepEqual(locationPermissions.sort(), [
  'remove android.permission.ACCESS_FINE_LOCATION',
  'request android.permission.ACCESS_COARSE_LOCATION',
]);

const usageKeys = Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'));
assert.deepEqual(usageKeys, ['NSLocationWhenInUseUsageDescription']);
assert.equal(ios.infoPlist.NSLocationDefaultAccuracyReduced, true);

console.log('native config: coarse, foreground location only');
