// Fails if the phone app would ask for more than the camera. It needs no SDK and writes no file.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import { expoEnv, mobileDir } from './lib/run.mjs';

/** @typedef {Record<string, string>} Attributes */

const root = new URL('../', import.meta.url);
/** Android grants these at install, without asking. */
const UNASKED = ['ACCESS_NETWORK_STATE', 'ACCESS_WIFI_STATE', 'INTERNET', 'VIBRATE'];

const { android, ios } = JSON.parse(
  execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: mobileDir,
    env: { ...process.env, ...expoEnv },
    encoding: 'utf8',
  }),
)._internal.modResults;

/**
 * Gradle merges each library's manifest into the app's, which Expo's own does not show.
 * @returns {string[]}
 */
function permissionsOfLibraries() {
  const { packages } = JSON.parse(readFileSync(new URL('package-lock.json', root), 'utf8'));
  return Object.keys(packages)
    .map((folder) => new URL(`./${folder || '.'}/android/src/main/AndroidManifest.xml`, root))
    .filter((file) => existsSync(file))
    .flatMap((file) => [
      ...readFileSync(file, 'utf8').matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, name = '']) => name);
}

const { manifest } = android.manifest;
/** @type {Attributes[]} */
const own = manifest['uses-permission'].map((/** @type {{ $: Attributes }} */ { $ }) => $);
const removed = own.filter((entry) => entry['tools:node'] === 'remove');
const nameOf = (/** @type {Attributes} */ entry) => entry['android:name'] ?? '';
const asked = [...new Set([...own.map(nameOf), ...permissionsOfLibraries()])]
  .filter((name) => !removed.map(nameOf).includes(name))
  .map((name) => name.replace('android.permission.', ''))
  .filter((name) => !UNASKED.includes(name));

assert.deepEqual(asked, ['CAMERA']);
assert.equal(manifest.application[0].$['android:allowBackup'], 'false');
assert.deepEqual(
  Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith('UsageDescription'))
    .sort(),
  // iOS asks for the second only when the server is on the salon's own network.
  ['NSCameraUsageDescription', 'NSLocalNetworkUsageDescription'],
);
assert.equal(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, false);
console.log('The manifests ask for the camera only.');
