import type { ReactNode } from 'react';
import type { Read } from '@/hooks/use-read';
import { messageOf } from '@/services/errors';
import { EmptyState, Spinner, type EmptyStateProps } from './empty-state';

interface LoadStateProps<Data> {
  read: Pick<Read<Data>, 'data' | 'status' | 'error' | 'refetch'>;
  /** Shown in place of a list that has no items. */
  empty?: EmptyStateProps;
  children?: (data: Data) => ReactNode;
}

function isEmptyList(data: unknown): boolean {
  const items = (data as { items?: unknown } | null)?.items ?? data;
  return Array.isArray(items) && items.length === 0;
}

/** A read's data, or why there is none: loading, empty, failed or offline. */
export function LoadState<Data>({ read, empty, children }: LoadStateProps<Data>): ReactNode {
  const { data, status, error, refetch } = read;
  if (data !== undefined) {
    return empty && isEmptyList(data) ? <EmptyState {...empty} /> : children?.(data);
  }
  if (status === 'offline') {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        message="Not on this device yet"
        hint="It will load when the connection returns."
      />
    );
  }
  if (status !== 'failed') return <Spinner />;
  return (
    <EmptyState
      icon="alert-circle-outline"
      tone="bad"
      message="This could not be loaded"
      hint={messageOf(error)}
      action={{ label: 'Try again', onPress: refetch }}
    />
  );
}
