#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { createProgram, runProgram } from '@salon/server/cli/program';

// The `salon-pos` command: the server's own commands, and the demo. It is built to dist/server.
const webDir = fileURLToPath(new URL('../web', import.meta.url));

await runProgram(createProgram(webDir));
