import { useState, type ReactElement } from 'react';
import { isBookableAt } from '@salon/core/access/providers';
import { slotLengths, type Center } from '@salon/core/contract/business';
import { Card } from '@/components/ui/card';
import { Choice } from '@/components/ui/chips';
import { Select } from '@/components/ui/select';
import { showFailure, showToast } from '@/components/ui/toast';
import { SwitchRow } from '@/components/ui/toggles';
import { useRead } from '@/hooks/use-read';
import { useWrite } from '@/hooks/use-write';

const SLOT_OPTIONS = slotLengths.map((minutes) => ({ value: minutes, label: `${minutes} min` }));

/** The settings of a center that are saved as soon as they are tapped. */
export function CenterPreferences({ center }: { center: Center }): ReactElement {
  const { write } = useWrite();
  const employees = useRead('listEmployees', {}).data?.items ?? [];
  const providers = employees.filter((employee) => isBookableAt(employee, center.id));
  // A tap shows at once, and holds until the server's next version of the center arrives.
  const [tapped, setTapped] = useState<{ over: Center; shown: Center } | null>(null);
  const shown = tapped?.over === center ? tapped.shown : center;

  async function change(body: Partial<Center>): Promise<void> {
    setTapped({ over: center, shown: { ...shown, ...body } });
    try {
      await write('updateCenter', { params: { id: center.id }, body });
      showToast('Setting saved');
    } catch (error) {
      setTapped(null);
      showFailure(error);
    }
  }

  return (
    <Card>
      <Choice
        fill
        label="Slot length"
        options={SLOT_OPTIONS}
        value={shown.slotMinutes}
        onChange={(slotMinutes) => change({ slotMinutes })}
      />
      <Select
        label="Default provider"
        options={[
          { value: null, label: 'None' },
          ...providers.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={shown.defaultProviderId}
        onChange={(defaultProviderId) => change({ defaultProviderId })}
      />
      <SwitchRow
        label="Signature required"
        hint="The guest signs after paying."
        value={shown.requireSignature}
        onChange={(requireSignature) => change({ requireSignature })}
      />
    </Card>
  );
}
