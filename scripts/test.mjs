import { ensureBrowser } from './lib/browser.mjs';
import { prepareAll } from './lib/prepare.mjs';
import { run } from './lib/run.mjs';

await prepareAll();
ensureBrowser();
run('npx', ['vitest', 'run']);
run('npm', ['test', '--workspace', '@salon/mobile']);
run('npx', ['playwright', 'test']);
