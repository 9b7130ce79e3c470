import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Mark } from '@salon/core/contract/marks';
import { formatDate, formatDateTime } from '@salon/core/time/display';
import { describeMarks } from '@salon/core/treatments/marks';
import { noteText } from '@salon/core/treatments/note';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useRead } from '@/hooks/use-read';
import type { Clash } from '@/offline/review';

const FIELD_LABELS: Record<string, string> = {
  firstName: 'First name',
  lastName: 'Last name',
  phone: 'Phone',
  email: 'E-mail',
  dateOfBirth: 'Date of birth',
  notes: 'Notes',
  tags: 'Tags',
  noteHtml: 'Treatment note',
  marks: 'Marks on the photo',
  start: 'Time',
  providerId: 'Provider',
  serviceId: 'Service',
  returnInWeeks: 'Back in (weeks)',
};

function useValueWords(): (field: string, value: unknown) => string {
  const { center } = useWorkplace();
  const employees = useRead('listEmployees', {}).data?.items ?? [];
  const catalog =
    useRead('listCatalog', { params: { id: center.id }, query: {} }).data?.items ?? [];
  return (field, value) => {
    if (field === 'marks') return describeMarks(value as Mark[]);
    const text = Array.isArray(value) ? value.join(', ') : String(value ?? '');
    if (text === '') return '(empty)';
    if (field === 'noteHtml') return noteText(text);
    if (field === 'start') return formatDateTime(text, center.timezone, 'short');
    if (field === 'dateOfBirth') return formatDate(text);
    if (!field.endsWith('Id')) return text;
    return [...employees, ...catalog].find(({ id }) => id === text)?.name ?? '(no longer listed)';
  };
}

function Version({ whose, text }: { whose: string; text: string }): ReactElement {
  return (
    <View
      role="group"
      aria-label={whose}
      className="min-w-[200px] flex-1 gap-1 rounded-field bg-page p-3"
    >
      <Text variant="caption">{whose}</Text>
      <Text selectable>{text}</Text>
    </View>
  );
}

export function BothVersions({ clashes }: { clashes: Clash[] }): ReactElement[] {
  const words = useValueWords();
  return clashes.map(({ field, mine, theirs }) => (
    <View key={field} className="gap-2">
      <Text variant="label">{FIELD_LABELS[field] ?? field}</Text>
      <View className="flex-row flex-wrap gap-2">
        <Version whose="Yours" text={words(field, mine)} />
        <Version whose="Theirs" text={words(field, theirs)} />
      </View>
    </View>
  ));
}
