import path from 'node:path';
import { z } from 'zod';

const PORT_MESSAGE = 'must be a number from 0 to 65535';

const settings = z.object({
  PORT: z.coerce
    .number(PORT_MESSAGE)
    .int(PORT_MESSAGE)
    .min(0, PORT_MESSAGE)
    .max(65_535, PORT_MESSAGE)
    .default(3000),
  HOST: z.string().default('127.0.0.1'),
  DATA_DIR: z
    .string()
    .default('data')
    .transform((folder) => path.resolve(folder)),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  TLS_CERT: z.string().optional(),
  TLS_KEY: z.string().optional(),
  TRUST_PROXY: z.string().optional(),
  LOG_LEVEL: z
    .enum(['silent', 'error', 'warn', 'info'], 'must be silent, error, warn or info')
    .default('warn'),
});

export type Config = z.infer<typeof settings>;

export type Environment = Record<string, string | undefined>;

/** A fault in how the server was started, which one line explains. */
export class StartupError extends Error {}

/** Reads the settings from environment variables. A blank one counts as unset. */
export function readConfig(environment: Environment): Config {
  const given = Object.entries(environment).map(([name, value]) => [
    name,
    value?.trim() || undefined,
  ]);
  const { data, error } = settings.safeParse(Object.fromEntries(given));
  if (error)
    throw new StartupError(
      error.issues.map((issue) => `${issue.path.join('.')} ${issue.message}`).join('; '),
    );
  return data;
}
