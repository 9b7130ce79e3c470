import { useState, type ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { canOnInvoice } from '@salon/core/checkout/invoice-actions';
import { EMPTY_CATALOG_MESSAGE } from '@salon/core/checkout/lines';
import { canTip } from '@salon/core/checkout/tips';
import type { Invoice } from '@salon/core/contract/invoices';
import { AddItemsSheet } from '@/components/checkout/add-items-sheet';
import { InvoiceFooter } from '@/components/checkout/invoice-footer';
import { InvoiceFrame } from '@/components/checkout/invoice-frame';
import { InvoiceLines } from '@/components/checkout/invoice-lines';
import { MissingSignature, PaymentList } from '@/components/checkout/payment-list';
import { QuickProducts } from '@/components/checkout/quick-products';
import { Columns, SideFooter } from '@/components/checkout/till-layout';
import { TimelineButton } from '@/components/checkout/timeline-button';
import { TipCard } from '@/components/checkout/tip-card';
import { TotalsCard } from '@/components/checkout/totals-card';
import { invoiceCaption } from '@/components/checkout/wording';
import { GuestSheet } from '@/components/guests/guest-picker';
import { Button } from '@/components/ui/button';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { EmptyState } from '@/components/ui/empty-state';
import { IconButton } from '@/components/ui/icon-button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { reportingFailure } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import { useInvoiceEdits } from '@/hooks/use-invoice';
import { useOnline } from '@/hooks/use-online';
import { useKeptAttempt } from '@/hooks/use-payment-run';
import { useSellableItems } from '@/hooks/use-sellable-items';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { useWrite } from '@/hooks/use-write';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

const STATUS_NOTES = { open: '', paid: 'Paid · ', voided: 'Discarded · ' };

function NoLines({ catalogIsEmpty }: { catalogIsEmpty: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const manages = can(useWorkplace().employee, 'manage');
  if (!catalogIsEmpty)
    return <EmptyState icon="receipt-outline" message="Nothing on this invoice" />;
  return (
    <EmptyState
      icon="pricetags-outline"
      message={EMPTY_CATALOG_MESSAGE}
      action={
        manages
          ? { label: 'Open the catalog', onPress: () => navigation.navigate('Catalog') }
          : undefined
      }
    />
  );
}

function DiscardButton({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useAppNavigation();
  const { write } = useWrite();
  const [asking, setAsking] = useState(false);

  async function discard(): Promise<void> {
    await write('discardInvoice', { params: { id: invoice.id } });
    navigation.goBack();
  }

  return (
    <>
      <Button compact variant="quiet" label="Discard invoice" onPress={() => setAsking(true)} />
      {asking && (
        <ConfirmDialog
          danger
          title="Discard this invoice?"
          message="Nothing is charged. It stays on record, marked as discarded."
          confirmLabel="Discard"
          onConfirm={discard}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}

function Till({ invoice, providerId }: { invoice: Invoice; providerId?: string }): ReactElement {
  const navigation = useAppNavigation();
  const { employee } = useWorkplace();
  const { setGuest } = useInvoiceEdits(invoice);
  const { guestId, items } = invoice;
  // Also loads the catalog ahead, so that its sheet opens full.
  const catalog = useSellableItems(invoice.centerId, guestId).data;
  const online = useOnline();
  const wide = useWideLayout();
  const isOpen = !useKeptAttempt(invoice.id) && canOnInvoice(employee, 'edit', invoice);
  const editable = isOpen && online;
  const sellable = editable && catalog?.length !== 0;
  const [sheet, setSheet] = useState<'catalog' | 'guest' | null>(
    items.length === 0 ? 'catalog' : null,
  );
  const closeSheet = (): void => setSheet(null);

  const main = (
    <>
      {isOpen && !online && (
        <Notice tone="warn" message="Changing an invoice needs a connection." />
      )}
      <MissingSignature invoice={invoice} />
      <SectionTitle
        title="Items"
        action={
          sellable && (
            <Button
              compact
              variant="tinted"
              className="-my-1.5"
              icon="add"
              label="Add item"
              onPress={() => setSheet('catalog')}
            />
          )
        }
      />
      {items.length > 0 ? (
        <InvoiceLines invoice={invoice} editable={editable} />
      ) : (
        <NoLines catalogIsEmpty={catalog?.length === 0} />
      )}
      {wide && editable && <QuickProducts invoice={invoice} />}
    </>
  );
  const side = (
    <>
      {editable && canTip(items) ? <TipCard invoice={invoice} /> : <SectionTitle title="Totals" />}
      <TotalsCard invoice={invoice} />
      <PaymentList invoice={invoice} />
      {editable && canOnInvoice(employee, 'discard', invoice) && (
        <DiscardButton invoice={invoice} />
      )}
    </>
  );

  return (
    <Screen
      fullWidth
      title="Invoice"
      subtitle={STATUS_NOTES[invoice.status] + invoiceCaption(invoice)}
      actions={
        <>
          {guestId && (
            <IconButton
              icon="person-outline"
              variant="onDark"
              label="Guest profile"
              onPress={() => navigation.navigate('GuestProfile', { guestId })}
            />
          )}
          {!guestId && editable && (
            <IconButton
              icon="person-add-outline"
              variant="onDark"
              label="Name the guest"
              onPress={() => setSheet('guest')}
            />
          )}
          <TimelineButton invoice={invoice} />
        </>
      }
      footer={
        <SideFooter>
          <InvoiceFooter invoice={invoice} />
        </SideFooter>
      }
    >
      <Columns main={main} side={side} />
      {sheet === 'catalog' && sellable && (
        <AddItemsSheet invoice={invoice} providerId={providerId} onClose={closeSheet} />
      )}
      {sheet === 'guest' && (
        <GuestSheet
          onPick={(guest) => reportingFailure(() => setGuest(guest))}
          onClose={closeSheet}
        />
      )}
    </Screen>
  );
}

export function InvoiceScreen({ route: { params } }: ScreenProps<'Invoice'>): ReactElement {
  return (
    <InvoiceFrame title="Invoice" invoiceId={params.invoiceId}>
      {(invoice) => <Till key={invoice.id} invoice={invoice} providerId={params.providerId} />}
    </InvoiceFrame>
  );
}
