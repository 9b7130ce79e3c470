import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import { useUnsentRows, type RowState } from '@/hooks/use-outbox';
import { AppointmentCard } from './appointment-card';
import type { PlacedCard } from './day-layout';
import { intersects, type Box, type Geometry } from './grid-geometry';

interface Cards {
  geometry: Geometry;
  cards: readonly PlacedCard[];
  onOpen: (appointmentId: string) => void;
}

const ColumnCards = memo(function ColumnCards(
  props: Cards & Box & { providerId: string; unsent: Record<string, RowState> },
): ReactElement {
  const { geometry, cards, onOpen, providerId, unsent, ...area } = props;
  const { left, width } = area;
  return (
    <View pointerEvents="box-none" className="absolute inset-y-0" style={{ left, width }}>
      {cards
        .filter(
          ({ appointment, box }) => appointment.providerId === providerId && intersects(box, area),
        )
        .map(({ appointment, box }) => (
          <AppointmentCard
            key={appointment.id}
            appointment={appointment}
            {...box}
            left={box.left - left}
            unsent={unsent[appointment.id] ?? null}
            zone={geometry.grid.timezone}
            textScale={geometry.textScale}
            onOpen={onOpen}
          />
        ))}
    </View>
  );
});

/** The cards of a day that touch an area. A column is left alone once all of it is drawn. */
export function DayCards({ area, ...shared }: Cards & { area: Box }): ReactElement[] {
  const { columns, columnWidth: width, date } = shared.geometry;
  const unsent = useUnsentRows('appointment');
  return columns.flatMap(({ id }, index) => {
    const part = { ...area, left: index * width, width };
    if (!intersects(part, area)) return [];
    return <ColumnCards key={date + id} {...shared} {...part} providerId={id} unsent={unsent} />;
  });
}
