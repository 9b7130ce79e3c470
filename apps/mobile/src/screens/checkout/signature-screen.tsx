import { useRef, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Invoice } from '@salon/core/contract/invoices';
import type { Point } from '@salon/core/contract/signatures';
import { BigFigure } from '@/components/checkout/big-figure';
import { InvoiceFrame } from '@/components/checkout/invoice-frame';
import { paymentName } from '@/components/checkout/wording';
import { SignaturePad, type SignaturePadHandle } from '@/components/signature/signature-pad';
import { Button } from '@/components/ui/button';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { useWorkplace } from '@/context/workplace';
import { useMoney } from '@/hooks/use-money';
import { useTask } from '@/hooks/use-task';
import { useWrite } from '@/hooks/use-write';
import { newId } from '@/lib/ids';
import { useScreenAwake } from '@/lib/keep-awake';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

function Signing({ invoice, paymentId }: { invoice: Invoice; paymentId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { business } = useWorkplace();
  const { write } = useWrite();
  const money = useMoney();
  const { busy, failure, run } = useTask();
  const pad = useRef<SignaturePadHandle>(null);
  const [strokes, setStrokes] = useState<Point[][]>([]);
  // One id for every try, so that Accept after a lost reply stores no second signature.
  const [id] = useState(newId);
  const payment = invoice.payments.find((each) => each.id === paymentId);
  useScreenAwake();

  /** Back to the invoice's screen underneath: the rest of a split, or a receipt. Else on to it. */
  function leave(): void {
    const below = navigation.getState().routes.at(-2)?.params as { invoiceId?: string } | undefined;
    if (below?.invoiceId === invoice.id) navigation.pop();
    else navigation.replace('Receipt', { invoiceId: invoice.id, paymentId });
  }

  async function accept(): Promise<void> {
    const png = await pad.current?.png();
    await write('signPayment', { params: { id: paymentId }, body: { id, strokes, png } });
    leave();
  }

  const isBlank = strokes.length === 0;
  return (
    <Screen
      guestFacing
      scroll={false}
      title="Please sign"
      subtitle={business.name}
      actions={
        <Button
          compact
          variant="onDark"
          label="Skip"
          spokenLabel="Skip signature"
          onPress={leave}
        />
      }
      header={
        payment && (
          <BigFigure
            onDark
            label={paymentName(payment)}
            value={money(payment.amount)}
            note={payment.change ? `Change due ${money(payment.change)}` : undefined}
          />
        )
      }
      footer={
        <>
          <Notice tone="bad" message={failure} />
          <View className="flex-row gap-3">
            <Button
              className="grow"
              variant="outline"
              label="Clear"
              disabled={isBlank || busy}
              onPress={() => setStrokes([])}
            />
            <Button
              className="grow-[3]"
              label="Accept"
              busy={busy}
              disabled={isBlank}
              onPress={() => void run(accept)}
            />
          </View>
        </>
      }
    >
      <SignaturePad
        ref={pad}
        label="Signature pad"
        className="m-5 flex-1"
        value={strokes}
        onChange={setStrokes}
      />
    </Screen>
  );
}

export function SignatureScreen({ route: { params } }: ScreenProps<'Signature'>): ReactElement {
  return (
    <InvoiceFrame title="Signature" invoiceId={params.invoiceId}>
      {(invoice) => <Signing invoice={invoice} paymentId={params.paymentId} />}
    </InvoiceFrame>
  );
}
