import type { ReactElement } from 'react';
import { phaseLabels } from '@salon/core/treatments/record';
import { CameraDenied } from '@/components/treatments/camera-denied';
import { CameraSession } from '@/components/treatments/camera-session';
import { DarkScreen } from '@/components/treatments/dark-screen';
import { TreatmentGate } from '@/components/treatments/treatment-gate';
import { Spinner } from '@/components/ui/empty-state';
import { useCameraAccess } from '@/hooks/use-camera-access';
import type { ScreenProps } from '@/navigation/params';

export function CameraScreen({ route }: ScreenProps<'Camera'>): ReactElement {
  const { appointmentId } = route.params;
  // On the desk it comes from the address bar, and may be anything.
  const phase = route.params.phase === 'after' ? 'after' : 'before';
  const title = `${phaseLabels[phase]} photo`;
  const { access, askAgain } = useCameraAccess();

  if (access !== 'granted') {
    return (
      <DarkScreen title={title}>
        {access === 'denied' ? <CameraDenied onRetry={askAgain} /> : <Spinner />}
      </DarkScreen>
    );
  }
  return (
    <TreatmentGate title={title} appointmentId={appointmentId}>
      {(treatment) => (
        <CameraSession appointmentId={appointmentId} treatment={treatment} phase={phase} />
      )}
    </TreatmentGate>
  );
}
