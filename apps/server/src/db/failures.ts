import { conflict, Refusal } from '@salon/core/refusal';
import type { Failure } from './engine';

export function idInUse(): Refusal {
  return conflict('already_exists', 'That id is already in use');
}

export function diskFull(): Refusal {
  return new Refusal(507, 'disk_full', "The server's disk is full, so nothing was saved");
}

export const refusalFor: Record<Failure, () => Refusal> = {
  duplicate: idInUse,
  deadlock: () => new Refusal(503, 'busy', 'The server is busy. Try again'),
  full: diskFull,
  unavailable: () =>
    new Refusal(503, 'database_unavailable', 'The database is not answering. Try again shortly'),
};
