import { useEffect, useRef, type ReactElement } from 'react';
import { Keyboard, View, type ScrollView } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { TreatmentRecord } from '@salon/core/contract/treatments';
import { GuestCautions } from '@/components/treatments/guest-cautions';
import { LastTreatmentNote } from '@/components/treatments/last-treatment-note';
import { NoteSection } from '@/components/treatments/note-section';
import { PhotosSection } from '@/components/treatments/photos-section';
import { LoadState } from '@/components/ui/load-state';
import { Notice } from '@/components/ui/notice';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { sizes } from '@/constants/theme';
import { useTreatment } from '@/hooks/use-treatment';
import { useVisitDate } from '@/hooks/use-visit-date';
import { KeyboardScroll } from '@/lib/keyboard';
import type { ScreenProps } from '@/navigation/params';

const UNSEEN =
  'Anything saved for this visit on another device will show once the server can be reached.';

export function TreatmentNotesScreen({ route }: ScreenProps<'TreatmentNotes'>): ReactElement {
  const { appointmentId } = route.params;
  const read = useTreatment(appointmentId);
  const dateOf = useVisitDate();
  const { bottom } = useSafeAreaInsets();
  const scroll = useRef<ScrollView>(null);
  const noteTop = useRef(0);

  // The keyboard library follows native fields only, and the editor is a web view.
  useEffect(() => {
    const reveal = (): void => scroll.current?.scrollTo({ y: noteTop.current });
    const listener = Keyboard.addListener('keyboardDidShow', reveal);
    return () => listener.remove();
  }, []);

  const aboutVisit = ({ serviceName, start, providerName }: TreatmentRecord): string =>
    [serviceName, dateOf(start), providerName].join(' · ');
  return (
    <Screen scroll={false} title="Treatment notes" subtitle={read.data?.guestName}>
      <LoadState read={read}>
        {(treatment) => (
          <KeyboardScroll
            ref={scroll}
            contentContainerStyle={{ paddingBottom: bottom + sizes.gutter }}
          >
            <View className="gap-3 px-5 pt-4">
              <Text variant="label" color="ink-soft">
                {aboutVisit(treatment.record)}
              </Text>
              <GuestCautions guest={treatment.guest} />
              <PhotosSection appointmentId={appointmentId} treatment={treatment} />
              <View
                className="gap-3"
                onLayout={({ nativeEvent }) => {
                  noteTop.current = nativeEvent.layout.y;
                }}
              >
                <NoteSection key={treatment.record.id} treatment={treatment} />
              </View>
              <Notice tone="neutral" message={read.partial ? UNSEEN : null} />
              <LastTreatmentNote appointment={treatment.record} />
            </View>
          </KeyboardScroll>
        )}
      </LoadState>
    </Screen>
  );
}
