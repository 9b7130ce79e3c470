import { useEffect, useState } from 'react';
import { useStore } from 'zustand';
import type { Invoice } from '@salon/core/contract/invoices';
import { useAccount } from '@/context/workplace';
import type { Account } from '@/offline/account';
import { api } from '@/services/api';
import { PaymentRun, type Attempt, type PaymentState } from '@/services/payment-run';
import { useKept } from './use-kept';

/** A live notice usually brings the result sooner. */
const POLL_MS = 700;
const KEPT_PREFIX = 'payment.';

/** The payment that this device sent for an invoice, for as long as it has not heard the result. */
export function useKeptAttempt(invoiceId: string): Attempt | null {
  return useKept<Attempt>(KEPT_PREFIX + invoiceId)[0];
}

export function useInvoicesWithAttempts(): string[] {
  return Object.entries(useStore(useAccount().kept.state))
    .filter(([name, attempt]) => name.startsWith(KEPT_PREFIX) && attempt)
    .map(([name]) => name.slice(KEPT_PREFIX.length));
}

function runFor({ kept, write, cache }: Account, invoiceId: string): PaymentRun {
  const name = KEPT_PREFIX + invoiceId;
  const params = { id: invoiceId };
  const keptAttempt = (): Attempt | null => (kept.state.getState()[name] as Attempt) ?? null;
  return new PaymentRun(
    {
      keep: (attempt) => kept.set(name, attempt),
      forget: async (id) => (keptAttempt()?.id === id ? kept.set(name, null) : undefined),
      send: (body) => write('takePayment', { params, body }),
      get: (id) => api.getPayment({ params: { id } }),
      cancel: (id) => write('cancelPayment', { params: { id } }),
      async getInvoice() {
        const invoice = await api.getInvoice({ params });
        cache.confirm([{ entity: 'invoice', id: invoiceId, row: invoice, fields: invoice }]);
        return invoice;
      },
    },
    keptAttempt(),
  );
}

/** Takes an invoice's payments, and follows the one under way wherever it was started. */
export function usePaymentRun(invoice: Invoice): PaymentState & { run: PaymentRun } {
  const account = useAccount();
  const [run] = useState(() => runFor(account, invoice.id));
  const state = useStore(run.state);
  const { payments } = invoice;
  const kept = useKeptAttempt(invoice.id);

  useEffect(() => {
    if (kept) run.recall(kept);
  }, [run, kept]);

  useEffect(() => {
    const pending = payments.find(({ status }) => status === 'pending');
    if (pending) run.pickUp(pending);
    void run.check();
  }, [run, payments]);

  useEffect(() => {
    const timer = setInterval(() => void run.check(), POLL_MS);
    return () => clearInterval(timer);
  }, [run]);

  return { ...state, run };
}
