import type { ReactElement } from 'react';
import { canOnInvoice, obstacleTo } from '@salon/core/checkout/invoice-actions';
import type { Invoice } from '@salon/core/contract/invoices';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { useWorkplace } from '@/context/workplace';
import { editsSaved } from '@/hooks/use-invoice';
import { useMoney } from '@/hooks/use-money';
import { useKeptAttempt } from '@/hooks/use-payment-run';
import { useTask } from '@/hooks/use-task';
import { useTillExit } from '@/hooks/use-till-exit';
import { useWrite } from '@/hooks/use-write';
import { useAppNavigation } from '@/navigation/params';

/** The one next step for an invoice. */
export function InvoiceFooter({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useAppNavigation();
  const { employee } = useWorkplace();
  const { write } = useWrite();
  const exit = useTillExit();
  const money = useMoney();
  const closing = useTask();
  const invoiceId = invoice.id;
  const attempt = useKeptAttempt(invoiceId);
  const pay = (): void => navigation.navigate('Payment', { invoiceId });

  async function close(): Promise<void> {
    if (!(await editsSaved(invoiceId))) return;
    await write('closeInvoice', { params: { id: invoiceId } });
    exit('Receipt', { invoiceId });
  }

  if (attempt || invoice.payments.some(({ status }) => status === 'pending')) {
    return (
      <>
        <Notice message="A payment is under way. The invoice cannot change until it has a result." />
        <Button label="Check payment" onPress={pay} />
      </>
    );
  }
  if (invoice.status === 'paid') {
    return <Button label="View receipt" onPress={() => exit('Receipt', { invoiceId })} />;
  }
  if (canOnInvoice(employee, 'close', invoice)) {
    return (
      <>
        <Notice tone="bad" message={closing.failure} />
        <Button
          label="Close, nothing due"
          busy={closing.busy}
          onPress={() => void closing.run(close)}
        />
      </>
    );
  }
  const obstacle = obstacleTo('pay', invoice);
  if (obstacle && obstacle.code !== 'invoice_empty') return <Notice message={obstacle.message} />;
  return (
    <Button
      label={obstacle ? 'Take payment' : `Take payment · ${money(invoice.balance)}`}
      disabled={obstacle !== null}
      onPress={pay}
    />
  );
}
