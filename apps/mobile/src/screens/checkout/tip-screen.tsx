import { useState, type ReactElement } from 'react';
import { serviceProviders } from '@salon/core/checkout/lines';
import type { Invoice } from '@salon/core/contract/invoices';
import { givenName } from '@salon/core/guests/name';
import { BigFigure } from '@/components/checkout/big-figure';
import { InvoiceFrame } from '@/components/checkout/invoice-frame';
import { TipChoices } from '@/components/checkout/tip-card';
import { Button } from '@/components/ui/button';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useInvoiceEdits } from '@/hooks/use-invoice';
import { useMoney } from '@/hooks/use-money';
import { useTeam } from '@/hooks/use-team';
import { useScreenAwake } from '@/lib/keep-awake';
import { pinnedText } from '@/lib/large-text';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

function GuestTip({ invoice }: { invoice: Invoice }): ReactElement {
  const navigation = useAppNavigation();
  const { business } = useWorkplace();
  const { setTip } = useInvoiceEdits(invoice);
  const { nameOf } = useTeam();
  const money = useMoney();
  const [chosen, setChosen] = useState(false);
  useScreenAwake();
  const names = serviceProviders(invoice.items).map((id) => givenName(nameOf(id)));

  function choose(tip: number): void {
    setTip(tip);
    setChosen(true);
  }

  // The lock stays until staff take the device back and go on.
  const footer = chosen ? (
    <Button
      label="Continue to payment"
      onPress={() => navigation.replace('Payment', { invoiceId: invoice.id })}
    />
  ) : (
    <Button compact variant="quiet" label="Back to staff" onPress={() => navigation.pop()} />
  );
  const total = chosen ? (
    <BigFigure onDark label="Your total" value={money(invoice.total)} />
  ) : (
    <BigFigure onDark label="Your total before tip" value={money(invoice.total - invoice.tip)} />
  );

  return (
    <Screen guestFacing title={business.name} header={total} footer={footer}>
      <Text
        role="heading"
        aria-level={2}
        variant="figure"
        className="mt-6 text-center"
        {...pinnedText()}
      >
        {chosen ? 'Thank you' : 'Would you like to add a tip?'}
      </Text>
      <Text color="ink-soft" className="mb-4 text-center">
        {chosen ? 'Please hand the device back.' : `All of it goes to ${names.join(' and ')}.`}
      </Text>
      {chosen ? (
        <Button
          compact
          variant="outline"
          className="self-center"
          label={invoice.tip > 0 ? `Change the ${money(invoice.tip)} tip` : 'Add a tip'}
          onPress={() => setChosen(false)}
        />
      ) : (
        <TipChoices large invoice={invoice} onChoose={choose} />
      )}
    </Screen>
  );
}

export function TipScreen({ route }: ScreenProps<'Tip'>): ReactElement {
  return (
    <InvoiceFrame title="Tip" invoiceId={route.params.invoiceId}>
      {(invoice) => <GuestTip invoice={invoice} />}
    </InvoiceFrame>
  );
}
