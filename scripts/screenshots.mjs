import { ensureBrowser } from './lib/browser.mjs';
import { prepareAll } from './lib/prepare.mjs';
import { run } from './lib/run.mjs';

await prepareAll();
ensureBrowser();
run('npx', ['tsx', 'scripts/screenshots/take.ts']);
