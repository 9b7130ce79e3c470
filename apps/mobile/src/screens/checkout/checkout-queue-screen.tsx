import type { ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import type { QueueEntry } from '@salon/core/contract/invoices';
import { sum } from '@salon/core/money/shares';
import { formatDate, formatTime } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { givenName } from '@salon/core/guests/name';
import { NameAndAmount } from '@/components/checkout/name-and-amount';
import { NoticeButton } from '@/components/checkout/notice-button';
import { buyerName, methodLooks } from '@/components/checkout/wording';
import { statusLooks } from '@/components/scheduling/status-badge';
import { AddButton } from '@/components/ui/add-button';
import { Avatar } from '@/components/ui/avatar';
import { Badge, type BadgeProps } from '@/components/ui/badge';
import { IconCircle } from '@/components/ui/icon';
import { List } from '@/components/ui/list';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { colors } from '@/constants/theme';
import { useWorkplace } from '@/context/workplace';
import { useMoney } from '@/hooks/use-money';
import { useToday } from '@/hooks/use-now';
import { useOpenCheckout } from '@/hooks/use-open-checkout';
import { useInvoicesWithAttempts, useKeptAttempt } from '@/hooks/use-payment-run';
import { useRead } from '@/hooks/use-read';
import { useTeam } from '@/hooks/use-team';
import { isTextLarge } from '@/lib/large-text';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

const STAGES: Record<QueueEntry['stage'], BadgeProps> = {
  checked_in: statusLooks.checked_in,
  in_service: statusLooks.in_service,
  open: { label: 'Open', tone: 'neutral', icon: 'receipt' },
  part_paid: { label: 'Part paid', tone: 'good', icon: 'pie-chart' },
  paying: { label: 'On the reader', tone: 'info', icon: 'card' },
};

function QueueRow({ entry, onPress }: { entry: QueueEntry; onPress: () => void }): ReactElement {
  const { timezone } = useWorkplace().center;
  const { nameOf } = useTeam();
  const money = useMoney();
  const date = localDateOf(entry.since, timezone);
  const since = date === useToday() ? formatTime(entry.since, timezone) : formatDate(date, 'short');
  const providers = entry.providerIds.map((id) => givenName(nameOf(id))).join(', ');
  const face = entry.guestName ? (
    <Avatar name={entry.guestName} size={44} />
  ) : (
    <IconCircle name="walk-outline" size={44} />
  );

  return (
    <Touch label={null} onPress={onPress} className="flex-row gap-3 rounded-card bg-card p-4">
      {!isTextLarge() && face}
      <View className="flex-1 gap-0.5">
        <NameAndAmount name={buyerName(entry)} amount={money(entry.balance)} />
        <Text variant="secondary" numberOfLines={2}>
          {entry.itemNames.join(', ') || 'No items yet'}
        </Text>
        <View className="mt-1.5 flex-row flex-wrap items-center justify-between gap-2">
          <Badge {...STAGES[entry.stage]} />
          <Text variant="caption" className="max-w-full">
            {[providers, since].filter(Boolean).join(' · ')}
          </Text>
        </View>
      </View>
    </Touch>
  );
}

/** Its invoice may be paid and gone from the queue, so this is the way back to it. */
function UnheardPayment({ invoiceId }: { invoiceId: string }): ReactElement | null {
  const navigation = useAppNavigation();
  const attempt = useKeptAttempt(invoiceId);
  const invoice = useRead('getInvoice', { params: { id: invoiceId } }).data;
  const money = useMoney();
  if (!attempt) return null;
  const facts = [
    invoice && buyerName(invoice),
    methodLooks[attempt.method].label,
    money(attempt.amount),
  ];
  return (
    <Notice
      tone="warn"
      title="Check this payment before charging again"
      message={facts.filter(Boolean).join(' · ')}
    >
      <NoticeButton
        label="Check payment"
        onPress={() => navigation.navigate('Payment', { invoiceId })}
      />
    </Notice>
  );
}

export function CheckoutQueueScreen({ navigation }: ScreenProps<'CheckoutQueue'>): ReactElement {
  const { center } = useWorkplace();
  const queue = useRead('listCheckoutQueue', { params: { id: center.id } });
  const { openCheckout, startSale, opening } = useOpenCheckout();
  const unheard = useInvoicesWithAttempts();
  const money = useMoney();
  const entries = queue.data?.items ?? [];
  const due = money(sum(entries.map(({ balance }) => balance)));

  function open({ invoiceId, appointmentId, stage }: QueueEntry): void {
    if (invoiceId) navigation.navigate(stage === 'paying' ? 'Payment' : 'Invoice', { invoiceId });
    else if (appointmentId) openCheckout({ id: appointmentId, invoiceId });
  }

  return (
    <Screen
      title="Checkout queue"
      subtitle={entries.length > 0 ? `${entries.length} to pay · ${due}` : undefined}
      scroll={false}
      actions={
        opening && <ActivityIndicator aria-label="Opening the invoice" color={colors.card} />
      }
      floating={<AddButton label="New sale" onPress={() => startSale()} />}
    >
      <List
        items={entries}
        keyOf={({ id }) => id}
        renderItem={(entry) => <QueueRow entry={entry} onPress={() => open(entry)} />}
        header={
          unheard.length > 0 ? (
            <>
              {unheard.map((id) => (
                <UnheardPayment key={id} invoiceId={id} />
              ))}
            </>
          ) : null
        }
        empty={
          <LoadState
            read={queue}
            empty={{
              icon: 'checkmark-done-outline',
              message: 'Nobody is waiting to pay',
              hint: 'Guests appear here once they are checked in.',
            }}
          />
        }
      />
    </Screen>
  );
}
