import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ContactButtons } from '@/components/ui/contact-buttons';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { RebookingSource } from '@/hooks/use-rebooking';
import { RebookCard } from './rebook-card';

interface RebookSheetProps extends RebookingSource {
  guestName: string;
  /** For a guest who is not in the salon, so that staff can ring with the free times in view. */
  phone?: string;
  onClose: () => void;
}

/** Rebooking from a row of a list, without leaving the list. */
export function RebookSheet(props: RebookSheetProps): ReactElement {
  const { guestName, phone, onClose, ...source } = props;
  return (
    <Sheet title={`Rebook ${guestName}`} onClose={onClose}>
      {phone ? (
        <View className="flex-row flex-wrap items-center justify-between gap-2">
          <Text variant="strong" className="max-w-full">
            {phone}
          </Text>
          <ContactButtons name={guestName} phone={phone} />
        </View>
      ) : null}
      <RebookCard {...source} onLeave={onClose} />
    </Sheet>
  );
}
