import type { ReactElement } from 'react';
import { Annotator } from '@/components/treatments/annotator';
import { DarkScreen, LightPanel } from '@/components/treatments/dark-screen';
import { TreatmentGate } from '@/components/treatments/treatment-gate';
import { EmptyState } from '@/components/ui/empty-state';
import type { ScreenProps } from '@/navigation/params';

export function AnnotateScreen({ route }: ScreenProps<'Annotate'>): ReactElement {
  const { appointmentId, photoId, show } = route.params;
  return (
    <TreatmentGate title="Annotate" appointmentId={appointmentId}>
      {(treatment) => {
        const photo = treatment.record.photos.find(({ id }) => id === photoId);
        return photo ? (
          <Annotator
            key={photo.id}
            treatment={treatment}
            photo={photo}
            startsOnOriginal={show === 'original'}
          />
        ) : (
          <DarkScreen title="Annotate">
            <LightPanel>
              <EmptyState
                icon="image-outline"
                message="This photo is not on the record"
                hint="It may have been withdrawn or retaken."
              />
            </LightPanel>
          </DarkScreen>
        );
      }}
    </TreatmentGate>
  );
}
