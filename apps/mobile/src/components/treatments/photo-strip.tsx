import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Photo, TreatmentRecord } from '@salon/core/contract/treatments';
import { photosOf } from '@salon/core/treatments/record';
import { useAppNavigation } from '@/navigation/params';
import { PhotoTile } from './photo-tile';

interface PhotoStripProps {
  record: TreatmentRecord;
  /** In place of opening the photo. */
  onChoose?: (photo: Photo) => void;
}

/** The thumbnails of one visit. */
export function PhotoStrip({ record, onChoose }: PhotoStripProps): ReactElement | null {
  const navigation = useAppNavigation();
  const open = ({ id }: Photo): void =>
    navigation.push('Annotate', { appointmentId: record.id, photoId: id });
  if (record.photos.length === 0) return null;
  return (
    <View className="flex-row flex-wrap gap-2">
      {photosOf(record).map((photo) => (
        <PhotoTile key={photo.id} photo={photo} onPress={() => (onChoose ?? open)(photo)} />
      ))}
    </View>
  );
}
