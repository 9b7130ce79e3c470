import type { ReactElement } from 'react';
import { View } from 'react-native';
import type { Guest } from '@salon/core/contract/guests';
import { fullName } from '@salon/core/guests/name';
import { formatDate } from '@salon/core/time/display';
import { WaitingMark } from '@/components/offline/waiting-mark';
import { Badge } from '@/components/ui/badge';
import { Card, Divider } from '@/components/ui/card';
import { ContactButtons } from '@/components/ui/contact-buttons';
import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { isTextLarge } from '@/lib/large-text';

/** A longer name may be cut short in the header. */
const SHORT_NAME = 22;

function Detail({
  icon,
  text,
  missing,
}: {
  icon: IconName;
  text: string | null;
  missing: string;
}): ReactElement {
  return (
    <View className="flex-row gap-3">
      <View className="pt-0.5">
        <Icon name={icon} color="accent-deep" />
      </View>
      <Text selectable color={text ? 'ink' : 'ink-soft'} className="min-w-0 flex-1">
        {text || missing}
      </Text>
    </View>
  );
}

/** Contact details, notes and tags. */
export function GuestSummary({ guest }: { guest: Guest }): ReactElement {
  const { phone, email, dateOfBirth, notes, tags } = guest;
  const name = fullName(guest);
  return (
    <Card>
      <WaitingMark entity="guest" id={guest.id} />
      {name.length > SHORT_NAME && <Text variant="heading">{name}</Text>}
      <View className="flex-row flex-wrap items-center justify-end gap-2">
        <View className={isTextLarge() ? 'w-full' : 'flex-1'}>
          <Detail icon="call-outline" text={phone} missing="No phone" />
        </View>
        {phone ? <ContactButtons name={name} phone={phone} /> : null}
      </View>
      <Detail icon="mail-outline" text={email} missing="No e-mail" />
      <Detail
        icon="gift-outline"
        text={dateOfBirth && formatDate(dateOfBirth)}
        missing="No date of birth"
      />
      <Divider />
      <Detail icon="document-text-outline" text={notes} missing="No notes" />
      {tags.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {tags.map((tag) => (
            <Badge key={tag} tone="accent" label={tag} />
          ))}
        </View>
      )}
    </Card>
  );
}
