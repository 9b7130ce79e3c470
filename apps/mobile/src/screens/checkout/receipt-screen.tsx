import type { ReactElement } from 'react';
import { serviceProviders } from '@salon/core/checkout/lines';
import type { Invoice } from '@salon/core/contract/invoices';
import { formatDateTime } from '@salon/core/time/display';
import { BigFigure } from '@/components/checkout/big-figure';
import { DoubleTapGuard } from '@/components/checkout/double-tap-guard';
import { InvoiceFrame } from '@/components/checkout/invoice-frame';
import { InvoiceLines } from '@/components/checkout/invoice-lines';
import { MissingSignature, PaymentList } from '@/components/checkout/payment-list';
import { ReceiptActions } from '@/components/checkout/receipt-actions';
import { Columns, SideFooter } from '@/components/checkout/till-layout';
import { TimelineButton } from '@/components/checkout/timeline-button';
import { TotalsCard } from '@/components/checkout/totals-card';
import { invoiceCaption } from '@/components/checkout/wording';
import { RebookCard } from '@/components/rebooking/rebook-card';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { useCenterZone } from '@/hooks/use-center-zone';
import { useMoney } from '@/hooks/use-money';
import { useOpenCheckout } from '@/hooks/use-open-checkout';
import { useTillExit } from '@/hooks/use-till-exit';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

interface SummaryProps {
  invoice: Invoice;
  /** The payment that was just taken. */
  paymentId?: string;
}

function Headline({ invoice, paymentId }: SummaryProps): ReactElement {
  const money = useMoney();
  const zone = useCenterZone(invoice.centerId);
  const change = invoice.payments.find(({ id }) => id === paymentId)?.change;
  const total = money(invoice.total);
  const when = invoice.closedAt ? formatDateTime(invoice.closedAt, zone) : undefined;
  return change ? (
    <BigFigure
      onDark
      ticked
      label="Change due"
      value={money(change)}
      note={`${total} paid in full`}
    />
  ) : (
    <BigFigure onDark ticked label="Paid in full" value={total} note={when} />
  );
}

function Summary({ invoice, paymentId }: SummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const exit = useTillExit();
  const { startSale, opening } = useOpenCheckout();
  const { appointmentId, guestId, status } = invoice;
  const isPaid = status === 'paid';

  const main = (
    <>
      {status === 'open' && (
        <Notice tone="warn" title="This invoice is open" message="It is not paid in full." />
      )}
      {status === 'voided' && <Notice message="This invoice was discarded." />}
      <MissingSignature invoice={invoice} />
      {isPaid && (
        <>
          <SectionTitle title="Give the receipt" />
          <ReceiptActions invoice={invoice} />
          {appointmentId && <RebookCard appointmentId={appointmentId} guestId={guestId} />}
        </>
      )}
    </>
  );
  const side = (
    <>
      <SectionTitle title="Summary" />
      <InvoiceLines invoice={invoice} />
      <TotalsCard invoice={invoice} />
      <PaymentList invoice={invoice} />
      {isPaid && guestId && (
        <Button
          compact
          variant="quiet"
          icon="add"
          label="New sale for this guest"
          busy={opening}
          onPress={() => startSale({ guestId, providerId: serviceProviders(invoice.items)[0] })}
        />
      )}
    </>
  );

  return (
    <Screen
      fullWidth
      title="Receipt"
      subtitle={invoiceCaption(invoice)}
      actions={<TimelineButton invoice={invoice} />}
      header={isPaid && <Headline invoice={invoice} paymentId={paymentId} />}
      footer={
        <SideFooter>
          {status === 'open' ? (
            <Button
              label="Open invoice"
              onPress={() => exit('Invoice', { invoiceId: invoice.id })}
            />
          ) : (
            <DoubleTapGuard>
              <Button label="Done" onPress={navigation.goBack} />
            </DoubleTapGuard>
          )}
        </SideFooter>
      }
    >
      <Columns main={main} side={side} />
    </Screen>
  );
}

export function ReceiptScreen({ route: { params } }: ScreenProps<'Receipt'>): ReactElement {
  return (
    <InvoiceFrame title="Receipt" invoiceId={params.invoiceId}>
      {(invoice) => <Summary invoice={invoice} paymentId={params.paymentId} />}
    </InvoiceFrame>
  );
}
