import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Receipt, ReceiptSend } from '@salon/core/contract/receipts';
import { conflict } from '@salon/core/refusal';
import type { Tone } from '@/constants/theme';
import { IconCircle, type IconName } from '@/components/ui/icon';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Text } from '@/components/ui/text';
import { showToast } from '@/components/ui/toast';
import { Touch } from '@/components/ui/touch';
import { useRead } from '@/hooks/use-read';
import { useTask } from '@/hooks/use-task';
import { useWrite } from '@/hooks/use-write';
import { classNames } from '@/lib/class-names';
import { newId } from '@/lib/ids';
import { isTextLarge } from '@/lib/large-text';
import { printHtml } from '@/lib/print';
import { composeText } from '@/lib/text-composer';
import { useAppNavigation } from '@/navigation/params';

const SEND_LOOKS: Record<ReceiptSend['status'], { tone: Tone; words: string }> = {
  waiting: { tone: 'info', words: 'Sending to' },
  sent: { tone: 'good', words: 'Sent to' },
  failed: { tone: 'bad', words: 'Could not send to' },
};

/** Makes a phone number wrap at a space, and not between its last digits. */
const WORD_JOINER = '\u2060';

interface ActionProps {
  icon: IconName;
  label: string;
  detail: string;
  /** Left out, the action is not available. */
  onPress?: () => void;
}

function Action({ icon, label, detail, onPress }: ActionProps): ReactElement {
  const disabled = !onPress;
  return (
    <Touch
      label={`${label}, ${detail}`}
      disabled={disabled}
      onPress={onPress}
      className={classNames(
        'items-center rounded-card bg-card px-2 py-3',
        isTextLarge() ? 'w-full' : 'flex-1',
      )}
    >
      {!isTextLarge() && <IconCircle name={icon} tone={disabled ? 'neutral' : 'accent'} />}
      <Text variant="strong" color={disabled ? 'ink-soft' : 'ink'} className="mt-1">
        {label}
      </Text>
      <Text variant="caption" className="max-w-full text-center">
        {detail.replaceAll('-', `-${WORD_JOINER}`)}
      </Text>
    </Touch>
  );
}

function Actions({ invoice, receipt }: { invoice: Invoice; receipt: Receipt }): ReactElement {
  const navigation = useAppNavigation();
  const { write } = useWrite();
  const { failure, run } = useTask();
  const { email, phone, canEmail, canText } = receipt;
  const oldestFirst = [...receipt.sends].sort((a, b) => a.createdAt.localeCompare(b.createdAt));
  const latest = new Map(oldestFirst.map((send) => [send.channel, send]));

  async function send(channel: ReceiptSend['channel']): Promise<void> {
    if (latest.get(channel)?.status === 'waiting') {
      throw conflict('already_sending', 'This receipt is already on its way');
    }
    await write('sendReceipt', { params: { id: invoice.id }, body: { id: newId(), channel } });
  }

  async function text(to: string): Promise<void> {
    if (canText) return send('text');
    if ((await composeText(to, receipt.text)) === 'sent') showToast(`Sent to ${to}`);
  }

  /** With no contact on file, the button leads to where one is added. */
  function sendingTo(
    contact: string | null,
    work: (to: string) => Promise<void>,
  ): Pick<ActionProps, 'detail' | 'onPress'> {
    const { guestId } = invoice;
    if (contact) return { detail: contact, onPress: () => void run(() => work(contact)) };
    if (!guestId) return { detail: 'No guest named' };
    return {
      detail: 'Add to profile',
      onPress: () => navigation.navigate('GuestForm', { guestId }),
    };
  }

  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        <Action
          icon="mail-outline"
          label="E-mail"
          {...(canEmail ? sendingTo(email, () => send('email')) : { detail: 'Not set up' })}
        />
        <Action icon="chatbubble-outline" label="Text" {...sendingTo(phone, text)} />
        <Action
          icon="print-outline"
          label="Print"
          detail="Paper or PDF"
          onPress={() => void run(() => printHtml(receipt.html))}
        />
      </View>
      <Notice tone="bad" message={failure} />
      {[...latest.values()].map(({ channel, status, recipient, failureReason }) => (
        <Notice
          key={channel}
          tone={SEND_LOOKS[status].tone}
          message={[`${SEND_LOOKS[status].words} ${recipient}`, status !== 'sent' && failureReason]
            .filter(Boolean)
            .join('. ')}
        />
      ))}
    </>
  );
}

/** Print, e-mail and text, with the true state of the latest send of each kind. */
export function ReceiptActions({ invoice }: { invoice: Invoice }): ReactElement {
  return (
    <LoadState read={useRead('getReceipt', { params: { id: invoice.id } })}>
      {(receipt) => <Actions invoice={invoice} receipt={receipt} />}
    </LoadState>
  );
}
