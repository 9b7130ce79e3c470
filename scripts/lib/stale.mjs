import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { root } from './run.mjs';

const IGNORED = /^(node_modules|\.expo|test|ios|android)$|\.test\.tsx?$/;

/**
 * @param {string} entry A file or folder, relative to the repository.
 * @returns {string[]}
 */
function filesOf(entry) {
  const full = path.join(root, entry);
  if (!statSync(full).isDirectory()) return [entry];
  const names = readdirSync(full).filter((name) => !IGNORED.test(name));
  return names.sort().flatMap((name) => filesOf(path.join(entry, name)));
}

/**
 * @param {string[]} inputs
 * @returns {string}
 */
function fingerprint(inputs) {
  // Native modules are built for one version of Node's binary interface.
  const hash = createHash('sha1').update(process.versions.modules);
  for (const file of inputs.flatMap(filesOf))
    hash.update(file).update(readFileSync(path.join(root, file)));
  return hash.digest('hex');
}

/**
 * Calls `make` unless the folder `output` was made from the present contents of `inputs`.
 * @param {string} output
 * @param {string[]} inputs
 * @param {() => void | Promise<void>} make
 * @returns {Promise<void>}
 */
export async function whenStale(output, inputs, make) {
  const stamp = path.join(root, output, '.made-from');
  const current = fingerprint(inputs);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  rmSync(stamp, { force: true });
  await make();
  mkdirSync(path.dirname(stamp), { recursive: true });
  writeFileSync(stamp, current);
}
