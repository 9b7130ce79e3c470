import { useAccount } from '@/context/workplace';
import type { Account } from '@/offline/account';
import type { AnyInput, Input, Output, ReadName } from '@/services/route-types';

export interface Writer {
  /** Calls the server at once, then refreshes the reads that the route makes stale. */
  write: Account['write'];
  /** Stores the answer of a read, so that its screen opens without loading. */
  putAnswer<Name extends ReadName>(name: Name, input: Input<Name>, answer: Output<Name>): void;
}

/** For the till and administration. Anything that may happen offline goes through `useOutbox`. */
export function useWrite(): Writer {
  const { write, cache } = useAccount();
  return {
    write,
    putAnswer: (name, input, answer) => cache.put({ name, input: input as AnyInput }, answer),
  };
}
