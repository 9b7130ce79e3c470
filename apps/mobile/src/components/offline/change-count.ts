import { plural } from '@/lib/plural';

export function changeCount(count: number): string {
  return `${count} ${plural(count, 'change')}`;
}
