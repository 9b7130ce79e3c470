import { create } from 'zustand';
import {
  editInvoice,
  withLineAdded,
  withLineChanged,
  withLineRemoved,
  withTip,
} from '@salon/core/checkout/edit-invoice';
import { paymentInFlight } from '@salon/core/checkout/invoice-actions';
import { lineFor, type LineChanges } from '@salon/core/checkout/lines';
import type { CatalogItem } from '@salon/core/contract/catalog';
import type { Guest } from '@salon/core/contract/guests';
import type { Invoice, InvoiceItem } from '@salon/core/contract/invoices';
import { editBetween } from '@salon/core/edits/edit';
import { fullName } from '@salon/core/guests/name';
import { Refusal } from '@salon/core/refusal';
import { showToast } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import { newId } from '@/lib/ids';
import { isPassing, messageOf } from '@/services/errors';
import { useRead, type Read } from './use-read';
import { useWaitingUpgrades } from './use-upgrades';
import { useWrite } from './use-write';

const IN_FLIGHT_POLL_MS = 3_000;

type Apply = (invoice: Invoice) => Invoice;

interface UnsentEdit {
  invoiceId: string;
  apply: Apply;
  /** Resolves to whether the server took it. */
  saved: Promise<boolean>;
}

/** Edits at the till that the server has not answered. They outlive the screen that made them. */
const useUnsent = create<UnsentEdit[]>(() => []);

const unsentOf = (all: UnsentEdit[], id: string): UnsentEdit[] =>
  all.filter(({ invoiceId }) => invoiceId === id);

/** Resolves once an invoice's edits are answered, to whether all of them were taken. */
export async function editsSaved(invoiceId: string): Promise<boolean> {
  const edits = unsentOf(useUnsent.getState(), invoiceId);
  return (await Promise.all(edits.map(({ saved }) => saved))).every(Boolean);
}

/** The server's answer can arrive before the edit is taken off, so an edit may be applied twice. */
const adding =
  (line: InvoiceItem): Apply =>
  (invoice) =>
    invoice.items.some(({ id }) => id === line.id) ? invoice : withLineAdded(invoice, line);

/** An edit that no longer fits is left out. The server refuses it too, and that is reported. */
function tryApply(invoice: Invoice, apply: Apply): Invoice {
  try {
    return apply(invoice);
  } catch (error) {
    if (error instanceof Refusal) return invoice;
    throw error;
  }
}

/** An invoice with this device's unsent edits and upgrades laid over it. */
export function useInvoice(id: string): Read<Invoice> {
  const read = useRead('getInvoice', { params: { id } });
  // No notice tells that a reader's answer has become overdue.
  const isOnReader = read.data !== undefined && paymentInFlight(read.data) !== undefined;
  useRead('getInvoice', isOnReader ? { params: { id } } : null, { pollMs: IN_FLIGHT_POLL_MS });
  const upgrades = useWaitingUpgrades(read.data?.visitId).filter(({ refused }) => !refused);
  const edits = [...upgrades.map(adding), ...unsentOf(useUnsent(), id).map(({ apply }) => apply)];
  return { ...read, data: read.data && edits.reduce(tryApply, read.data) };
}

function reportUndone(error: unknown): false {
  const message = isPassing(error)
    ? 'The server did not answer, so the change may not be saved. Check the invoice.'
    : `The change was undone. ${messageOf(error)}`;
  showToast(message, { tone: 'bad' });
  return false;
}

function enqueue(invoice: Invoice, apply: Apply, send: () => Promise<unknown>): void {
  apply(invoice);
  const saved: Promise<boolean> = editsSaved(invoice.id)
    .then(send)
    .then(() => true, reportUndone)
    .finally(() => useUnsent.setState((all) => all.filter((edit) => edit.saved !== saved), true));
  useUnsent.setState((all) => [...all, { invoiceId: invoice.id, apply, saved }], true);
}

/** Each shows at once and is sent in order. One that breaks a rule throws, and changes nothing. */
export interface InvoiceEdits {
  /** One more of a product joins its line. With no `providerId`, a provider sells as themselves. */
  addItem(item: CatalogItem, providerId?: string): void;
  changeLine(line: InvoiceItem, changes: LineChanges): void;
  removeLine(line: InvoiceItem): void;
  setTip(tip: number): void;
  setGuest(guest: Guest): void;
}

export function useInvoiceEdits(invoice: Invoice): InvoiceEdits {
  const { write } = useWrite();
  const params = { id: invoice.id };
  const { employee } = useWorkplace();
  const self = employee.role === 'provider' ? employee.id : undefined;

  function changeLine(line: InvoiceItem, changes: LineChanges): void {
    const body = editBetween(line, changes);
    if (!body) return;
    enqueue(
      invoice,
      (shown) => withLineChanged(shown, line.id, body),
      () => write('updateLine', { params: { ...params, itemId: line.id }, body }),
    );
  }

  function addItem(item: CatalogItem, by = self): void {
    const same = invoice.items.find(
      (line) => line.catalogItemId === item.id && line.kind === 'product' && line.discount === 0,
    );
    if (same) return changeLine(same, { qty: same.qty + 1 });
    const line = lineFor(item, { id: newId(), providerId: by });
    const { id, catalogItemId, unitPrice, providerId } = line;
    const body = { id, catalogItemId, unitPrice, providerId };
    enqueue(invoice, adding(line), () => write('addLine', { params, body }));
  }

  return {
    addItem,
    changeLine,
    removeLine: ({ id }) =>
      enqueue(
        invoice,
        (shown) => withLineRemoved(shown, id),
        () => write('removeLine', { params: { ...params, itemId: id } }),
      ),
    setTip: (tip) =>
      enqueue(
        invoice,
        (shown) => withTip(shown, tip),
        () => write('updateInvoice', { params, body: { tip } }),
      ),
    setGuest: (guest) =>
      enqueue(
        invoice,
        (shown) => ({ ...editInvoice(shown, { guestId: guest.id }), guestName: fullName(guest) }),
        () => write('updateInvoice', { params, body: { guestId: guest.id } }),
      ),
  };
}
