import { useState, type ReactElement } from 'react';
import { Button } from '@/components/ui/button';
import type { Booking } from '@/hooks/use-booking-form';
import { nameIn, type CenterOffer } from '@/hooks/use-offer';
import { useRead } from '@/hooks/use-read';
import { wantedOf } from './service-choices';
import { SuggestedTimes } from './suggested-times';

interface FirstAvailableProps {
  booking: Booking;
  offer: CenterOffer;
}

/** The first starts at which the whole visit is free, from the day in view onward. */
export function FirstAvailable({ booking, offer }: FirstAvailableProps): ReactElement | null {
  const [withAnyone, setWithAnyone] = useState(true);
  const leadId = booking.steps[0]?.providerId;
  const wanted = wantedOf(booking.steps);
  const [first, ...further] = wanted;
  const query = first && {
    serviceId: first.serviceId,
    providerId: withAnyone ? undefined : leadId,
    followOnProviderId: first.followOnProviderId,
    further: further.length > 0 ? JSON.stringify(further) : undefined,
    date: booking.date,
  };
  const input = query ? { params: { id: offer.center.id }, query } : null;
  const read = useRead('listFreeTimes', input, { keepPrevious: true });
  if (!leadId) return null;
  const isPicked = read.data?.items.some(
    ({ start, providerId }) => start === booking.start && providerId === leadId,
  );

  return (
    <SuggestedTimes
      label="First available"
      read={{ ...read, data: read.data?.items }}
      noteOf={({ providerId }) => nameIn(offer.providers, providerId)}
      value={isPicked ? booking.start : null}
      action={
        offer.providers.length > 1 && (
          <Button
            compact
            variant="quiet"
            className="-mx-4"
            label={withAnyone ? `Only ${nameIn(offer.providers, leadId)}` : 'Any provider'}
            onPress={() => setWithAnyone(!withAnyone)}
          />
        )
      }
      onChange={({ start, providerId }) => {
        booking.setServices(
          wanted.map((part) => ({ ...part, providerId: part.providerId ?? providerId })),
        );
        booking.setStart(start);
      }}
    />
  );
}
