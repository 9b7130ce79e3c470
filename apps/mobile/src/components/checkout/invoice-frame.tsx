import type { ReactElement } from 'react';
import type { Invoice } from '@salon/core/contract/invoices';
import { PendingScreen } from '@/components/ui/pending-screen';
import { useInvoice } from '@/hooks/use-invoice';

interface InvoiceFrameProps {
  title: string;
  invoiceId: string;
  /** The whole screen, once there is an invoice. */
  children: (invoice: Invoice) => ReactElement;
}

export function InvoiceFrame({ title, invoiceId, children }: InvoiceFrameProps): ReactElement {
  const read = useInvoice(invoiceId);
  return read.data ? children(read.data) : <PendingScreen title={title} read={read} />;
}
