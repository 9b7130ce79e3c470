import { lineFor } from '@salon/core/checkout/lines';
import { assertUpgrade } from '@salon/core/checkout/upgrades';
import type { Appointment } from '@salon/core/contract/appointments';
import type { CatalogItem } from '@salon/core/contract/catalog';
import { newId } from '@/lib/ids';
import { changed, created, type Rows } from '@/offline/effect';
import { useOutbox, usePendingChanges } from './use-outbox';

export type WaitingUpgrade = Rows['upgrade'] & { refused: boolean };

type AddUpgrade = (appointment: Appointment, item: CatalogItem, qty: number) => Promise<void>;

/** Queued against the appointment, so that it works with no signal at the chair. */
export function useAddUpgrade(): AddUpgrade {
  const { save } = useOutbox();
  return async (appointment, item, qty) => {
    const { id, providerId, visitId, guestName } = appointment;
    assertUpgrade(appointment.status, item.kind);
    const line = lineFor(item, { id: newId(), qty, providerId, addedAsUpgrade: true });
    await save(
      {
        route: 'addUpgrade',
        input: { params: { id }, body: { id: line.id, catalogItemId: item.id, qty } },
        label: `Add ${item.name} to the invoice of ${guestName}`,
        effects: [
          changed('appointment', appointment, {}),
          created('upgrade', { ...line, visitId }),
        ],
      },
      { awaitVerdict: true },
    );
  };
}

/** The upgrades of a visit that are on this device and not yet on the server. */
export function useWaitingUpgrades(visitId: string | null | undefined): WaitingUpgrade[] {
  return usePendingChanges()
    .flatMap(({ effects, refusal }) =>
      effects
        .filter(({ entity }) => entity === 'upgrade')
        .map(({ row }) => ({ ...(row as Rows['upgrade']), refused: refusal !== undefined })),
    )
    .filter((upgrade) => upgrade.visitId === visitId);
}
