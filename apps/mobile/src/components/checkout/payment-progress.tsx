import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Payment, PaymentMethod } from '@salon/core/contract/payments';
import { Card } from '@/components/ui/card';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/theme';
import { useMoney } from '@/hooks/use-money';
import { useOnline } from '@/hooks/use-online';
import { useReader } from '@/hooks/use-reader';
import { Ripple } from '@/lib/ripple';
import { NEEDS_CONNECTION, type Attempt, type PaymentState } from '@/services/payment-run';
import { BigFigure } from './big-figure';
import { DemoCardControl } from './demo-card-control';
import { SettleByHand } from './settle-by-hand';
import { methodLooks, paymentName } from './wording';

const PROMPTS: Record<PaymentMethod, string> = {
  card: 'Swipe, dip or tap the card',
  wallet: 'Hold the phone to the reader',
  cash: 'Recording the cash',
};

interface StageProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message?: string;
  rippling?: boolean;
  children?: ReactNode;
}

function Stage({ icon, tone, title, message, rippling, children }: StageProps): ReactElement {
  return (
    <Card role="status" aria-live="polite" className="items-center">
      <View className="my-4">
        {rippling && <Ripple />}
        <IconCircle name={icon} tone={tone} size={88} />
      </View>
      <View className="max-w-[420px] gap-1 pb-2">
        <Text variant="title" className="text-center">
          {title}
        </Text>
        {message ? (
          <Text color="ink-soft" className="text-center">
            {message}
          </Text>
        ) : null}
      </View>
      {children}
    </Card>
  );
}

export function Sending({ method }: { method: PaymentMethod }): ReactElement {
  const title = method === 'cash' ? PROMPTS.cash : 'Waking the reader';
  return <Stage rippling icon={methodLooks[method].icon} title={title} message="One moment" />;
}

export function ResultUnknown({ attempt }: { attempt: Attempt }): ReactElement {
  const what = `${methodLooks[attempt.method].label.toLowerCase()} payment of ${useMoney()(attempt.amount)}`;
  const advice = useOnline()
    ? 'Retry sends the same payment and cannot charge twice. Cancel makes sure it never starts.'
    : 'Do not take it again. This screen finds out once the connection is back.';
  return (
    <Stage
      icon="help"
      tone="warn"
      title="The result is not known yet"
      message={`No answer came for the ${what}. ${advice}`}
    />
  );
}

export function OnTheReader({ payment }: { payment: Payment }): ReactElement {
  const reader = useReader().readers.find(({ id }) => id === payment.readerId);
  const online = useOnline();
  if (payment.status !== 'pending') {
    return (
      <Stage rippling icon="receipt-outline" title="Updating the invoice" message="One moment" />
    );
  }
  if (!online) return <ResultUnknown attempt={payment} />;
  if (payment.overdue) return <SettleByHand payment={payment} />;
  return (
    <>
      <Stage
        rippling
        icon={methodLooks[payment.method].icon}
        title={PROMPTS[payment.method]}
        message={`Waiting for the guest at ${reader?.name ?? 'the reader'}`}
      />
      {reader?.connected === false && (
        <Notice
          tone="warn"
          message="The reader is not answering, so the result is not known yet. Do not charge again."
        />
      )}
      {reader?.standIn && <DemoCardControl readerId={reader.id} />}
    </>
  );
}

/** Between the parts of a split, or after a card approved less than was asked. */
export function PartPaid({ payment, asked }: { payment: Payment; asked: number }): ReactElement {
  const money = useMoney();
  if (payment.amount < asked) {
    return (
      <Stage
        icon="warning"
        tone="warn"
        title={`The card covered only ${money(payment.amount)}`}
        message={`${paymentName(payment)} was asked for ${money(asked)}. The rest is still to pay.`}
      />
    );
  }
  return (
    <Stage
      icon="checkmark"
      tone="good"
      title={`${money(payment.amount)} paid`}
      message={paymentName(payment)}
    >
      {payment.change ? <BigFigure label="Change due" value={money(payment.change)} /> : null}
    </Stage>
  );
}

/** Why a Retry or Cancel failed, or that the server was not heard from. */
export function Trouble({ step, trouble }: PaymentState): ReactElement {
  const unanswered = step.name === 'unknown' ? NEEDS_CONNECTION : null;
  return <Notice tone="bad" message={useOnline() ? (trouble ?? unanswered) : NEEDS_CONNECTION} />;
}
