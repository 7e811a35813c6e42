/** Fails unless the release Android manifest removes each permission that the app must not have. */
import assert from 'node:assert/strict';
import { execSync } from 'node:child_process';

interface ManifestPermission {
  $: { 'android:name': string; 'tools:node'?: string };
}

const FORBIDDEN_PERMISSIONS = [
  'INTERNET',
  'SYSTEM_ALERT_WINDOW',
  'READ_EXTERNAL_STORAGE',
  'WRITE_EXTERNAL_STORAGE',
];

const config = JSON.parse(
  execSync('npx expo config --type introspect --json', { encoding: 'utf8' }),
);
const permissions: ManifestPermission[] =
  config._internal.modResults.android.manifest.manifest['uses-permission'];

for (const name of FORBIDDEN_PERMISSIONS) {
  const permission = permissions.find(
    ({ $ }) => $['android:name'] === `android.permission.${name}`,
  );
  assert.equal(permission?.$['tools:node'], 'remove', `The manifest does not remove ${name}`);
}
console.log(`The release manifest removes ${FORBIDDEN_PERMISSIONS.join(', ')}.`);
