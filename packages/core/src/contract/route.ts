import type { z } from 'zod';
import type { Permission } from '../access/permissions';

/** The kinds of record that live updates and cached reads speak of. */
export const entityKinds = [
  'business',
  'center',
  'employee',
  'catalogItem',
  'guest',
  'membership',
  'appointment',
  'workingHours',
  'invoice',
  'reader',
  'receipt',
  'earning',
  'treatmentRecord',
  'formTemplate',
  'formSubmission',
] as const;
export type EntityKind = (typeof entityKinds)[number];

/** What the server tells signed-in devices after a commit. It carries no guest data. */
export interface ChangeNotice {
  entity: EntityKind;
  id: string;
}

/** The socket.io event whose argument is a list of notices. */
export const CHANGED_EVENT = 'changed';

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  /** With `{name}` for each parameter, as in OpenAPI. */
  path: string;
  summary: string;
  /** The least that a caller needs. A use case narrows an "own" reach to the caller's records. */
  access: Permission | 'public';
  /** For a read, the kinds whose changes make it stale. For a write, the kinds that it changes. */
  entities: readonly EntityKind[];
  /** Answers 201, or 200 when the same create arrives again. */
  creates?: true;
  /** May wait in a device's outbox, and so may be sent by a manager on its author's behalf. */
  offline?: true;
  params?: z.ZodType;
  query?: z.ZodType;
  body?: z.ZodType;
  /** Makes the request multipart: `body` describes its fields and this its files. */
  files?: Record<string, 'required' | 'optional'>;
  /** `'bytes'` for a route that serves a file. */
  response: z.ZodType | 'bytes';
}

export type RouteTable = Record<string, Route>;

type Part = 'params' | 'query' | 'body';

type FilesOf<R extends Route, File> = R extends { files: infer Files }
  ? {
      files: { [Name in keyof Files as Files[Name] extends 'required' ? Name : never]: File } & {
        [Name in keyof Files]?: File;
      };
    }
  : unknown;

/** What a client passes. `File` is its own way of pointing at bytes. */
export type RouteInput<R extends Route, File = never> = {
  [P in Part & keyof R]: z.input<R[P]>;
} & FilesOf<R, File>;

/** What a handler receives: validated, normalised and with defaults filled in. */
export type RouteArgs<R extends Route, File = never> = {
  [P in Part & keyof R]: z.output<R[P]>;
} & FilesOf<R, File>;

export type RouteOutput<R extends Route, Bytes = never> = R['response'] extends z.ZodType
  ? z.output<R['response']>
  : Bytes;

/** A route's path with its parameters filled in. */
export function pathOf(route: Route, params: Record<string, string> = {}): string {
  return route.path.replace(/\{(\w+)\}/g, (_, name: string) =>
    encodeURIComponent(params[name] ?? ''),
  );
}
