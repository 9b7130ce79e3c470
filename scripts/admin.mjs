import { buildServer, install, runSalonPos } from './lib/prepare.mjs';

await install();
await buildServer();
await runSalonPos(process.argv.length > 2 ? process.argv.slice(2) : ['--help']);
