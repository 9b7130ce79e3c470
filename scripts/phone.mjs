import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { prepareAll } from './lib/prepare.mjs';
import { expoEnv, mobileDir, root } from './lib/run.mjs';

// Runs the demo server and Expo together, for a phone on the same network. Arguments go to Expo.

const VIRTUAL_INTERFACE = /^(docker|br-|veth|virbr|vmnet|vEthernet|utun|tun|tailscale)/;

/** @returns {string | undefined} */
function lanAddress() {
  return Object.entries(networkInterfaces())
    .flatMap(([name, addresses = []]) => (VIRTUAL_INTERFACE.test(name) ? [] : addresses))
    .find(({ family, internal }) => family === 'IPv4' && !internal)?.address;
}

const chosen = process.env.HOST?.trim();
const host = chosen && chosen !== '0.0.0.0' ? chosen : lanAddress();
if (!host) {
  console.error(
    "No network found. Join the phone's Wi-Fi, or set HOST to this computer's address.",
  );
  process.exit(1);
}

await prepareAll();

/** @type {import('node:child_process').ChildProcess[]} */
const children = [];
const stopAll = () => children.forEach((child) => child.kill());
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, stopAll);

/**
 * Starts a Node program. When it ends, so does the other.
 * @param {string[]} args
 * @param {import('node:child_process').SpawnOptions} options
 * @returns {import('node:child_process').ChildProcess}
 */
function start(args, options) {
  const child = spawn(process.execPath, args, {
    ...options,
    env: { ...process.env, ...options.env },
  });
  children.push(child);
  return child.on('exit', (code) => {
    if (code) process.exitCode = code;
    stopAll();
  });
}

const server = start([path.join(root, 'dist/server/salon-pos.js'), 'demo'], {
  env: { HOST: host },
  stdio: ['ignore', 'pipe', 'inherit'],
});
server.stdout?.pipe(process.stdout);

/** @type {string} */
const serverUrl = await new Promise((resolve) => {
  let printed = '';
  server.on('exit', () => process.exit());
  server.stdout?.on('data', (text) => {
    const url = /(https?:\/\/\S+)\/app\//.exec((printed += text))?.[1];
    if (url) resolve(url);
  });
});

const expo = createRequire(path.join(mobileDir, 'package.json')).resolve('expo/bin/cli');
const reach = ['127.0.0.1', 'localhost'].includes(host) ? '--localhost' : '--lan';
start([expo, 'start', '--go', reach, ...process.argv.slice(2)], {
  cwd: mobileDir,
  env: { ...expoEnv, EXPO_PUBLIC_SERVER_URL: serverUrl, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  stdio: 'inherit',
});
