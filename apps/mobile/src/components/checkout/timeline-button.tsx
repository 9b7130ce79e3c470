import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { paymentInFlight } from '@salon/core/checkout/invoice-actions';
import type { Invoice } from '@salon/core/contract/invoices';
import { formatDateTime } from '@salon/core/time/display';
import { Card } from '@/components/ui/card';
import { IconButton } from '@/components/ui/icon-button';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useCenterZone } from '@/hooks/use-center-zone';
import { useMoney } from '@/hooks/use-money';
import { useRead } from '@/hooks/use-read';

function Events({ invoice }: { invoice: Invoice }): ReactElement {
  const timezone = useCenterZone(invoice.centerId);
  const events = useRead('listInvoiceEvents', { params: { id: invoice.id } });
  return (
    <LoadState read={events}>
      {({ items }) => (
        <Card role="list" aria-label="Timeline">
          {items.map(({ id, at, employeeName, text }) => (
            <View key={id} accessible role="listitem" className="flex-row gap-3">
              <View className="mt-2 h-2 w-2 rounded-full bg-accent" />
              <View className="flex-1">
                <Text>{text}</Text>
                <Text variant="secondary">
                  {[formatDateTime(at, timezone, 'short'), employeeName]
                    .filter(Boolean)
                    .join(' · ')}
                </Text>
              </View>
            </View>
          ))}
        </Card>
      )}
    </LoadState>
  );
}

/** Answers "was she charged?" before the detail. */
function Verdict({ invoice }: { invoice: Invoice }): ReactElement {
  const money = useMoney();
  const paid = `${money(invoice.amountPaid)} of ${money(invoice.total)} is paid.`;
  if (paymentInFlight(invoice))
    return <Notice tone="warn" message={`${paid} The reader has not given its result yet.`} />;
  return <Notice tone={invoice.status === 'paid' ? 'good' : 'info'} message={paid} />;
}

/** For the header: who did what to an invoice, and the result of each attempt. */
export function TimelineButton({ invoice }: { invoice: Invoice }): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="time-outline"
        variant="onDark"
        label="Timeline"
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title="Timeline" onClose={() => setOpen(false)}>
          <Verdict invoice={invoice} />
          <Events invoice={invoice} />
        </Sheet>
      )}
    </>
  );
}
