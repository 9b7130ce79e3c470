import type { Appointment } from '@salon/core/contract/appointments';
import type { FreeStart } from '@salon/core/contract/availability';
import type { Point, Size } from '@salon/core/drawing/geometry';
import { snapDown, snapNearest } from '@salon/core/scheduling/grid';
import { addMinutes, minutesBetween } from '@salon/core/time/calendar';
import type { Scroller } from '@/lib/pinned-scroll';
import { clamp, columnAt, timeAt, type Geometry } from './grid-geometry';

/** How near an edge a drag scrolls, and how fast at the very edge. */
const EDGE_PX = 48;
const FASTEST_PX_PER_MS = 0.7;
const LONGEST_FRAME_MS = 50;
/** A finger that only rests on a card near an edge must neither scroll nor move it. */
const SETTLE_PX = 8;

export interface Stage {
  geometry: Geometry;
  scroller: Scroller;
  view: Size;
}

function edgePull(position: number, length: number): number {
  const past = position < EDGE_PX ? position - EDGE_PX : Math.max(0, position - length + EDGE_PX);
  return clamp(past / EDGE_PX, -1, 1) * FASTEST_PX_PER_MS;
}

/** One drag, from pick-up to release: where the card would land, and scrolling at the edges. */
export class CardDrag {
  target: FreeStart;
  private pointer: Point;
  private offset: Point;
  private readonly startY: number;
  private frame?: number;

  constructor(
    readonly held: Appointment,
    private readonly from: Point,
    private readonly stage: Stage,
    private readonly onTarget: (target: FreeStart) => void,
  ) {
    this.target = { start: held.start, providerId: held.providerId };
    this.pointer = from;
    this.offset = stage.scroller.offset();
    this.startY = from.y + this.offset.y;
  }

  move(pointer: Point): void {
    this.pointer = pointer;
    if (this.frame === undefined) {
      if (Math.hypot(pointer.x - this.from.x, pointer.y - this.from.y) < SETTLE_PX) return;
      this.followEdges(Date.now());
    }
    this.aim();
  }

  stop(): void {
    if (this.frame !== undefined) cancelAnimationFrame(this.frame);
  }

  private followEdges(since: number): void {
    this.frame = requestAnimationFrame(() => {
      const now = Date.now();
      const elapsed = Math.min(LONGEST_FRAME_MS, now - since);
      const { geometry, scroller, view } = this.stage;
      const pulled = (axis: keyof Point, side: keyof Size): number =>
        clamp(
          this.offset[axis] + edgePull(this.pointer[axis], view[side]) * elapsed,
          0,
          Math.max(this.offset[axis], geometry.content[side] - view[side]),
        );
      const next = { x: pulled('x', 'width'), y: pulled('y', 'height') };
      const differs = ({ x, y }: Point): boolean => x !== this.offset.x || y !== this.offset.y;
      if (differs(next)) scroller.scrollTo(next);
      // A mouse wheel can scroll in the middle of a drag too.
      const reached = differs(next) ? next : scroller.offset();
      if (differs(reached)) {
        this.offset = reached;
        this.aim();
      }
      this.followEdges(now);
    });
  }

  private aim(): void {
    const { geometry } = this.stage;
    const { day, grid, minuteHeight } = geometry;
    const { held, pointer, offset } = this;
    const minutes = (pointer.y + offset.y - this.startY) / minuteHeight;
    const lastSlot = snapDown(addMinutes(day.end, -1), grid);
    const earliest = Math.min(0, minutesBetween(day.start, held.start));
    const minute = clamp(
      minutesBetween(day.start, held.start) + minutes,
      earliest,
      minutesBetween(day.start, lastSlot),
    );
    const column = columnAt(geometry, pointer.x + offset.x);
    const providerId =
      column && (column.bookable || column.id === held.providerId)
        ? column.id
        : this.target.providerId;
    const start = snapNearest(timeAt(geometry, minute * minuteHeight), grid);
    if (start === this.target.start && providerId === this.target.providerId) return;
    this.target = { start, providerId };
    this.onTarget(this.target);
  }
}
