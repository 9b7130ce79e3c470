import type { ReactElement } from 'react';
import { Comparison } from '@/components/treatments/comparison';
import { TreatmentGate } from '@/components/treatments/treatment-gate';
import type { ScreenProps } from '@/navigation/params';

export function CompareScreen({ route }: ScreenProps<'Compare'>): ReactElement {
  return (
    <TreatmentGate title="Compare" appointmentId={route.params.appointmentId}>
      {(treatment) => <Comparison treatment={treatment} />}
    </TreatmentGate>
  );
}
