import { useState, type ReactElement } from 'react';
import { can } from '@salon/core/access/permissions';
import { NeedsConnection } from '@/components/offline/needs-connection';
import { IconButton } from '@/components/ui/icon-button';
import { ReasonDialog } from '@/components/ui/reason-dialog';
import { showToast } from '@/components/ui/toast';
import { useWorkplace } from '@/context/workplace';
import { useRowState } from '@/hooks/use-outbox';
import { useWrite } from '@/hooks/use-write';
import { useAppNavigation } from '@/navigation/params';

interface WithdrawPhotoProps {
  recordId: string;
  photoId: string;
}

/** A manager's button, for a photo that the server has. */
export function WithdrawPhoto({ recordId, photoId }: WithdrawPhotoProps): ReactElement | null {
  const navigation = useAppNavigation();
  const { employee } = useWorkplace();
  const { write } = useWrite();
  const waiting = useRowState('treatmentRecord', photoId);
  const [asking, setAsking] = useState(false);
  if (!can(employee, 'manage') || waiting) return null;

  async function withdraw(reason: string): Promise<void> {
    await write('withdrawPhoto', { params: { id: recordId, photoId }, body: { reason } });
    showToast('Photo withdrawn');
    navigation.goBack();
  }

  return (
    <>
      <IconButton
        icon="ban-outline"
        variant="onDark"
        label="Withdraw photo"
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ReasonDialog
          title="Withdraw this photo?"
          message="Nobody will be able to open it again. Your name and the reason stay on the record."
          confirmLabel="Withdraw"
          suggestions={['Wrong guest', 'Guest asked']}
          onConfirm={withdraw}
          onClose={() => setAsking(false)}
        >
          <NeedsConnection action="Withdrawing" />
        </ReasonDialog>
      )}
    </>
  );
}
