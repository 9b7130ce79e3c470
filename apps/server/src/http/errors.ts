import { limits } from '@salon/core/limits';
import { malformed, Refusal } from '@salon/core/refusal';
import type { FastifyReply, FastifyRequest } from 'fastify';

const MEGABYTE = 1024 * 1024;

/** Fastify's own refusals, in the API's terms. */
function asRefusal(error: unknown): Refusal | null {
  if (error instanceof Refusal) return error;
  const {
    statusCode = 500,
    code = '',
    message = '',
  } = error as { statusCode?: number; code?: string; message?: string };
  if (statusCode >= 500) return null;
  if (code === 'FST_REQ_FILE_TOO_LARGE') {
    return new Refusal(
      413,
      'too_large',
      `A file can be at most ${limits.photoBytes / MEGABYTE} MB`,
    );
  }
  if (statusCode === 413) return new Refusal(413, 'too_large', 'The request is too large');
  if (statusCode === 415)
    return malformed('Send JSON, with the header Content-Type: application/json');
  return malformed(message);
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): void {
  const refusal = asRefusal(error);
  if (!refusal || refusal.status >= 500) {
    request.log.error(
      { err: refusal?.cause ?? error, route: request.routeOptions.url },
      'request failed',
    );
  }
  if (!refusal) {
    reply.code(500).send({ code: 'server_error', message: 'Something went wrong on the server' });
    return;
  }
  const { status, code, message, details } = refusal;
  if (status === 429) reply.header('retry-after', details?.retryAfterSeconds);
  reply.code(status).type('application/json').send({ code, message, details });
}
