import { assertCan } from '@salon/core/access/permissions';
import type { Route } from '@salon/core/contract/route';
import { routes, type RouteName, type Routes } from '@salon/core/contract/routes';
import { errorSchema } from '@salon/core/contract/shapes';
import type { FastifyInstance, FastifyRequest, FastifySchema } from 'fastify';
import { z } from 'zod';
import { actingFor, authenticate, type Actor } from '../auth/actor';
import type { Services } from '../services';
import type { Handler, PublicCall, ServedFile } from './handler';
import { handlers } from './handlers';
import { requestKeyOf } from './idempotency';
import { readArgs, type AnyArgs } from './read-args';
import { signedInCall } from './signed-in-call';

type AnyHandler = (call: PublicCall, args: AnyArgs) => Promise<unknown>;

function documentedBody({ body, files }: Route): z.ZodType | undefined {
  if (!files) return body;
  const fileFields = Object.entries(files).map(([name, need]) => [
    name,
    need === 'required' ? z.file() : z.file().optional(),
  ]);
  return z.object({
    ...(body as z.ZodObject | undefined)?.shape,
    ...Object.fromEntries(fileFields),
  });
}

/** Documents a route, and strips from its answer whatever the contract does not name. */
function schemaOf(name: string, route: Route): FastifySchema {
  const answers =
    route.response === 'bytes'
      ? {}
      : { 200: route.response, ...(route.creates && { 201: route.response }) };
  const body = documentedBody(route);
  return {
    operationId: name,
    summary: route.summary,
    security: route.access === 'public' ? [] : [{ token: [] }],
    ...(route.params && { params: route.params }),
    ...(route.query && { querystring: route.query }),
    ...(route.files && { consumes: ['multipart/form-data'] }),
    ...(body && { body }),
    response: { ...answers, default: errorSchema },
  };
}

async function admit(
  services: Services,
  route: Route,
  { headers }: FastifyRequest,
): Promise<Actor | undefined> {
  if (route.access === 'public') return undefined;
  const signedIn = await authenticate(
    services.database,
    /^bearer +(\S+)$/i.exec(headers.authorization ?? '')?.[1],
  );
  const authorId = headers['on-behalf-of'];
  const actor = authorId
    ? await actingFor(services.database, signedIn, String(authorId), route)
    : signedIn;
  assertCan(actor, route.access);
  return actor;
}

export function bindRoute<Name extends RouteName>(
  app: FastifyInstance,
  services: Services,
  name: Name,
  handler: Handler<Routes[Name]>,
): void {
  const route: Route = routes[name];
  const handle = handler as unknown as AnyHandler;
  app.route({
    method: route.method,
    url: route.path.replace(/\{(\w+)\}/g, ':$1'),
    schema: schemaOf(name, route),
    // Before the body is read, so that a stranger cannot make the server take in an upload.
    onRequest: async (request) =>
      request.setDecorator('actor', await admit(services, route, request)),
    handler: async (request, reply) => {
      const args = await readArgs(route, request);
      const actor = request.getDecorator<Actor | undefined>('actor');
      const base = { services, address: request.ip };
      reply.code(route.creates ? 201 : 200).header('cache-control', 'no-store');
      const call = actor
        ? signedInCall(base, actor, {
            description: `${request.method} ${request.url}`,
            key: requestKeyOf(request, name, args),
            onRepeat: () => reply.code(200),
          })
        : base;
      const answer = await handle(call, args);
      if (route.response !== 'bytes') return answer;
      const { contentType, content } = answer as ServedFile;
      return reply.type(contentType).send(content);
    },
  });
}

/** Serves every route of the contract. */
export function bindRoutes(app: FastifyInstance, services: Services): void {
  app.decorateRequest('actor', undefined);
  // `readArgs` validates instead: it also reads multipart fields, and names the field at fault.
  app.setValidatorCompiler(() => () => true);
  for (const [name, handle] of Object.entries(handlers)) {
    bindRoute(app, services, name as RouteName, handle as never);
  }
}
