import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { DueGuest } from '@salon/core/contract/rebooking';
import { formatEvery, formatWeeks } from '@salon/core/scheduling/habits';
import { daysBetween } from '@salon/core/time/calendar';
import { formatDate } from '@salon/core/time/display';
import { localDateOf } from '@salon/core/time/zone';
import { GuestHead } from '@/components/scheduling/guest-card';
import { Badge } from '@/components/ui/badge';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { useWorkplace } from '@/context/workplace';
import { useToday } from '@/hooks/use-now';

interface DueGuestRowProps {
  guest: DueGuest;
  onRebook: (guest: DueGuest) => void;
}

export function DueGuestRow({ guest, onRebook }: DueGuestRowProps): ReactElement {
  const { guestId, guestName, phone, serviceName, providerName, weeks, basis } = guest;
  const { timezone } = useWorkplace().center;
  const weeksOver = Math.floor(daysBetween(localDateOf(guest.dueAt, timezone), useToday()) / 7);
  const lastVisit = formatDate(localDateOf(guest.lastVisitAt, timezone));
  const why =
    basis === 'advice' ? `Advised back in ${formatWeeks(weeks)}` : `Usually ${formatEvery(weeks)}`;
  return (
    <Card>
      <GuestHead guestId={guestId} guestName={guestName} phone={phone}>
        <Button
          compact
          label="Rebook"
          spokenLabel={`Rebook ${guestName}`}
          onPress={() => onRebook(guest)}
        />
      </GuestHead>
      <View className="gap-1.5">
        <Text variant="secondary">{`${serviceName} with ${providerName} on ${lastVisit}`}</Text>
        <View className="flex-row flex-wrap gap-2">
          {weeksOver < 1 ? (
            <Badge tone="info" label="Due now" />
          ) : (
            <Badge tone="warn" label={`${formatWeeks(weeksOver)} overdue`} />
          )}
          <Badge label={why} />
        </View>
      </View>
    </Card>
  );
}
