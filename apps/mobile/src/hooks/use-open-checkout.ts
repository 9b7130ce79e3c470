import type { Appointment } from '@salon/core/contract/appointments';
import { conflict } from '@salon/core/refusal';
import { showFailure, showToast } from '@/components/ui/toast';
import { useAccount, useWorkplace } from '@/context/workplace';
import { newId } from '@/lib/ids';
import { useAppNavigation } from '@/navigation/params';
import { VERDICT_MS } from '@/offline/account';
import type { Input } from '@/services/route-types';
import { NEEDS_CONNECTION } from '@/services/payment-run';
import { useOnline } from './use-online';
import { useTask } from './use-task';
import { useWrite } from './use-write';

const NOT_SENT_YET = 'This booking or guest has not reached the server yet. Try again once it has';

export interface CheckoutOpener {
  /** Goes to the invoice of an appointment's visit, and makes it first if there is none. */
  openCheckout(appointment: Pick<Appointment, 'id' | 'invoiceId'>): void;
  /** Starts a sale with no appointment. Its services go to `providerId` unless changed. */
  startSale(sale?: { guestId?: string | null; providerId?: string }): void;
  opening: boolean;
}

/** Failures show as a toast. */
export function useOpenCheckout(): CheckoutOpener {
  const navigation = useAppNavigation();
  const { center } = useWorkplace();
  const { sender, outbox } = useAccount();
  const { write, putAnswer } = useWrite();
  const online = useOnline();
  const { busy, run } = useTask();

  async function create(body: Input<'openInvoice'>['body'], providerId?: string): Promise<void> {
    // The guest, the booking or its check-in may still be on their way.
    if (outbox.changes.some(({ entity }) => entity === 'guest' || entity === 'appointment')) {
      await sender.flushWithin(VERDICT_MS);
    }
    if (outbox.isUnsent(body.appointmentId) || outbox.isUnsent(body.guestId))
      throw conflict('unsent', NOT_SENT_YET);
    const invoice = await write('openInvoice', { body: { id: newId(), ...body } });
    putAnswer('getInvoice', { params: { id: invoice.id } }, invoice);
    navigation.navigate('Invoice', { invoiceId: invoice.id, ...(providerId && { providerId }) });
  }

  function open(...request: Parameters<typeof create>): void {
    if (online) void run(() => create(...request).catch(showFailure));
    else showToast(NEEDS_CONNECTION, { tone: 'warn' });
  }

  return {
    opening: busy,
    openCheckout: ({ id, invoiceId }) =>
      invoiceId ? navigation.navigate('Invoice', { invoiceId }) : open({ appointmentId: id }),
    startSale: ({ guestId, providerId } = {}) => open({ centerId: center.id, guestId }, providerId),
  };
}
