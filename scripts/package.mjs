import path from 'node:path';
import { prepareAll } from './lib/prepare.mjs';
import { root } from './lib/run.mjs';

// npm runs this before it packs the project, from a checkout or from a git URL, and also after
// every install in a checkout, which has no need of a build.
const isInstall = ['install', 'ci', 'uninstall', 'update'].includes(process.env.npm_command ?? '');
const isInCheckout = !path.relative(root, process.env.INIT_CWD ?? root).startsWith('..');

if (!(isInstall && isInCheckout)) {
  await prepareAll();
}
