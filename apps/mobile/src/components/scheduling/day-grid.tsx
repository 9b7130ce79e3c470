import { useRef, type ReactElement } from 'react';
import { View } from 'react-native';
import type { FreeStart } from '@salon/core/contract/availability';
import type { Point } from '@salon/core/drawing/geometry';
import { snapDown } from '@salon/core/scheduling/grid';
import { extentOf } from '@salon/core/scheduling/spans';
import { formatDate } from '@salon/core/time/display';
import type { Span } from '@salon/core/time/zone';
import type { MoveVisit } from '@/hooks/use-move';
import { PinnedScroll, type DragListener, type Scroller } from '@/lib/pinned-scroll';
import type { Stage } from './card-drag';
import { ColumnHeads } from './column-heads';
import { DayCards } from './day-cards';
import { workingDay } from './day-layout';
import { DragLayer, type DragControl } from './drag-layer';
import { GridBackdrop } from './grid-backdrop';
import { columnAt, intersects, timeAt, type Box } from './grid-geometry';
import { SlotHover, type ShowSlot } from './slot-hover';
import { NowLine, TimeGutter } from './time-gutter';
import { useDayLayout, type Day } from './use-day-layout';
import { useGridView } from './use-grid-view';

const HOLD_MS = 300;

export interface Reveal {
  revealId?: string;
}

interface DayGridProps extends Day {
  onMove: MoveVisit;
  /** Each new object brings that appointment into view once. */
  reveal: Reveal | undefined;
  onBook: (slot: FreeStart) => void;
  onOpen: (appointmentId: string) => void;
  onProvider: (providerId: string) => void;
}

export function DayGrid(props: DayGridProps): ReactElement {
  const { date, columns, appointments, diary, reveal, onMove, onBook, onOpen, onProvider } = props;
  const scroller = useRef<Scroller>(null);
  const dragControl = useRef<DragControl>(null);
  const showSlot = useRef<ShowSlot>(null);
  const frame = useRef({ width: 0, height: 0 });

  const { grid } = diary;
  const { geometry, hours, hourTops, cards, shades } = useDayLayout(props);
  const revealed = cards.find(({ appointment }) => appointment.id === reveal?.revealId);
  const providerIds = columns.map(({ id }) => id);
  const working = (): Span =>
    extentOf([workingDay(diary, providerIds, date), ...(appointments ?? [])]);
  const area = useGridView({
    scroller,
    geometry,
    ready: appointments !== undefined,
    working,
    reveal: reveal && revealed ? { request: reveal, box: revealed.box } : null,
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
          <GridBackdrop geometry={geometry} hourTops={hourTops} shades={shades.filter(isDrawn)} />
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
        {area && <DayCards geometry={geometry} cards={cards} area={area} onOpen={onOpen} />}
        <NowLine geometry={geometry} />
        <DragLayer
          ref={dragControl}
          geometry={geometry}
          cards={cards}
          diary={diary}
          stageOf={stageOf}
          onMove={onMove}
        />
      </PinnedScroll>
    </View>
  );
}
