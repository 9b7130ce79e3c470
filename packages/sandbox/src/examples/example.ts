import type { RouteInput, RouteTable } from '@salon/core/contract/route';
import type { Stage } from './stage';

type Input<Table extends RouteTable, Name extends keyof Table> = RouteInput<
  Table[Name],
  Uint8Array
>;

/** For each route of a table, the way to a fresh request that a manager may send. */
export type Examples<Table extends RouteTable> = {
  [Name in keyof Table]: (stage: Stage) => Input<Table, Name> | Promise<Input<Table, Name>>;
};

export const about = (
  id: string | null | undefined,
): { params: { id: string }; query: object } => ({ params: { id: id ?? '' }, query: {} });

export const atCenter = ({ salon }: Stage): ReturnType<typeof about> => about(salon.center.id);

export const nothing = (): { query: object } => ({ query: {} });
