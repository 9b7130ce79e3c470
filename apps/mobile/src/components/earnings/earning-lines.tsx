import type { ReactElement } from 'react';
import type { EarningLine } from '@salon/core/contract/earnings';
import { buyerName } from '@/components/checkout/wording';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useMoney } from '@/hooks/use-money';

function EarningRow({ line }: { line: EarningLine }): ReactElement {
  const { serviceName, soldFor, commissionRate, amount, reversalReason } = line;
  const money = useMoney();
  const guest = buyerName(line);
  return (
    <ListRow
      title={serviceName ?? guest}
      subtitle={soldFor === null ? undefined : `${guest} · ${commissionRate}% of ${money(soldFor)}`}
      value={money(amount)}
      badge={reversalReason !== null && <Badge tone="bad" icon="arrow-undo" label="Reversed" />}
    >
      {reversalReason ? <Text variant="secondary">{reversalReason}</Text> : null}
    </ListRow>
  );
}

export function EarningLines({
  title,
  lines,
}: {
  title: string;
  lines: EarningLine[];
}): ReactElement | null {
  if (lines.length === 0) return null;
  return (
    <>
      <SectionTitle title={title} />
      <RowGroup>
        {lines.map((line) => (
          <EarningRow key={line.id} line={line} />
        ))}
      </RowGroup>
    </>
  );
}
