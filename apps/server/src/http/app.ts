import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { limits } from '@salon/core/limits';
import { notFound } from '@salon/core/refusal';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform, serializerCompiler } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import type { Services } from '../services';
import { bindRoutes } from './bind-routes';
import { sendError } from './errors';

export function createApp(config: Config): FastifyInstance {
  const app = fastify({
    logger: { level: config.LOG_LEVEL },
    // A URL can hold a guest's name or phone.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBodyBytes,
    frameworkErrors: sendError,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('Route'), request, reply));
  app.setSerializerCompiler(serializerCompiler);

  // Many clients name JSON as the type of a request that has no body.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.removeAllContentTypeParsers();
  app.addContentTypeParser<string>(
    'application/json',
    { parseAs: 'string' },
    (request, body, done) => (body === '' ? done(null, undefined) : parseJson(request, body, done)),
  );
  return app;
}

export async function serveApi(app: FastifyInstance, services: Services): Promise<void> {
  await app.register(helmet, { contentSecurityPolicy: false });
  await app.register(multipart);
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Salon POS', version: '1' },
      components: { securitySchemes: { token: { type: 'http', scheme: 'bearer' } } },
    },
    transform: jsonSchemaTransform,
  });
  app.get('/openapi.json', { schema: { hide: true } }, () => app.swagger());
  bindRoutes(app, services);
}
