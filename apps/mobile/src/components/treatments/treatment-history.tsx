import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { hasContent } from '@salon/core/treatments/history';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { LoadState } from '@/components/ui/load-state';
import { Text } from '@/components/ui/text';
import { useGuestTreatments } from '@/hooks/use-treatment';
import { useAppNavigation } from '@/navigation/params';
import { RecordSummary } from './record-summary';

/** Each visit shown downloads its thumbnails. */
const STEP = 5;
const NOTE_LINES = 4;

/** A guest's treatment records as a timeline, latest first. It brings no title. */
export function TreatmentHistory({ guestId }: { guestId: string }): ReactElement {
  const navigation = useAppNavigation();
  const history = useGuestTreatments(guestId);
  const [count, setCount] = useState(STEP);
  const records = history.data?.items.filter(hasContent);
  const photographed = records?.filter(({ photos }) => photos.length > 0) ?? [];
  const [latest] = photographed;

  function showMore(): void {
    setCount(count + STEP);
    if (count + STEP >= (records?.length ?? 0)) history.loadMore();
  }

  return (
    <Card>
      <LoadState read={{ ...history, data: records }}>
        {(all) =>
          all.length === 0 ? (
            <Text variant="secondary">
              {history.partial
                ? 'None on this device'
                : 'No notes or photos yet. They are added from an appointment.'}
            </Text>
          ) : (
            <View role="list" aria-label="Treatment history">
              {all.slice(0, count).map((record, index, shown) => (
                <View key={record.id} role="listitem" className="flex-row gap-3">
                  <View className="items-center pt-1.5">
                    <View className="h-3 w-3 rounded-full bg-accent" />
                    {index < shown.length - 1 && <View className="mt-1.5 w-0.5 flex-1 bg-line" />}
                  </View>
                  <View className={index < shown.length - 1 ? 'flex-1 pb-4' : 'flex-1'}>
                    <RecordSummary record={record} maxLines={NOTE_LINES} />
                  </View>
                </View>
              ))}
            </View>
          )
        }
      </LoadState>
      {records && (records.length > count || history.data?.nextCursor) ? (
        <Button
          compact
          variant="quiet"
          label="Show earlier treatments"
          busy={history.loadingMore}
          onPress={showMore}
        />
      ) : null}
      {latest && photographed.flatMap(({ photos }) => photos).length > 1 && (
        <Button
          compact
          variant="tinted"
          icon="git-compare-outline"
          label="Compare photos"
          onPress={() => navigation.push('Compare', { appointmentId: latest.id })}
        />
      )}
    </Card>
  );
}
