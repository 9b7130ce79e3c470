import { useState, type ReactElement } from 'react';
import type { ReceiptChannel } from '@salon/core/contract/receipts';
import { RowGroup } from '@/components/ui/card';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { SectionTitle } from '@/components/ui/section-title';
import { useRead } from '@/hooks/use-read';
import { MailServerSheet, TextGatewaySheet } from './receipt-channel-sheets';

export function ReceiptSettings(): ReactElement {
  const read = useRead('getReceiptSettings', {});
  const [sheet, setSheet] = useState<ReceiptChannel | null>(null);
  const close = (): void => setSheet(null);

  return (
    <>
      <SectionTitle title="Sending receipts" />
      <LoadState read={read}>
        {({ email, text }) => (
          <>
            <RowGroup>
              <ListRow
                icon="mail-outline"
                title="Mail server"
                subtitle={email ? `Sends from ${email.from}` : 'Not set up'}
                onPress={() => setSheet('email')}
              />
              <ListRow
                icon="chatbubble-outline"
                title="Text gateway"
                subtitle={text?.url ?? "Not set up. Texts open in the phone's own app"}
                onPress={() => setSheet('text')}
              />
            </RowGroup>
            {sheet === 'email' && <MailServerSheet saved={email} onClose={close} />}
            {sheet === 'text' && <TextGatewaySheet saved={text} onClose={close} />}
          </>
        )}
      </LoadState>
    </>
  );
}
