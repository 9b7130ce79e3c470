import { setImmediate } from 'node:timers/promises';
import { routes } from '@salon/core/contract/routes';
import { actAs } from '@salon/sandbox/in-process';
import { signInAs } from '@salon/sandbox/small-salon';

/** Of the event loop, as a request would take. In them the worker and the terminals move on. */
const TURNS = 3;

/** The server's own handlers and transactions, at a fraction of what a request costs. */
function withoutHttp(server, employee) {
  const methodFor = (name) => async (input) => {
    for (let turn = 0; turn < TURNS; turn += 1) await setImmediate();
    return actAs(server.services, employee, server.services.database.now())(name, input);
  };
  return Object.fromEntries(Object.keys(routes).map((name) => [name, methodFor(name)]));
}

/** The front desk and the manager, each by both ways in to the server. */
export async function openDesks(server, { desk, manager }) {
  const overHttp = async ({ username }) => (await signInAs(server.url, username)).api;
  return {
    http: { desk: await overHttp(desk), manager: await overHttp(manager) },
    direct: { desk: withoutHttp(server, desk), manager: withoutHttp(server, manager) },
  };
}
