import { prepareAll, runSalonPos } from './lib/prepare.mjs';

await prepareAll();
await runSalonPos(process.argv.slice(2));
