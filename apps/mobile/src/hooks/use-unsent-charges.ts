import { isCreation, type Effect, type Rows } from '@/offline/effect';
import { useWaitingEffects } from './use-outbox';

/** The fields of an appointment that decide what is charged, or who earns it. */
const BILLED = ['serviceId', 'providerId', 'cancelReason'];

function altersBill(effect: Effect, visitId: string | null): boolean {
  const { entity, row, fields = {} } = effect;
  if (entity !== 'appointment' && entity !== 'upgrade') return false;
  if ((row as Rows[typeof entity]).visitId !== visitId) return false;
  return isCreation(effect) || BILLED.some((field) => field in fields);
}

/** Whether this device still has to send something that changes a visit's invoice. */
export function useUnsentCharges(visitId: string | null): boolean {
  return useWaitingEffects().some((effect) => altersBill(effect, visitId));
}
