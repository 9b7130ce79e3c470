import type { ReactElement } from 'react';
import type { Invoice } from '@salon/core/contract/invoices';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { useInvoice } from '@/hooks/use-invoice';

interface InvoiceFrameProps {
  title: string;
  invoiceId: string;
  /** The whole screen, once there is an invoice. */
  children: (invoice: Invoice) => ReactElement;
}

export function InvoiceFrame({ title, invoiceId, children }: InvoiceFrameProps): ReactElement {
  const read = useInvoice(invoiceId);
  if (read.data) return children(read.data);
  return (
    <Screen title={title}>
      <LoadState read={read} />
    </Screen>
  );
}
