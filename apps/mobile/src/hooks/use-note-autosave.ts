import { useRef, useState } from 'react';
import { isSameNote } from '@salon/core/treatments/note';
import { noteEdit, type Subject } from '@/offline/treatment-changes';
import { messageOf } from '@/services/errors';
import { useOutbox, usePendingChanges, type RowState } from './use-outbox';

/** Every change is on the device's disk at once. The server hears when the typing pauses. */
const PAUSE_MS = 1_000;

export interface NoteAutosave {
  html: string;
  change(html: string): void;
  /** What the server still lacks. */
  state: RowState;
  /** Why the device could not store the last change. The text is still on the screen. */
  failure: string | null;
}

export function useNoteAutosave(subject: Subject): NoteAutosave {
  const { id, noteHtml: stored } = subject.record;
  const { save } = useOutbox();
  const queued = usePendingChanges().filter(
    ({ route, payload }) => route === 'updateTreatmentRecord' && payload.params?.id === id,
  );
  const [typed, setTyped] = useState<string | null>(null);
  const [storing, setStoring] = useState(false);
  const [failure, setFailure] = useState<string | null>(null);
  const latest = useRef<string | null>(null);

  // Once nothing of ours is on its way, a note that differs is a colleague's.
  const settled = !storing && !failure && queued.length === 0;
  if (typed !== null && settled && !isSameNote(typed, stored)) setTyped(null);

  /** One write at a time, each of whatever has been typed by then. */
  async function store(base: string): Promise<void> {
    const html = latest.current ?? base;
    if (html !== base) await save(noteEdit(subject, html, base), { sendAfterMs: PAUSE_MS });
    if (latest.current !== html) return store(html);
    latest.current = null;
  }

  function change(html: string): void {
    const isIdle = latest.current === null;
    latest.current = html;
    setTyped(html);
    if (!isIdle) return;
    setStoring(true);
    const lastQueued = queued.at(-1)?.payload.body?.noteHtml as string | undefined;
    store(lastQueued ?? stored)
      .then(
        () => setFailure(null),
        (error: unknown) => {
          latest.current = null;
          setFailure(messageOf(error));
        },
      )
      .finally(() => setStoring(false));
  }

  const waiting = storing || queued.length > 0 ? 'waiting' : null;
  const state = queued.some(({ refusal }) => refusal) ? 'review' : waiting;
  return { html: typed ?? stored, change, state, failure };
}
