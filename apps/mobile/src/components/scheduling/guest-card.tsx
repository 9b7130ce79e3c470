import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import { GuestLink } from '@/components/guests/guest-link';
import { Card } from '@/components/ui/card';
import { ContactButtons } from '@/components/ui/contact-buttons';
import { SectionTitle } from '@/components/ui/section-title';
import { isTextLarge } from '@/lib/large-text';

interface GuestProps extends Pick<Appointment, 'guestId' | 'guestName'> {
  phone: string | undefined;
}

/** A guest with buttons beside them, or under them when text is large. */
export function GuestHead({
  children,
  ...guest
}: GuestProps & { children: ReactNode }): ReactElement {
  return (
    <View className="flex-row flex-wrap items-center gap-2">
      <View className={isTextLarge() ? 'w-full flex-row' : 'flex-1 flex-row'}>
        <GuestLink {...guest} />
      </View>
      {children}
    </View>
  );
}

/** Who is coming, and how to reach them. */
export function GuestCard(guest: GuestProps): ReactElement {
  return (
    <>
      <SectionTitle title="Guest" />
      <Card>
        <GuestHead {...guest}>
          {guest.phone ? <ContactButtons name={guest.guestName} phone={guest.phone} /> : null}
        </GuestHead>
      </Card>
    </>
  );
}
