import type { ReactElement } from 'react';
import { notFound } from '@salon/core/refusal';
import type { Read } from '@/hooks/use-read';
import { LoadState } from './load-state';
import { Screen } from './screen';

interface PendingScreenProps {
  /** What the screen is about: "Guest". */
  title: string;
  read: Pick<Read<unknown>, 'status' | 'error' | 'refetch'>;
}

/** Stands in for a screen until its record is there. A finished read without it is "not found". */
export function PendingScreen({ title, read }: PendingScreenProps): ReactElement {
  const missing = read.status === 'ready' && { status: 'failed' as const, error: notFound(title) };
  return (
    <Screen title={title}>
      <LoadState read={{ ...read, ...missing, data: undefined }} />
    </Screen>
  );
}
