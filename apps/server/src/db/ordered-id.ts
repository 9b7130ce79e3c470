import { randomUUID } from 'node:crypto';

/**
 * A UUID of version 7, which begins with the time. Rows that are appended under such ids land on
 * the last page of their index, where random ids would each change a page of their own.
 */
export function orderedId(): string {
  const time = Date.now().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
