import type { ReactElement } from 'react';
import { LoadState } from '@/components/ui/load-state';
import { useTreatment, type Treatment } from '@/hooks/use-treatment';
import { DarkScreen, LightPanel } from './dark-screen';

interface TreatmentGateProps {
  title: string;
  appointmentId: string;
  children: (treatment: Treatment) => ReactElement;
}

/** A dark screen's content once its record is there, and until then why it is not. */
export function TreatmentGate({
  title,
  appointmentId,
  children,
}: TreatmentGateProps): ReactElement {
  const read = useTreatment(appointmentId);
  if (read.data) return children(read.data);
  return (
    <DarkScreen title={title}>
      <LightPanel>
        <LoadState read={read} />
      </LightPanel>
    </DarkScreen>
  );
}
