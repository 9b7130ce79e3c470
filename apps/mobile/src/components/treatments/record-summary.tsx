import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { TreatmentRecord } from '@salon/core/contract/treatments';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touch } from '@/components/ui/touch';
import { useVisitDate } from '@/hooks/use-visit-date';
import { useAppNavigation } from '@/navigation/params';
import { NoteText } from './note-text';
import { PhotoStrip } from './photo-strip';

interface RecordSummaryProps {
  record: TreatmentRecord;
  maxLines?: number;
}

/** One visit's note and thumbnails, under a line that opens its record. */
export function RecordSummary({ record, maxLines }: RecordSummaryProps): ReactElement {
  const navigation = useAppNavigation();
  const date = useVisitDate()(record.start);
  return (
    <View className="gap-2">
      <Touch
        label={`${record.serviceName}, ${date}, ${record.providerName}. Open record`}
        className="min-h-target flex-row items-center gap-2"
        onPress={() => navigation.push('TreatmentNotes', { appointmentId: record.id })}
      >
        <View className="flex-1">
          <Text variant="strong">{record.serviceName}</Text>
          <Text variant="secondary">{`${date} · ${record.providerName}`}</Text>
        </View>
        <Icon name="chevron-forward" size={18} color="outline" />
      </Touch>
      <NoteText html={record.noteHtml} maxLines={maxLines} />
      <PhotoStrip record={record} />
    </View>
  );
}
