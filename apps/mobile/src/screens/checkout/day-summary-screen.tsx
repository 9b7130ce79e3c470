import type { ReactElement } from 'react';
import type { DaySummary } from '@salon/core/contract/earnings';
import { localDate } from '@salon/core/contract/fields';
import { paymentMethods } from '@salon/core/contract/payments';
import { NoticeButton } from '@/components/checkout/notice-button';
import { Columns } from '@/components/checkout/till-layout';
import { buyerName, methodLooks } from '@/components/checkout/wording';
import { Card, Divider, RowGroup } from '@/components/ui/card';
import { DaySwitcher } from '@/components/ui/day-switcher';
import { FigureRow } from '@/components/ui/figure-row';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useMoney } from '@/hooks/use-money';
import { useToday } from '@/hooks/use-now';
import { useRead } from '@/hooks/use-read';
import { useAppNavigation, type ScreenProps } from '@/navigation/params';

interface InvoicesProps {
  title: string;
  none: string;
  invoices: DaySummary['paidInvoices'];
  opens: 'Invoice' | 'Receipt';
}

function Invoices({ title, none, invoices, opens }: InvoicesProps): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoney();
  return (
    <>
      <SectionTitle title={title} />
      {invoices.length === 0 && <Text variant="secondary">{none}</Text>}
      <RowGroup>
        {invoices.map((invoice) => (
          <ListRow
            key={invoice.id}
            title={buyerName(invoice)}
            subtitle={`No. ${invoice.number}`}
            value={money(invoice.amount)}
            onPress={() => navigation.navigate(opens, { invoiceId: invoice.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}

function Figures({ day }: { day: DaySummary }): ReactElement {
  const navigation = useAppNavigation();
  const money = useMoney();
  return (
    <>
      {day.disagreements.map(({ invoiceId, paymentId, text }) => (
        <Notice key={paymentId} tone="bad" title="The reader disagrees" message={text}>
          <NoticeButton
            label="Open invoice"
            onPress={() => navigation.navigate('Invoice', { invoiceId })}
          />
        </Notice>
      ))}
      <SectionTitle title="Takings" />
      <Card>
        {paymentMethods.map((method) => (
          <FigureRow
            key={method}
            label={methodLooks[method].label}
            value={money(day.takings[method])}
          />
        ))}
        <Divider />
        <FigureRow total label="Total" value={money(day.takings.total)} />
      </Card>
      <Card>
        <FigureRow label="Tax" value={money(day.tax)} />
        <FigureRow label="Tips" value={money(day.tips)} />
        <FigureRow label={`Voids (${day.voids.count})`} value={money(day.voids.total)} />
      </Card>
      <Card>
        <FigureRow total label="Cash expected" value={money(day.cashExpected)} />
        <Text variant="secondary" className="-mt-2">
          In the drawer, on top of the opening float
        </Text>
      </Card>
      <SectionTitle title="Earnings by provider" />
      {day.providers.length === 0 && (
        <Text variant="secondary">Nothing was earned on this day.</Text>
      )}
      <RowGroup>
        {day.providers.map(({ employeeId, name, commission, tips, total }) => (
          <ListRow
            key={employeeId}
            title={name}
            subtitle={`${money(commission)} commission\n${money(tips)} tips`}
            value={money(total)}
            onPress={() => navigation.navigate('Earnings', { employeeId, date: day.date })}
          />
        ))}
      </RowGroup>
    </>
  );
}

export function DaySummaryScreen({ route, navigation }: ScreenProps<'DaySummary'>): ReactElement {
  const { center } = useWorkplace();
  const today = useToday();
  const date = localDate.safeParse(route.params?.date).data ?? today;
  const summary = useRead('getDaySummary', { params: { id: center.id }, query: { date } });
  return (
    <Screen
      fullWidth
      title="Day summary"
      subtitle={center.name}
      header={
        <DaySwitcher
          value={date}
          today={today}
          onChange={(day) => navigation.setParams({ date: day })}
        />
      }
    >
      <LoadState read={summary}>
        {(day) => (
          <Columns
            main={<Figures day={day} />}
            side={
              <>
                <Invoices
                  title="Still open"
                  none="No invoice is open."
                  invoices={day.openInvoices}
                  opens="Invoice"
                />
                <Invoices
                  title="Paid"
                  none="No invoice was paid on this day."
                  invoices={day.paidInvoices}
                  opens="Receipt"
                />
              </>
            }
          />
        )}
      </LoadState>
    </Screen>
  );
}
