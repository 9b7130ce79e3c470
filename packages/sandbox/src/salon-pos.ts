#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { createProgram, runProgram } from '@salon/server/cli/program';

// The `salon-pos` command: the server's own commands, and the demo. It is built to dist/server.
const webDir = fileURLToPath(new URL('../web', import.meta.url));

const program = createProgram(webDir);
program
  .command('demo')
  .description(
    'serve the sample salon, with a stand-in card terminal, from a data folder of its own',
  )
  .action(async () => {
    const { runDemo } = await import('./demo');
    await runDemo(webDir);
  });
await runProgram(program);
