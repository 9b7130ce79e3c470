import fastifyStatic from '@fastify/static';
import { notFound } from '@salon/core/refusal';
import type { FastifyInstance } from 'fastify';

/** Serves the desk, which is the app's web build, under /app/. */
export async function serveWebApp(app: FastifyInstance, folder: string): Promise<void> {
  app.get('/', { schema: { hide: true } }, (_, reply) => reply.redirect('/app/'));
  await app.register(
    async (desk) => {
      await desk.register(fastifyStatic, {
        root: folder,
        preCompressed: true,
        dotfiles: 'ignore',
        cacheControl: false,
        setHeaders: (reply, file) => {
          const namedByContent = /[.-][0-9a-f]{32}\./.test(file);
          reply.header(
            'cache-control',
            namedByContent ? 'public, max-age=31536000, immutable' : 'no-cache',
          );
        },
      });
      desk.setNotFoundHandler((request, reply) => {
        const isScreen = request.method === 'GET' && !/^[^?]*\.\w+(\?|$)/.test(request.url);
        if (!isScreen) throw notFound('File');
        return reply.sendFile('index.html');
      });
    },
    { prefix: '/app' },
  );
}
