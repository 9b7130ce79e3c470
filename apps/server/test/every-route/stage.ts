import { Stage } from '@salon/sandbox/examples/stage';
import { smallSalon } from '@salon/sandbox/small-salon';
import { onTestFinished } from 'vitest';
import { issueSetupCode } from '../../src/auth/set-up';

/** A new business, ready for any route's example. */
export async function stageOn(server) {
  const stage = await Stage.set(server.url, await smallSalon(server), () =>
    issueSetupCode(server.services.database),
  );
  onTestFinished(() => stage.close());
  return stage;
}

/** The path to every value in a request that is not itself a list or an object. */
export function leavesOf(value, path = []) {
  if (typeof value !== 'object' || value === null || value instanceof Uint8Array) return [path];
  return Object.entries(value).flatMap(([key, inner]) => leavesOf(inner, [...path, key]));
}

export const valueAt = (input, path) => path.reduce((inner, key) => inner?.[key], input);

export function withValue(input, [key, ...rest], value) {
  if (key === undefined) return value;
  const isList = Array.isArray(input) || (input === undefined && key === '0');
  return Object.assign(isList ? [] : {}, input, { [key]: withValue(input?.[key], rest, value) });
}
