import { useState, type ReactElement } from 'react';
import type { DueGuest } from '@salon/core/contract/rebooking';
import { DueGuestRow } from '@/components/rebooking/due-guest-row';
import { RebookSheet } from '@/components/rebooking/rebook-sheet';
import { Spinner } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadState } from '@/components/ui/load-state';
import { Screen } from '@/components/ui/screen';
import { useDueBack } from '@/hooks/use-due-back';

export function DueBackScreen(): ReactElement {
  const due = useDueBack();
  const [chosen, setChosen] = useState<DueGuest | null>(null);
  return (
    <Screen title="Due back" subtitle="Past their usual time, with nothing booked" scroll={false}>
      <LoadState
        read={due}
        empty={{
          icon: 'repeat-outline',
          message: 'Nobody is due back',
          hint: 'A guest shows here once their usual interval, or the one their provider advised, has passed with nothing booked.',
        }}
      >
        {({ items }) => (
          <List
            items={items}
            keyOf={(guest) => guest.guestId}
            renderItem={(guest) => <DueGuestRow guest={guest} onRebook={setChosen} />}
            onEndReached={due.loadMore}
            footer={due.loadingMore ? <Spinner /> : null}
          />
        )}
      </LoadState>
      {chosen && (
        <RebookSheet
          appointmentId={chosen.appointmentId}
          guestId={chosen.guestId}
          guestName={chosen.guestName}
          phone={chosen.phone}
          onClose={() => setChosen(null)}
        />
      )}
    </Screen>
  );
}
