import helmet from '@fastify/helmet';
import multipart from '@fastify/multipart';
import swagger from '@fastify/swagger';
import { limits } from '@salon/core/limits';
import { notFound } from '@salon/core/refusal';
import fastify, { LogController, type FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import type { Config } from '../config';
import type { Services } from '../services';
import { bindRoutes } from './bind-routes';
import { sendError } from './errors';
import { certificateOf, proxyTrust } from './secure-transport';
import { answerWriter } from './write-answer';

const SLOWEST_UPLOAD_MS = 10 * 60_000;

/** The desk loads nothing from elsewhere. Its styles are made at run time, and photos shown from memory. */
const contentSecurityPolicy = {
  useDefaults: false,
  directives: {
    'default-src': ["'self'"],
    'style-src': ["'self'", "'unsafe-inline'"],
    'img-src': ["'self'", 'data:', 'blob:'],
    'connect-src': ["'self'", 'data:', 'blob:'],
    'frame-src': ["'self'", 'blob:'],
    'object-src': ['blob:'],
    'base-uri': ["'self'"],
    'form-action': ["'self'"],
    'frame-ancestors': ["'none'"],
  },
};

export function createApp(config: Config): FastifyInstance {
  const app = fastify({
    logger: { level: config.LOG_LEVEL },
    // A URL can hold a guest's name or phone.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: limits.jsonBodyBytes,
    frameworkErrors: sendError,
    https: certificateOf(config),
    trustProxy: proxyTrust(config),
    requestTimeout: SLOWEST_UPLOAD_MS,
    // While the server stops, a request on an open connection is answered like any other.
    return503OnClosing: false,
  });
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request, reply) => sendError(notFound('Route'), request, reply));
  app.setSerializerCompiler(answerWriter);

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
  await app.register(helmet, { contentSecurityPolicy });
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
