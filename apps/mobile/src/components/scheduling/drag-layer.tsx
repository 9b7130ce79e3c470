import {
  useEffect,
  useImperativeHandle,
  useRef,
  useState,
  type ReactElement,
  type Ref,
} from 'react';
import { View, type ViewStyle } from 'react-native';
import type { Appointment } from '@salon/core/contract/appointments';
import type { FreeStart } from '@salon/core/contract/availability';
import type { Point } from '@salon/core/drawing/geometry';
import { allowsAction } from '@salon/core/scheduling/actions';
import { findConflict, PROVIDER_BUSY } from '@salon/core/scheduling/conflict';
import type { Diary } from '@salon/core/scheduling/free-times';
import { planMove } from '@salon/core/scheduling/move';
import { formatTime } from '@salon/core/time/display';
import { Text } from '@/components/ui/text';
import { showFailure } from '@/components/ui/toast';
import { shadows } from '@/constants/theme';
import { useWorkplace } from '@/context/workplace';
import { useVisit } from '@/hooks/use-appointments';
import type { MoveVisit } from '@/hooks/use-move';
import { nameIn } from '@/hooks/use-offer';
import { classNames } from '@/lib/class-names';
import type { DragListener } from '@/lib/pinned-scroll';
import { inset } from './appointment-card';
import { CardDrag, type Stage } from './card-drag';
import type { PlacedCard } from './day-layout';
import { boxOf, clamp, contains, type Box, type Geometry } from './grid-geometry';
import { hoursWarningFor } from './hours-warning';

const LABEL_WIDTH = 200;
/** Room for the label above the card, where a finger does not hide it. */
const LABEL_ROOM = 80;

/** What a drag carries has a layer of its own, so that the grid is not painted again as it moves. */
const CARRIED = 'absolute left-0 top-0 web:will-change-transform web:[contain:size_layout]';

function carriedTo({ left, top, width, height }: Box): ViewStyle {
  return { width, height, transform: [{ translateX: left }, { translateY: top }] };
}

export type DragControl = Omit<DragListener, 'holdMs'>;

interface DragLayerProps {
  ref: Ref<DragControl>;
  geometry: Geometry;
  cards: readonly PlacedCard[];
  diary: Diary;
  stageOf: () => Stage | null;
  onMove: MoveVisit;
}

/** Draws a drag over the grid and saves its drop. The cards below never render again for it. */
export function DragLayer({
  ref,
  geometry,
  cards,
  diary,
  stageOf,
  onMove,
}: DragLayerProps): ReactElement | null {
  const { employee } = useWorkplace();
  const drag = useRef<CardDrag | null>(null);
  const [shown, setShown] = useState<{ held: Appointment; to: FreeStart; view: Box } | null>(null);
  const wholeVisit = useVisit(shown?.held).data;
  useEffect(() => () => drag.current?.stop(), []);

  function visitOf(held: Appointment): Appointment[] {
    const onGrid = cards.map(({ appointment }) => appointment);
    return (wholeVisit ?? onGrid).filter(
      (row) => row.visitId === held.visitId && allowsAction(employee, row, 'move'),
    );
  }

  function pickUp(point: Point): boolean {
    const stage = stageOf();
    if (!stage) return false;
    const { x, y } = stage.scroller.offset();
    const held = cards.find(({ box }) =>
      contains(box, { x: point.x + x, y: point.y + y }),
    )?.appointment;
    if (!held || !allowsAction(employee, held, 'move')) return false;
    const show = (to: FreeStart): void => {
      const { x: left, y: top } = stage.scroller.offset();
      setShown({ held, to, view: { left, top, ...stage.view } });
    };
    drag.current = new CardDrag(held, point, stage, show);
    show(drag.current.target);
    return true;
  }

  function release(dropped: boolean): void {
    const ended = drag.current;
    drag.current = null;
    ended?.stop();
    setShown(null);
    if (!ended || !dropped) return;
    const visit = visitOf(ended.held);
    onMove(visit, planMove(visit, ended.held, ended.target, diary.grid), diary).catch(showFailure);
  }

  useImperativeHandle(ref, () => ({ pickUp, move: (point) => drag.current?.move(point), release }));

  if (!shown) return null;
  const { held, to, view } = shown;
  const visit = visitOf(held);
  const moved = planMove(visit, held, to, diary.grid);
  const clashes = findConflict(moved, diary.busy) !== undefined;
  const problem = clashes ? PROVIDER_BUSY : hoursWarningFor(moved, diary, geometry.columns);
  const anchor = boxOf(geometry, moved.find(({ id }) => id === held.id) ?? held);
  return (
    <View pointerEvents="none" className="absolute inset-0">
      {visit.map((row) => {
        const box = boxOf(geometry, row);
        return (
          box && <View key={row.id} className="absolute bg-card opacity-70" style={inset(box)} />
        );
      })}
      {moved.map((row) => {
        const box = boxOf(geometry, row);
        return box && <Ghost key={row.id} row={row} box={box} clashes={clashes} />;
      })}
      {anchor && (
        <DropLabel
          anchor={anchor}
          view={view}
          title={`${formatTime(to.start, diary.grid.timezone)} · ${nameIn(geometry.columns, to.providerId)}`}
          problem={problem}
          clashes={clashes}
        />
      )}
    </View>
  );
}

function Ghost({
  row,
  box,
  clashes,
}: {
  row: Appointment;
  box: Box;
  clashes: boolean;
}): ReactElement {
  return (
    <View
      className={classNames(
        CARRIED,
        'overflow-hidden rounded-lg border-2 px-1',
        clashes ? 'border-bad bg-bad-tint opacity-90' : 'border-ink bg-card',
      )}
      style={{ ...carriedTo(inset(box)), boxShadow: shadows.floating }}
    >
      <Text variant="caption" color="ink" numberOfLines={1}>
        {row.guestName}
      </Text>
      <Text variant="caption" numberOfLines={1}>
        {row.serviceName}
      </Text>
    </View>
  );
}

interface DropLabelProps {
  anchor: Box;
  view: Box;
  title: string;
  problem: string | null;
  clashes: boolean;
}

function DropLabel({ anchor, view, title, problem, clashes }: DropLabelProps): ReactElement {
  const centered = anchor.left + (anchor.width - LABEL_WIDTH) / 2;
  const fitsAbove = anchor.top - LABEL_ROOM >= view.top;
  return (
    <View
      className={classNames(CARRIED, 'items-center py-1.5', fitsAbove && 'justify-end')}
      style={carriedTo({
        left: clamp(centered, view.left, view.left + view.width - LABEL_WIDTH),
        top: fitsAbove ? anchor.top - LABEL_ROOM : anchor.top + anchor.height,
        width: LABEL_WIDTH,
        height: LABEL_ROOM,
      })}
    >
      <View
        role="status"
        className={classNames(
          'items-center rounded-field px-3 py-1.5',
          clashes ? 'bg-bad' : 'bg-ink',
        )}
      >
        <Text variant="label" color="card" numberOfLines={1}>
          {title}
        </Text>
        {problem ? (
          <Text variant="caption" color="card" className="text-center">
            {problem}
          </Text>
        ) : null}
      </View>
    </View>
  );
}
