import { useWorkplace } from '@/context/workplace';

/** The time zone of a record's center, or the active one's for a center that the user is not in. */
export function useCenterZone(centerId: string): string {
  const { centers, center } = useWorkplace();
  return (centers.find(({ id }) => id === centerId) ?? center).timezone;
}
