import type { RouteInput, RouteOutput } from '@salon/core/contract/route';
import type { RouteName, Routes } from '@salon/core/contract/routes';

/** A file in memory, on its way to the server or from it. */
export interface FileBytes {
  bytes: Uint8Array;
  /** The media type, such as `image/jpeg`. */
  type: string;
}

export type Input<Name extends RouteName, File = FileBytes> = RouteInput<Routes[Name], File>;
export type Output<Name extends RouteName> = RouteOutput<Routes[Name], FileBytes>;

export type ReadName = {
  [Name in RouteName]: Routes[Name]['method'] extends 'GET' ? Name : never;
}[RouteName];
export type WriteName = Exclude<RouteName, ReadName>;

export type PagedName = {
  [Name in ReadName]: Output<Name> extends { items: unknown[]; nextCursor: string | null }
    ? Name
    : never;
}[ReadName];

/** Any route's input, for code that treats all routes alike. */
export interface AnyInput<File = FileBytes> {
  params?: Record<string, string>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  files?: Record<string, File | undefined>;
}
