import { useWorkplace } from '@/context/workplace';

/** The time zone of a record's center, or of the active center when the user is not a member. */
export function useCenterZone(centerId: string): string {
  const { center, centers } = useWorkplace();
  return (centers.find(({ id }) => id === centerId) ?? center).timezone;
}
