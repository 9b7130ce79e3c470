import { z } from 'zod';
import { id, line, name, text, wholeNumber } from './fields';
import type { RouteTable } from './route';
import { byId, done } from './shapes';

export const READER_NOT_CONNECTED = 'Reader not connected';

/** A reader as devices see it: never with its key. */
export const readerSchema = z.object({
  id: z.string(),
  centerId: z.string(),
  name: z.string(),
  poiId: z.string(),
  connected: z.boolean(),
  busy: z.boolean(),
  /** Why it is not connected. */
  problem: z.string().nullable(),
  /** The demo's terminal, whose guest is played through `playCard`. It moves no money. */
  standIn: z.boolean(),
});
export type Reader = z.infer<typeof readerSchema>;

const required = (maxLength: number): z.ZodString => line(maxLength).min(1, 'Cannot be empty');

export const newReader = z.object({
  id: id.optional(),
  centerId: id,
  name,
  host: required(253),
  port: wholeNumber(1, 65_535).default(8443),
  poiId: required(60),
  environment: z.enum(['test', 'live']).default('live'),
  rootCertificate: text(20_000).min(1, 'Cannot be empty'),
  keyIdentifier: required(120),
  keyVersion: wholeNumber(0, 9_999).default(1),
  /** Makers' own libraries disagree on how other letters become a key. */
  passphrase: text(200)
    .min(1, 'Cannot be empty')
    .regex(/^[ -~]*$/, 'Use only unaccented letters, digits and punctuation'),
});

export const readerRoutes = {
  getReaderStatus: {
    method: 'GET',
    path: '/readers/status',
    summary: 'The readers of a center, and whether each answers',
    access: 'staff',
    entities: ['reader'],
    query: z.object({ centerId: id.optional() }),
    response: z.object({ connected: z.boolean(), readers: z.array(readerSchema) }),
  },
  addReader: {
    method: 'POST',
    path: '/readers',
    summary: 'Pair a card terminal. Pairing the same one again renews its address and key',
    access: 'manage',
    entities: ['reader'],
    creates: true,
    body: newReader,
    response: readerSchema,
  },
  removeReader: {
    method: 'DELETE',
    path: '/readers/{id}',
    summary: 'Unpair a card terminal',
    access: 'manage',
    entities: ['reader'],
    params: byId,
    response: done,
  },
} as const satisfies RouteTable;
