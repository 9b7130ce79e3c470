import { useStore } from 'zustand';
import { useAccount } from '@/context/workplace';

/**
 * A small value of this user's on this device, encrypted, that outlives a restart. It is there from
 * the first render. The setter resolves once it is on the disk; null removes it.
 */
export function useKept<Value>(
  name: string,
): [Value | null, (value: Value | null) => Promise<void>] {
  const { kept } = useAccount();
  const value = useStore(kept.state, (values) => values[name] ?? null) as Value | null;
  return [value, (next) => kept.set(name, next)];
}
