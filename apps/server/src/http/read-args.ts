import type { Route } from '@salon/core/contract/route';
import { limits } from '@salon/core/limits';
import { malformed, Refusal } from '@salon/core/refusal';
import type { FastifyRequest } from 'fastify';
import type { z } from 'zod';

export interface AnyArgs {
  params?: unknown;
  query?: unknown;
  body?: unknown;
  files?: Record<string, Buffer>;
}

/** Plainer words than zod's own, for faults that the contract gives no message. */
const plainMessage: z.core.$ZodErrorMap = (issue) => {
  if (issue.input === undefined) return 'Is required';
  if (issue.code === 'invalid_type') return `Must be of type ${issue.expected}`;
  if (issue.code === 'invalid_value') return `Must be one of ${issue.values.join(', ')}`;
  return undefined;
};

function parse(schema: z.ZodType | undefined, value: unknown): unknown {
  if (!schema) return undefined;
  const { data, error } = schema.safeParse(value ?? {}, { error: plainMessage });
  const issue = error?.issues[0];
  if (!issue) return data;
  const field = issue.path.join('.') || 'body';
  throw malformed(`${field}: ${issue.message}`, { field, problem: issue.message });
}

async function readMultipart(
  request: FastifyRequest,
  expected: NonNullable<Route['files']>,
): Promise<{ fields: Record<string, unknown>; files: Record<string, Buffer> }> {
  if (!request.isMultipart()) throw malformed('Send this as multipart/form-data');
  const fields = new Map<string, unknown>();
  const files = new Map<string, Buffer>();
  const bounds = {
    files: Object.keys(expected).length,
    fileSize: limits.photoBytes,
    fields: 20,
    fieldSize: limits.jsonBodyBytes,
  };
  try {
    for await (const part of request.parts({ limits: bounds })) {
      if (part.type === 'file') files.set(part.fieldname, await part.toBuffer());
      else if (part.valueTruncated)
        throw new Refusal(413, 'too_large', `${part.fieldname}: Is too large`);
      else fields.set(part.fieldname, part.value);
    }
  } catch (error) {
    if (error instanceof Refusal || (error as { statusCode?: number }).statusCode) throw error;
    throw Object.assign(malformed('The upload is incomplete or not valid multipart/form-data'), {
      cause: error,
    });
  }
  for (const [name, need] of Object.entries(expected)) {
    if (need === 'required' && !files.has(name))
      throw malformed(`${name}: Attach this file`, { field: name });
  }
  const stray = [...files.keys()].find((name) => !Object.hasOwn(expected, name));
  if (stray !== undefined)
    throw malformed(`${stray}: Name a file ${Object.keys(expected).join(' or ')}`, {
      field: stray,
    });
  return { fields: Object.fromEntries(fields), files: Object.fromEntries(files) };
}

/** A request's input, checked and normalised by its route's schemas. */
export async function readArgs(route: Route, request: FastifyRequest): Promise<AnyArgs> {
  const params = parse(route.params, request.params);
  const query = parse(route.query, request.query);
  if (!route.files) return { params, query, body: parse(route.body, request.body) };
  const { fields, files } = await readMultipart(request, route.files);
  return { params, query, body: parse(route.body, fields), files };
}
