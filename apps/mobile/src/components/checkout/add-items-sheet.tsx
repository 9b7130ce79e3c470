import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { serviceProviders } from '@salon/core/checkout/lines';
import { catalogKinds, type CatalogItem } from '@salon/core/contract/catalog';
import type { Invoice } from '@salon/core/contract/invoices';
import { sum } from '@salon/core/money/shares';
import { GuestSheet } from '@/components/guests/guest-picker';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { OptionSheet } from '@/components/ui/select';
import { reportingFailure } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import { useInvoiceEdits } from '@/hooks/use-invoice';
import { useMoney } from '@/hooks/use-money';
import { useSellableItems } from '@/hooks/use-sellable-items';
import { useTeam } from '@/hooks/use-team';
import { messageOf } from '@/services/errors';
import { CatalogSheet } from './catalog-sheet';

interface AddItemsSheetProps {
  invoice: Invoice;
  /** Who performs a service while the invoice has none yet. */
  providerId?: string;
  onClose: () => void;
}

/** A tap adds an item at once, and the sheet stays open for the next. */
export function AddItemsSheet({ invoice, providerId, onClose }: AddItemsSheetProps): ReactElement {
  const { employee } = useWorkplace();
  const items = useSellableItems(invoice.centerId, invoice.guestId);
  const providers = useTeam().providersAt(invoice.centerId);
  const edits = useInvoiceEdits(invoice);
  const money = useMoney();
  const [unassigned, setUnassigned] = useState<CatalogItem | null>(null);
  const [guestless, setGuestless] = useState<CatalogItem | null>(null);
  const [refusal, setRefusal] = useState<string | null>(null);

  // Commission follows the provider, so the till asks rather than guess among several.
  const onInvoice = serviceProviders(invoice.items);
  const candidates = onInvoice.length > 0 ? onInvoice : providers.map(({ id }) => id);
  const self = employee.role === 'provider' ? employee.id : undefined;
  const obvious = candidates.length === 1 ? candidates[0] : (providerId ?? self);

  function add(item: CatalogItem, by?: string): void {
    try {
      edits.addItem(item, by);
      setRefusal(null);
    } catch (error) {
      setRefusal(messageOf(error));
    }
  }

  // A membership can be added only once the invoice shows its guest, which is a render later.
  const awaitingGuest = useRef<CatalogItem>(null);
  const addAwaiting = useEffectEvent(() => {
    if (awaitingGuest.current) add(awaitingGuest.current);
    awaitingGuest.current = null;
  });
  useEffect(() => addAwaiting(), [invoice.guestId]);

  return (
    <CatalogSheet
      title="Add item"
      items={items}
      kinds={catalogKinds}
      countOf={({ id }) =>
        sum(invoice.items.filter((line) => line.catalogItemId === id).map(({ qty }) => qty))
      }
      onPick={(item) => {
        if (item.kind === 'membership' && !invoice.guestId) setGuestless(item);
        else if (item.kind !== 'service') add(item);
        else if (obvious) add(item, obvious);
        else setUnassigned(item);
      }}
      onClose={onClose}
      footer={
        <>
          <Notice tone="bad" message={refusal} />
          <Button label={`Done · ${money(invoice.total)}`} onPress={onClose} />
        </>
      }
    >
      {unassigned && (
        <OptionSheet
          title={`Who performs ${unassigned.name}?`}
          options={providers.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(id) => add(unassigned, id)}
          onClose={() => setUnassigned(null)}
        />
      )}
      {guestless && (
        <GuestSheet
          onPick={(guest) => {
            awaitingGuest.current = guestless;
            reportingFailure(() => edits.setGuest(guest));
          }}
          onClose={() => setGuestless(null)}
        />
      )}
    </CatalogSheet>
  );
}
