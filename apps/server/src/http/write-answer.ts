import type { FastifySerializerCompiler } from 'fastify';
import { z } from 'zod';

/** Checks an answer against its contract, and leaves out whatever the contract does not name. */
export const answerWriter: FastifySerializerCompiler<z.ZodType> = ({ schema }) => {
  // Compiled on first use, so that the server starts fast.
  let compiled: z.ZodType | undefined;
  return (answer) => JSON.stringify((compiled ??= z.compile(schema)).parse(answer));
};
