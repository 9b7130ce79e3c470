import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import type { Environment } from '@salon/server/config';

const BUILT_COMMAND = path.resolve(import.meta.dirname, '../../../dist/server/salon-pos.js');

export interface ServerProcess {
  url: string;
  child: ChildProcess;
  /** All that it has printed. */
  output(): string;
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** Runs a server as a process of its own, on a free port unless told, until it prints its address. */
export function spawnServer(
  environment: Environment,
  args = [BUILT_COMMAND, 'start'],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, args, {
    env: { PATH: process.env.PATH, PORT: '0', ...environment },
  });
  const closed = once(child, 'close');
  let printed = '';
  const stop = async (signal: NodeJS.Signals = 'SIGTERM'): Promise<void> => {
    child.kill(signal);
    await closed;
  };
  return new Promise((resolve, reject) => {
    const hear = (chunk: Buffer): void => {
      printed += chunk.toString();
      const url = /running at (https?:\/\/[^/\s]+)\//.exec(printed)?.[1];
      if (url) resolve({ url, child, output: () => printed, stop });
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    closed.then(() => reject(new Error(printed)), reject);
  });
}
