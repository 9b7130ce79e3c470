import { memo, type ReactElement } from 'react';
import { BareStrip } from '@/lib/bare-views';
import { AppointmentCard } from './appointment-card';
import type { PlacedCard } from './day-layout';
import type { Geometry } from './grid-geometry';

interface CardStripsProps {
  geometry: Geometry;
  cards: readonly PlacedCard[];
  onOpen: (appointmentId: string) => void;
}

const Strip = memo(
  function Strip({
    geometry,
    cards,
    onOpen,
    left,
  }: CardStripsProps & { left: number }): ReactElement {
    return (
      <BareStrip style={{ left, width: geometry.columnWidth }}>
        {cards.map(({ appointment, box }) => (
          <AppointmentCard
            key={appointment.id}
            appointment={appointment}
            {...box}
            left={box.left - left}
            zone={geometry.grid.timezone}
            textScale={geometry.textScale}
            onOpen={onOpen}
          />
        ))}
      </BareStrip>
    );
  },
  (before, after) =>
    before.geometry === after.geometry &&
    before.onOpen === after.onOpen &&
    before.cards.length === after.cards.length &&
    before.cards.every((card, index) => card === after.cards[index]),
);

/** The cards of a day, a strip for each column. */
export function CardStrips({ cards, ...shared }: CardStripsProps): ReactElement[] {
  const { columns, columnWidth } = shared.geometry;
  return columns.map(({ id }, index) => (
    <Strip
      key={id}
      {...shared}
      left={index * columnWidth}
      cards={cards.filter(({ appointment }) => appointment.providerId === id)}
    />
  ));
}
