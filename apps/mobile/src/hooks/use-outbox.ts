import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Appointment } from '@salon/core/contract/appointments';
import { useAccount } from '@/context/workplace';
import { newId } from '@/lib/ids';
import type { Account } from '@/offline/account';
import type { Effect, RowKind } from '@/offline/effect';
import {
  filePathsOf,
  heldBack,
  LOCAL_PATH,
  type LocalFile,
  type PendingChange,
} from '@/offline/pending-change';
import { useOnline } from './use-online';

/** The one write path for edits that may happen offline. */
export function useOutbox(): Pick<Account, 'save'> {
  return { save: useAccount().save };
}

/** Tries the waiting changes at once, without waiting for the next retry. */
export function useSendNow(): () => void {
  const { sender } = useAccount();
  return () => void sender.flush();
}

/** A file for a change's `input.files`. Put its `path` in the effect's `…Path` field. */
export function localFile(bytes: Uint8Array, type: string): LocalFile {
  return { bytes, type, path: LOCAL_PATH + newId() };
}

export function usePendingChanges(): readonly PendingChange[] {
  return useStore(useAccount().outbox.state, (state) => state.changes);
}

/** What this device has changed, and the server has neither taken nor refused. */
export function useWaitingEffects(): Effect[] {
  return usePendingChanges().flatMap(({ effects, refusal }) => (refusal ? [] : effects));
}

/** The appointments that this device has made or changed and the server has not yet taken. */
export function useWaitingAppointments(): Appointment[] {
  return useWaitingEffects()
    .filter(({ entity }) => entity === 'appointment')
    .map(({ row }) => row as Appointment);
}

/** Whether changes have to wait, as opposed to going at their first attempt. */
export function useHeldUp(): boolean {
  const online = useOnline();
  const waits = useStore(
    useAccount().outbox.state,
    ({ changes }) =>
      changes.some(({ attempts, refusal }) => attempts > 0 && !refusal) ||
      heldBack(changes).length > 0,
  );
  return waits || !online;
}

export type RowState = 'waiting' | 'review' | null;

/** Whether a record, or an item put within one, has a change that the server has not taken. */
export function useRowState(entity: RowKind, id: string): RowState {
  return useStore(useAccount().outbox.state, ({ changes }) => {
    const own = changes.filter(({ effects }) =>
      effects.some(
        (effect) =>
          effect.entity === entity &&
          [effect, ...Object.values(effect.within ?? {}).flat()].some((row) => row.id === id),
      ),
    );
    if (own.length === 0) return null;
    return own.some((change) => change.refusal) ? 'review' : 'waiting';
  });
}

/** The records to mark as unsent. A change that goes at its first attempt would only flicker. */
export function useUnsentRows(entity: RowKind): Record<string, RowState> {
  const heldUp = useHeldUp();
  return useStore(
    useAccount().outbox.state,
    useShallow(({ changes }) => {
      const rows: Record<string, RowState> = {};
      for (const { effects, refusal } of changes.filter((change) => heldUp || change.refusal)) {
        for (const { id } of effects.filter((effect) => effect.entity === entity)) {
          rows[id] = refusal ? 'review' : (rows[id] ?? 'waiting');
        }
      }
      return rows;
    }),
  );
}

/** How much of a waiting file's upload is done, from 0 to 1, or null when it is not being sent. */
export function useUploadProgress(path: string): number | null {
  const carrier = usePendingChanges().find((change) => filePathsOf(change).includes(path));
  return useStore(useAccount().sender.upload, ({ changeId, share }) =>
    carrier && changeId === carrier.id ? share : null,
  );
}
