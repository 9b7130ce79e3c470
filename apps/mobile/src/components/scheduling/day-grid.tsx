import { useRef, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import type { Appointment } from '@salon/core/contract/appointments';
import type { FreeStart } from '@salon/core/contract/availability';
import { snapDown } from '@salon/core/scheduling/grid';
import { extentOf } from '@salon/core/scheduling/spans';
import type { LocalDate } from '@salon/core/time/calendar';
import { formatDate } from '@salon/core/time/display';
import { sizes } from '@/constants/theme';
import { useDiary } from '@/hooks/use-appointments';
import { useWideLayout } from '@/hooks/use-wide-layout';
import { PinnedScroll, type DragListener, type Point, type Scroller } from '@/lib/pinned-scroll';
import { AppointmentCard } from './appointment-card';
import type { Stage } from './card-drag';
import { ColumnHeads } from './column-heads';
import { placeCards, placeShades, workingDay } from './day-layout';
import { DragLayer, type DragControl } from './drag-layer';
import { GridBackdrop } from './grid-backdrop';
import { columnAt, geometryOf, intersects, timeAt, type Box, type Column } from './grid-geometry';
import { SlotHover, type ShowSlot } from './slot-hover';
import { hourMarksOf, NowLine, TimeGutter } from './time-gutter';
import { useGridView } from './use-grid-view';

const HOLD_MS = 300;

interface DayGridProps {
  date: LocalDate;
  columns: readonly Column[];
  /** Undefined while they load. */
  appointments: readonly Appointment[] | undefined;
  revealId: string | undefined;
  onBook: (slot: FreeStart) => void;
  onOpen: (appointmentId: string) => void;
  onProvider: (providerId: string) => void;
}

/** The width is worked out, not measured, so that the first frame is already the right one. */
function useRoom(): Parameters<typeof geometryOf>[3] {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const wide = useWideLayout();
  return { width: width - left - right - (wide ? sizes.drawer : 0), wide, fontScale };
}

export function DayGrid(props: DayGridProps): ReactElement {
  const { date, columns, appointments, revealId, onBook, onOpen, onProvider } = props;
  const scroller = useRef<Scroller>(null);
  const dragControl = useRef<DragControl>(null);
  const showSlot = useRef<ShowSlot>(null);
  const frame = useRef({ width: 0, height: 0 });

  const diary = useDiary(date);
  const { grid } = diary;
  const geometry = geometryOf(date, grid, columns, useRoom());
  const hours = hourMarksOf(geometry);
  const cards = placeCards(geometry, appointments ?? []);
  const shades = appointments ? placeShades(geometry, appointments, diary) : [];
  const revealed = cards.find(({ appointment }) => appointment.id === revealId);
  const providerIds = columns.map(({ id }) => id);
  const working = extentOf([workingDay(diary, providerIds, date), ...(appointments ?? [])]);
  const area = useGridView({
    scroller,
    geometry,
    ready: appointments !== undefined,
    working,
    reveal: revealed ? { id: revealed.appointment.id, box: revealed.box } : null,
  });
  const isDrawn = ({ box }: { box: Box }): boolean => area !== null && intersects(box, area);

  function slotAt(point: Point | null): FreeStart | null {
    const column = point && columnAt(geometry, point.x);
    if (!column?.bookable || !point) return null;
    return { providerId: column.id, start: snapDown(timeAt(geometry, point.y), grid) };
  }

  function stageOf(): Stage | null {
    const { width, height } = frame.current;
    const view = { width: width - geometry.corner.width, height: height - geometry.corner.height };
    return scroller.current && { geometry, scroller: scroller.current, view };
  }

  const drag: DragListener = {
    holdMs: HOLD_MS,
    pickUp: (point) => dragControl.current?.pickUp(point) ?? false,
    move: (point) => dragControl.current?.move(point),
    release: (dropped) => dragControl.current?.release(dropped),
  };

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => (frame.current = nativeEvent.layout)}>
      <PinnedScroll
        ref={scroller}
        label={`Schedule for ${formatDate(date, 'long')}`}
        content={geometry.content}
        corner={geometry.corner}
        top={<ColumnHeads geometry={geometry} onPress={onProvider} />}
        left={<TimeGutter geometry={geometry} hours={hours} />}
        backdrop={
          <GridBackdrop
            geometry={geometry}
            hourTops={hours.map(({ top }) => top)}
            shades={shades.filter(isDrawn)}
          />
        }
        drag={drag}
        onHover={(point) => showSlot.current?.(slotAt(point))}
        onTap={(point) => {
          const slot = slotAt(point);
          showSlot.current?.(null);
          if (slot) onBook(slot);
        }}
      >
        <SlotHover ref={showSlot} geometry={geometry} />
        {cards.filter(isDrawn).map(({ appointment, box }) => (
          <AppointmentCard
            key={appointment.id}
            appointment={appointment}
            {...box}
            zone={grid.timezone}
            textScale={geometry.textScale}
            onOpen={onOpen}
          />
        ))}
        <NowLine geometry={geometry} />
        <DragLayer
          ref={dragControl}
          geometry={geometry}
          cards={cards}
          diary={diary}
          stageOf={stageOf}
        />
      </PinnedScroll>
    </View>
  );
}
