import { useState, type ReactElement } from 'react';
import type { Reader } from '@salon/core/contract/readers';
import { AddReaderSheet } from '@/components/checkout/add-reader-sheet';
import { AddButton } from '@/components/ui/add-button';
import { Badge } from '@/components/ui/badge';
import { RowGroup } from '@/components/ui/card';
import { ConfirmDialog } from '@/components/ui/confirm-dialog';
import { IconButton } from '@/components/ui/icon-button';
import { ListRow } from '@/components/ui/list-row';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { useWorkplace } from '@/context/workplace';
import { readerState, useReader } from '@/hooks/use-reader';
import { useWrite } from '@/hooks/use-write';

export function ReadersScreen(): ReactElement {
  const { center } = useWorkplace();
  const { status } = useReader();
  const { write } = useWrite();
  const [adding, setAdding] = useState(false);
  const [removing, setRemoving] = useState<Reader | null>(null);

  return (
    <Screen
      title="Card readers"
      subtitle={center.name}
      floating={<AddButton label="Add reader" onPress={() => setAdding(true)} />}
    >
      <LoadState
        read={{ ...status, data: status.data?.readers }}
        empty={{
          icon: 'card-outline',
          message: 'No card readers yet',
          hint: 'Add a terminal on this center’s network to take cards and phone wallets.',
        }}
      >
        {(readers) => (
          <RowGroup>
            {readers.map((reader) => (
              <ListRow
                key={reader.id}
                icon="radio-outline"
                title={reader.name}
                subtitle={[reader.poiId, reader.problem].filter(Boolean).join('\n')}
                trailing={
                  <IconButton
                    icon="trash-outline"
                    label={`Remove ${reader.name}`}
                    onPress={() => setRemoving(reader)}
                  />
                }
              >
                <Badge tone={reader.connected ? 'good' : 'bad'} label={readerState(reader)} />
              </ListRow>
            ))}
          </RowGroup>
        )}
      </LoadState>
      {adding && <AddReaderSheet onClose={() => setAdding(false)} />}
      {removing && (
        <ConfirmDialog
          danger
          title={`Remove ${removing.name}?`}
          message="It can no longer take or reverse payments. Past payments stay on record."
          confirmLabel="Remove"
          onConfirm={() => write('removeReader', { params: { id: removing.id } })}
          onClose={() => setRemoving(null)}
        />
      )}
    </Screen>
  );
}
