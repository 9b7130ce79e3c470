import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { phases } from '@salon/core/contract/treatments';
import { firstComparison } from '@salon/core/treatments/history';
import { phaseLabels, photosOf } from '@salon/core/treatments/record';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { SectionTitle } from '@/components/ui/section-title';
import { Text } from '@/components/ui/text';
import { useGuestTreatments, type Treatment } from '@/hooks/use-treatment';
import { useVisitDate } from '@/hooks/use-visit-date';
import { isTextLarge } from '@/lib/large-text';
import { useAppNavigation } from '@/navigation/params';
import { PhotoTile } from './photo-tile';
import { WaitingPhotos } from './waiting-photos';

interface PhotosSectionProps {
  appointmentId: string;
  treatment: Treatment;
}

export function PhotosSection({ appointmentId, treatment }: PhotosSectionProps): ReactElement {
  const { record, canWrite } = treatment;
  const navigation = useAppNavigation();
  const dateOf = useVisitDate();
  const records = useGuestTreatments(record.guestId).data?.items ?? [];
  const photos = photosOf(record);
  const nextPhase = photos.length === 0 ? 'before' : 'after';
  const open = (photoId: string, show?: 'original'): void =>
    navigation.push('Annotate', { appointmentId, photoId, ...(show && { show }) });

  const compare = firstComparison(records, record) && (
    <Button
      compact
      variant="quiet"
      icon="git-compare-outline"
      label="Compare"
      className="-my-2.5 -mr-3"
      onPress={() => navigation.push('Compare', { appointmentId })}
    />
  );

  return (
    <>
      <SectionTitle title="Photos" action={compare} />
      <Card>
        {canWrite && (
          <View className="flex-row flex-wrap gap-2">
            {phases.map((phase) => (
              <Button
                key={phase}
                icon="camera"
                label={phaseLabels[phase]}
                spokenLabel={`${phaseLabels[phase]} photo`}
                variant={phase === nextPhase ? 'primary' : 'tinted'}
                className={isTextLarge() ? 'grow' : 'grow basis-28'}
                onPress={() => navigation.push('Camera', { appointmentId, phase })}
              />
            ))}
          </View>
        )}
        {!canWrite && photos.length === 0 && <Text color="ink-soft">No photos for this visit</Text>}
        {photos.length > 0 && (
          <View className="flex-row flex-wrap gap-2">
            {photos.map((photo) => (
              <Fragment key={photo.id}>
                <PhotoTile
                  photo={photo}
                  version="Original"
                  onPress={() => open(photo.id, photo.marks.length > 0 ? 'original' : undefined)}
                />
                {(photo.marks.length > 0 || photo.annotatedPath !== null) && (
                  <PhotoTile photo={photo} version="Annotated" onPress={() => open(photo.id)} />
                )}
              </Fragment>
            ))}
          </View>
        )}
        <WaitingPhotos recordId={record.id} />
        {record.withdrawals.map(({ photoId, byName, at, reason }) => (
          <Text key={photoId} variant="secondary">
            {`${byName} withdrew a photo on ${dateOf(at)}: ${reason}`}
          </Text>
        ))}
      </Card>
    </>
  );
}
