import { useState, type ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { ListRow } from '@/components/ui/list-row';
import { OptionSheet } from '@/components/ui/select';
import { showFailure } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import { useOnline } from '@/hooks/use-online';
import { readerState, useReader, type PairedReader } from '@/hooks/use-reader';
import { useAppNavigation } from '@/navigation/params';

const WHY_UNKNOWN = {
  loading: 'Checking…',
  offline: 'Not known without a connection',
  failed: 'Could not be checked',
};

function summaryOf({ status, readers, reader }: PairedReader, online: boolean): string {
  if (status.status !== 'ready') return WHY_UNKNOWN[status.status];
  if (reader) return online ? `${reader.name} · ${readerState(reader)}` : reader.name;
  return readers.length > 0 ? 'Choose the one beside you' : 'None added yet. A manager adds one.';
}

/** A row that shows this device's card reader and lets staff pick another. */
export function ReaderChoice(): ReactElement {
  const navigation = useAppNavigation();
  const manages = can(useWorkplace().employee, 'manage');
  const paired = useReader();
  const online = useOnline();
  const [choosing, setChoosing] = useState(false);
  const { readers, reader, pair } = paired;
  const openReaders = manages ? () => navigation.navigate('Readers') : undefined;

  return (
    <>
      <ListRow
        icon="radio-outline"
        title="Paired card reader"
        subtitle={summaryOf(paired, online)}
        onPress={readers.length > 1 ? () => setChoosing(true) : openReaders}
      />
      {choosing && (
        <OptionSheet
          title="Paired card reader"
          options={readers.map((each) => ({
            value: each.id,
            label: each.name,
            detail: readerState(each),
          }))}
          value={reader?.id}
          onChange={(id) => void pair(id).catch(showFailure)}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
