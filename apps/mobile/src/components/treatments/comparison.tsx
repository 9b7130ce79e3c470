import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import type { Photo, TreatmentRecord } from '@salon/core/contract/treatments';
import { scaleOf, wholeView } from '@salon/core/drawing/viewport';
import { firstComparison } from '@salon/core/treatments/history';
import { phaseLabels } from '@salon/core/treatments/record';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { List } from '@/components/ui/list';
import { LoadState } from '@/components/ui/load-state';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { useSize } from '@/hooks/use-size';
import { useGuestTreatments, type Treatment } from '@/hooks/use-treatment';
import { useVisitDate } from '@/hooks/use-visit-date';
import { useAppNavigation } from '@/navigation/params';
import { CompareSlider } from './compare-slider';
import { DarkScreen, LightPanel } from './dark-screen';
import { DarkToggle } from './dark-toggle';
import { PhotoStrip } from './photo-strip';
import { PhotoView } from './photo-view';

const SIDES = [0, 1] as const;

/** Upright photos stand next to each other, and wide ones stack where that shows them larger. */
function SideBySide({ pair, marked }: { pair: [Photo, Photo]; marked: boolean }): ReactElement {
  const [size, onLayout] = useSize();
  const { width, height } = size ?? { width: 0, height: 0 };
  const stacks =
    pair[0].width > pair[0].height &&
    scaleOf(wholeView(pair[0], { width, height: height / 2 })) >
      scaleOf(wholeView(pair[0], { width: width / 2, height }));
  return (
    <View className={stacks ? 'flex-1 gap-1' : 'flex-1 flex-row gap-1'} onLayout={onLayout}>
      {SIDES.map((side) => (
        <View key={side} className="flex-1">
          <PhotoView photo={pair[side]} marked={marked} full />
        </View>
      ))}
    </View>
  );
}

export function Comparison({ treatment }: { treatment: Treatment }): ReactElement {
  const { record, guestName } = treatment;
  const navigation = useAppNavigation();
  const dateOf = useVisitDate();
  const history = useGuestTreatments(record.guestId);
  const [slides, setSlides] = useState(true);
  const [marked, setMarked] = useState(false);
  const [chosenIds, setChosenIds] = useState<Record<number, string>>({});
  const [choosing, setChoosing] = useState<number | null>(null);
  // Dragging the line from the left must not be taken for the swipe that means Back.
  useEffect(() => navigation.setOptions({ gestureEnabled: false }), [navigation]);

  const others = history.data?.items.filter(({ id }) => id !== record.id) ?? [];
  const records = [record, ...others].filter(({ photos }) => photos.length > 0);
  const photos = records.flatMap((visit) => visit.photos);
  const pair = firstComparison(records, record)?.map(
    (first, side) => photos.find(({ id }) => id === chosenIds[side]) ?? first,
  ) as [Photo, Photo] | undefined;

  if (!pair) {
    return (
      <DarkScreen title="Compare" subtitle={guestName}>
        <LightPanel>
          <LoadState read={history}>
            {() => (
              <EmptyState
                icon="images-outline"
                message="Nothing to compare yet"
                hint="It takes two photos of this guest, from any visits."
              />
            )}
          </LoadState>
        </LightPanel>
      </DarkScreen>
    );
  }

  const captionOf = (photo: Photo): string[] => {
    const visit = records.find((candidate) => candidate.photos.includes(photo));
    return [phaseLabels[photo.phase], dateOf(visit?.start ?? photo.takenAt)];
  };
  const visitCard = (visit: TreatmentRecord): ReactElement => (
    <Card>
      <Text variant="strong">{`${dateOf(visit.start)} · ${visit.serviceName}`}</Text>
      <PhotoStrip
        record={visit}
        onChoose={({ id }) => {
          setChosenIds({ ...chosenIds, [choosing ?? 0]: id });
          setChoosing(null);
        }}
      />
    </Card>
  );

  return (
    <DarkScreen
      title="Compare"
      subtitle={guestName}
      actions={
        <DarkToggle
          icon="brush-outline"
          label="Show marks"
          on={marked}
          onPress={() => setMarked(!marked)}
        />
      }
      footer={
        <>
          <View className="flex-row gap-2">
            {SIDES.map((side) => (
              <Button
                key={side}
                compact
                variant="onDark"
                icon="chevron-down"
                className="flex-1"
                label={captionOf(pair[side]).join('\n')}
                spokenLabel={`${side ? 'Second' : 'First'} photo: ${captionOf(pair[side]).join(' · ')}`}
                onPress={() => setChoosing(side)}
              />
            ))}
          </View>
          <View role="radiogroup" aria-label="Layout" className="flex-row gap-2">
            <DarkToggle
              role="radio"
              icon="code"
              label="Slider"
              on={slides}
              onPress={() => setSlides(true)}
            />
            <DarkToggle
              role="radio"
              icon="albums-outline"
              label="Side by side"
              on={!slides}
              onPress={() => setSlides(false)}
            />
          </View>
        </>
      }
    >
      {slides ? (
        <CompareSlider pair={pair} marked={marked} />
      ) : (
        <SideBySide pair={pair} marked={marked} />
      )}
      {choosing !== null && (
        <Sheet tall title="Choose a photo" onClose={() => setChoosing(null)}>
          <List
            items={records}
            keyOf={({ id }) => id}
            renderItem={visitCard}
            onEndReached={history.loadMore}
          />
        </Sheet>
      )}
    </DarkScreen>
  );
}
