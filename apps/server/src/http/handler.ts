import type { Readable } from 'node:stream';
import type { Route, RouteArgs, RouteOutput, RouteTable } from '@salon/core/contract/route';
import type { RouteName, Routes } from '@salon/core/contract/routes';
import type { Actor } from '../auth/actor';
import type { Reading, Writing } from '../db/database';
import type { Services } from '../services';

export interface ServedFile {
  contentType: string;
  content: Buffer | Readable;
}

export type Args<Name extends RouteName> = RouteArgs<Routes[Name], Buffer>;
export type Answer<Name extends RouteName> = RouteOutput<Routes[Name], ServedFile>;

export interface ReadScope extends Reading {
  actor: Actor;
}

export interface WriteScope extends Writing, ReadScope {
  /** Marks a create as one that was done before, so that it answers 200. */
  repeated<Entity>(entity: Entity): Entity;
}

export interface PublicCall {
  services: Services;
  /** The caller's network address. */
  address: string;
}

export interface Call extends PublicCall {
  actor: Actor;
  read<T>(work: (scope: ReadScope) => Promise<T>): Promise<T>;
  /** At most once a call: the request's `Idempotency-Key` is recorded with its result. */
  write<T>(work: (scope: WriteScope) => Promise<T>): Promise<T>;
}

export type Handler<R extends Route> = (
  call: R['access'] extends 'public' ? PublicCall : Call,
  args: RouteArgs<R, Buffer>,
) => Promise<RouteOutput<R, ServedFile>>;

export type Handlers<Table extends RouteTable> = { [Name in keyof Table]: Handler<Table[Name]> };

/** The handler for a use case that is one snapshot. */
export function reading<A, T>(
  useCase: (scope: ReadScope, args: A) => Promise<T>,
): (call: Call, args: A) => Promise<T> {
  return (call, args) => call.read((scope) => useCase(scope, args));
}

/** The handler for a use case that is one transaction. */
export function writing<A, T>(
  useCase: (scope: WriteScope, args: A) => Promise<T>,
): (call: Call, args: A) => Promise<T> {
  return (call, args) => call.write((scope) => useCase(scope, args));
}
