import { prepareAll } from './lib/prepare.mjs';

await prepareAll();
