import { useMemo } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Appointment } from '@salon/core/contract/appointments';
import type { Diary } from '@salon/core/scheduling/free-times';
import type { LocalDate } from '@salon/core/time/calendar';
import { sizes } from '@/constants/theme';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { useTextScale } from '@/lib/text-scale';
import { placeCards, placeShades, type PlacedCard, type Shade } from './day-layout';
import { geometryOf, type Column, type Geometry } from './grid-geometry';
import { hourMarksOf, type HourMark } from './time-gutter';

export interface Day {
  date: LocalDate;
  columns: readonly Column[];
  /** Undefined while they load. */
  appointments: readonly Appointment[] | undefined;
  diary: Diary;
}

interface DayLayout {
  geometry: Geometry;
  hours: HourMark[];
  hourTops: number[];
  cards: PlacedCard[];
  shades: Shade[];
}

/** Where everything of a day goes. It is kept by hand, since the grid renders once a column. */
export function useDayLayout({ date, columns, appointments, diary }: Day): DayLayout {
  const { width: windowWidth } = useWindowDimensions();
  const fontScale = useTextScale();
  const { left, right } = useSafeAreaInsets();
  const wide = useWideLayout();
  // Worked out, not measured, so that the first frame is already the right one.
  const width = windowWidth - left - right - (wide ? sizes.drawer : 0);
  const { grid } = diary;

  const frame = useMemo(() => {
    const geometry = geometryOf(date, grid, columns, { width, wide, fontScale });
    const hours = hourMarksOf(geometry);
    return { geometry, hours, hourTops: hours.map(({ top }) => top) };
  }, [date, grid, columns, width, wide, fontScale]);
  const { geometry } = frame;
  const cards = useMemo(() => placeCards(geometry, appointments ?? []), [geometry, appointments]);
  const shades = useMemo(
    () => (appointments ? placeShades(geometry, appointments, diary) : []),
    [geometry, appointments, diary],
  );
  return { ...frame, cards, shades };
}
